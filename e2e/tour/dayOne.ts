export async function tourDayOne(app, look) {
  await app.id("starter-open").tap();
  await app.settle();
  await app.id("starter-item").nth(1).tap();
  await app.settle();
  await app.id("starter-item").first().tap();
  await look("starter-list");
  await app.id("sheet-save").tap();
  await app.text("Nearly out").first().tap();
  await look("starter-levels");
  await app.save();

  await app.tab("items");
  await look("items");
  await app.id("paste-open").tap();
  await app.id("field-list").fill("Cupboard\n- 2x rice\n- milk\n- birthday candles 12");
  await look("paste-list");
  await app.save();

  await app.settle();
  await app.id("add-item").tap();
  await app.id("field-name").fill("Egg");
  await look("item-form");
  await app.text("We use…").tap();
  await app.id("rate-preview").scrollIntoViewIfNeeded();
  await look("item-form-rate");
  await app.id("emoji-open").tap();
  await look("emoji");
  await app.id("field-emoji").fill("🐣");
  await look("item-form-picture");
  await app.save();

  await app.id("item-row").first().tap();
  await app.id("item-delete").tap();
  await look("item-delete");
  await app.id("dialog-confirm").tap();
  await app.noSheet();
  await app.tab("home");
}
