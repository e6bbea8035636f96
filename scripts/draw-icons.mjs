// Draws the app's icon, a jar with a falling level, into assets/ and public/.
// Needs chromium on the PATH.
import { execFileSync } from "node:child_process";
import { fileURLToPath } from "node:url";
import { chromium } from "@playwright/test";

const ACCENT = "#2563EB";
const DARK_ACCENT = "#58A6FF";
const WHITE = "#FFFFFF";

const GLASS = "M37 25v2q0 2-3 4q-9 5-9 14v33q0 11 11 11h28q11 0 11-11v-33q0-9-9-14q-3-2-3-4v-2";

/** One colour on nothing, in a 100 by 100 box, so that it also serves as Android's themed icon. */
const jar = (color, scale) => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="${color}"
     stroke-width="4.5" stroke-linecap="round" stroke-linejoin="round">
    <rect x="31" y="9" width="38" height="10" rx="3.5"/>
    <path d="${GLASS}" fill="none" stroke="${color}"/>
    <path d="M30.5 69q9.75-4.5 19.5 0t19.5 0v8.5q0 6-6 6h-27q-6 0-6-6z"/>
    <path d="M50 41v18m-8-7.5l8 8l8-8" fill="none" stroke="${color}"/>
  </g>`;

const ground = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${ACCENT}"/>`;

const PICTURES = [
  { name: "assets/icon", side: 1024, drawing: ground(0) + jar(WHITE, 0.78) },
  // Android's masks keep only a central circle, 61% across.
  { name: "assets/adaptive-icon", side: 1024, drawing: jar(WHITE, 0.56) },
  { name: "assets/splash", side: 640, drawing: jar(ACCENT, 0.9) },
  { name: "assets/splash-dark", side: 640, drawing: jar(DARK_ACCENT, 0.9) },
  { name: "assets/favicon", side: 96, drawing: ground(22) + jar(WHITE, 0.95) },
  // An installed web app's mask keeps a central circle, 80% across.
  ...[192, 512].map((side) => ({
    name: `public/icon-${side}`,
    side,
    drawing: ground(0) + jar(WHITE, 0.74),
  })),
];

const browser = await chromium.launch({
  executablePath: execFileSync("which", ["chromium"], { encoding: "utf8" }).trim(),
});
const page = await browser.newPage();
for (const { name, side, drawing } of PICTURES) {
  await page.setViewportSize({ width: side, height: side });
  await page.setContent(
    `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">${drawing}</svg>`
  );
  const path = fileURLToPath(new URL(`../${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
