import { readdirSync } from "node:fs";
import { parse } from "node:path";
import { AxeBuilder } from "@axe-core/playwright";
import { expect, test } from "./support/test";

/** Each file in `tour` walks the screens of one subject, and calls `look` at each. */
const TOURS = readdirSync(`${__dirname}/tour`).map((file) => ({
  subject: parse(file).name,
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The folder is the list.
  tour: Object.values(require(`./tour/${file}`))[0],
}));

/** Runs in the page. Lists text that leaves the screen or its row, and targets under 44 points. */
function layoutFaults() {
  const front = [...document.querySelectorAll('[role="dialog"]')].at(-1) ?? document.body;
  const shown = (selector) =>
    [...front.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]')
    );
  const within = (inner, outer, sides) =>
    sides.every((side) =>
      /left|top/.test(side) ? inner[side] >= outer[side] - 1 : inner[side] <= outer[side] + 1
    );
  const box = (element) => element.getBoundingClientRect();
  const named = (fault) => (element) => `${fault}: ${element.ariaLabel ?? element.textContent}`;
  const inSideScroller = (element) =>
    element &&
    (getComputedStyle(element).overflowX === "auto" || inSideScroller(element.parentElement));
  const ALL = ["left", "right", "top", "bottom"];
  const ROWS = '[data-testid="low-row"], [data-testid="check-row"]';
  const sections = document.querySelector('[data-testid="home-sections"]');
  const texts = shown("*").filter((element) =>
    [...element.childNodes].some((node) => node instanceof Text)
  );
  const isPlaced = (position) => (element) => getComputedStyle(element).position === position;
  const isBare = (element) => element.matches("[class*=bare-]") && isPlaced("static")(element);
  const overlap = (a, b) =>
    a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
  const following = ({ nextElementSibling: next }) => (next ? [next, ...following(next)] : []);
  const isMisplaced = (element) =>
    isBare(element.parentElement) ||
    following(element).some((next) => isBare(next) && overlap(box(element), box(next)));

  return [
    // A phone places an absolute view in its parent, and under what follows it.
    ...[...front.querySelectorAll("*")]
      .filter(isPlaced("absolute"))
      .filter(isMisplaced)
      .map(named("Placed differently on a phone")),
    ...texts
      .filter((text) => !text.closest('[data-testid="shop-map"]') && !inSideScroller(text))
      .filter((text) => !within(box(text), box(document.body), ["left", "right"]))
      .map(named("Off the screen")),
    ...shown(ROWS)
      .filter((row) => !within(box(row), box(sections), ALL))
      .map(named("Row cut off")),
    ...texts
      .filter((text) => text.closest(ROWS))
      .filter((text) => !within(box(text), box(text.closest(ROWS)), ALL))
      .map(named("Outside its row")),
    // Twelve month bars cannot each be 44 wide. The date filter does the same with full targets.
    ...shown('button, input, [role="radio"], [role="checkbox"], [role="tab"]')
      .filter((target) => target.dataset.testid !== "month-bar")
      .filter((target) => Math.min(target.offsetWidth, target.offsetHeight) < 44)
      .map(named("Small target")),
  ];
}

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
