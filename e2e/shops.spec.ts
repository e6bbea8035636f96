import { backup, shop } from "./support/backups";
import { expect, test } from "./support/test";
import { centreOf } from "./support/touch";

const TRANSPARENT = "assets/splash.png";

test("with location refused, a new shop says so and is placed by dragging", async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await app.open(backup({ shops: [shop("Corner", { lat: 51.5, lng: -0.12 })] }));
  await app.tab("shops");
  await app.id("add-shop").tap();
  await app.id("field-name").fill("W".repeat(60));
  await app.id("field-note").fill("Open late\n".repeat(100));
  await app.button("Use current location").tap();
  await expect(app.id("access-off")).toContainText("location is turned off");
  await app.button("Zoom out").tap();
  const pin = page.getByLabel(/This shop/);
  await pin.scrollIntoViewIfNeeded();
  await app.swipe(await centreOf(pin), 60, 0, 10);
  await expect(app.id("field-lng")).toHaveValue(/^-0\.11[45]/);
  await expect(app.id("access-off")).toHaveCount(0);
  await app.save();
  const message = await app
    .id("toast")
    .getByText(/W saved/)
    .boundingBox();
  expect([message.x >= 0, message.width < 390, message.height < 70]).toEqual([true, true, true]);
  expect((await app.row("shop", "Open late").boundingBox()).height).toBeLessThan(200);
});

test("an error goes with its cause or its sheet, and a transparent picture lies on white", async ({
  app,
  page,
}) => {
  const gallery = () => app.button("Gallery").tap();
  async function chooseNoPicture() {
    await app.choose({ name: "a.png", mimeType: "image/png", buffer: "text" }, gallery);
    await expect(app.id("error-message")).toContainText("could not be opened");
  }
  await app.open();
  await app.menu("background");
  await chooseNoPicture();
  await app.id("sheet-close").tap();
  await app.noSheet();
  await expect(app.id("error-message")).toHaveCount(0);

  await app.tab("shops");
  await app.button("Add your first shop").tap();
  await chooseNoPicture();
  await app.choose(TRANSPARENT, gallery);
  const corner = await page
    .locator('[data-testid="field-imageUri"] img')
    .evaluate(async (image) => {
      await image.decode();
      const canvas = new OffscreenCanvas(1, 1).getContext("2d");
      canvas.drawImage(image, 0, 0);
      return [...canvas.getImageData(0, 0, 1, 1).data];
    });
  expect(corner).toEqual([255, 255, 255, 255]);
  await expect(app.id("error-message")).toHaveCount(0);
});
