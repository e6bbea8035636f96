import { readdirSync } from "node:fs";
import { parse } from "node:path";
import { AxeBuilder } from "@axe-core/playwright";
import { layoutFaults } from "./support/layoutFaults";
import { expect, test } from "./support/test";

/** Each file in `tour` walks the screens of one subject, and calls `look` at each. */
const TOURS = readdirSync(`${__dirname}/tour`).map((file) => ({
  subject: parse(file).name,
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The folder is the list.
  tour: Object.values(require(`./tour/${file}`))[0],
}));

/** The builder loads axe each time, which costs nearly as much as the audit. Once a page will do. */
async function runAxe(page) {
  const options = { resultTypes: ["violations"] };
  const results = await page.evaluate((given) => window.axe?.run(given), options);
  return results ?? new AxeBuilder({ page }).setLegacyMode().options(options).analyze();
}

const SETTINGS = [
  { name: "light", width: 390, height: 844, colorScheme: "light", text: 1, audit: true },
  {
    name: "dark on a small phone",
    width: 320,
    height: 568,
    colorScheme: "dark",
    text: 1,
    audit: true,
  },
  { name: "200% text on a small phone", width: 320, height: 568, colorScheme: "light", text: 2 },
];

const VISITS = TOURS.flatMap((tour) => SETTINGS.map((settings) => ({ ...tour, ...settings })));

for (const { subject, tour, name, width, height, colorScheme, text, audit } of VISITS) {
  test(`${subject}: every screen fits and is accessible: ${name}`, async ({ app, page }) => {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme, reducedMotion: "reduce" });
    await app.enlargeText(text);
    await app.open();
    const faults = [];
    await tour(app, async (screen) => {
      await app.atRest();
      if (process.env.SHOTS) {
        await page.screenshot({
          path: `${process.env.SHOTS}/${screen}-${colorScheme}-${text}x.png`,
        });
      }
      const found = await page.evaluate(layoutFaults);
      const { violations = [] } = audit ? await runAxe(page) : {};
      for (const { id, impact, nodes } of violations) {
        if (/serious|critical/.test(impact)) found.push(`${id}: ${nodes[0].html.slice(0, 200)}`);
      }
      faults.push(...found.map((fault) => `${screen}: ${fault}`));
    });
    expect(faults).toEqual([]);
  });
}
