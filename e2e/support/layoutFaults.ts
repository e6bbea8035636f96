/** Runs in the page. Lists what is misplaced, cut off or too small on the screen in front. */
export function layoutFaults() {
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
  const fontSize = (element) => parseFloat(getComputedStyle(element).fontSize);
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
    ...texts
      .filter((text) => text.closest('[data-testid="dialog-confirm"]'))
      .filter((text) => fontSize(text) < (fontSize(document.documentElement) * 14) / 16)
      .map(named("An answer that does not grow")),
    // Twelve month bars cannot each be 44 wide. The date filter does the same with full targets.
    ...shown('button, input, [role="radio"], [role="checkbox"], [role="tab"]')
      .filter((target) => target.dataset.testid !== "month-bar")
      .filter((target) => Math.min(target.offsetWidth, target.offsetHeight) < 44)
      .map(named("Small target")),
  ];
}
