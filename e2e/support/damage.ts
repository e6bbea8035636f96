/** Makes the stored Rice one that no screen can draw, and starts the app again. */
export async function damageRice(page) {
  await page.evaluate(() => {
    for (const [key, value] of Object.entries(localStorage)) {
      localStorage.setItem(key, value.replace('"name":"Rice"', '"name":{"was":"Rice"}'));
    }
  });
  await page.reload();
}

export async function damageRoot(page) {
  await page.evaluate(() => localStorage.setItem("household/root", "{broken"));
  await page.reload();
}

/** Restores from the page that shows in place of the tabs. */
export async function recoverWith(app, data) {
  const file = { name: "backup.json", buffer: JSON.stringify(data) };
  await app.choose(file, () => app.id("action-restore").tap());
  await app.id("dialog-confirm").tap();
  await app.id("low-count").waitFor();
}
