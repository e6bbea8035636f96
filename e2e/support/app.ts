import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import { timeOn } from "./time";
import { fingerOn } from "./touch";

/** What a shopper can do, in their words. */
export async function shopperOn(page, origin) {
  const [finger, time] = await Promise.all([fingerOn(page), timeOn(page)]);
  const id = (testID) => page.getByTestId(testID);
  const button = (name) => page.getByRole("button", { name, exact: true });

  async function noSheet() {
    await expect(page.getByRole("dialog")).toHaveCount(0);
    // The address follows a moment later, and a reload goes by the address.
    await expect(page).toHaveURL(/\/(items|shops|stock|history|system)?(\?.*)?$/);
  }

  async function menu(action) {
    await id("action-menu").tap();
    await id(`action-${action}`).tap();
  }

  /** `file` is a path, or a name and contents. */
  async function choose(file, open) {
    const [chooser] = await Promise.all([page.waitForEvent("filechooser"), open()]);
    await chooser.setFiles(
      typeof file === "string"
        ? file
        : { mimeType: "application/octet-stream", ...file, buffer: Buffer.from(file.buffer) }
    );
  }

  async function downloaded(start) {
    const [download] = await Promise.all([page.waitForEvent("download"), start()]);
    return readFile(await download.path(), "utf8");
  }

  async function restore(data) {
    const buffer = typeof data === "string" ? data : JSON.stringify(data);
    await choose({ name: "backup.json", buffer }, () => menu("restore"));

    await id("dialog-confirm").tap();
    await noSheet();
  }

  return {
    page,
    id,
    button,
    noSheet,
    menu,
    choose,
    downloaded,
    restore,
    ...finger,
    ...time,
    text: (words) => page.getByText(words, { exact: typeof words === "string" }),
    row: (kind, name) => id(`${kind}-row`).filter({ hasText: name }),
    tab: (name) => id(`tab-${name}`).tap(),

    doubleTapAt: (spot, apart) =>
      time.withClockStopped(async () => {
        await finger.tapAt(spot);
        await time.pass(apart);
        await finger.tapAt(spot);
      }),

    async open(data) {
      await page.goto(origin);
      await expect(id("low-count")).toBeVisible();
      if (data) await restore(data);
    },

    async save() {
      await id("sheet-save").tap();
      await noSheet();
    },

    async backUp() {
      const text = await downloaded(() => menu("backup"));
      await noSheet();
      return JSON.parse(text);
    },

    /** The browser's own text-size setting. Call it before `open`. */
    async enlargeText(scale) {
      const session = await page.context().newCDPSession(page);
      await session.send("Page.enable");
      await session.send("Page.setFontSizes", { fontSizes: { standard: 16 * scale } });
    },
  };
}
