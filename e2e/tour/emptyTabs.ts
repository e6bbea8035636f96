import { backup } from "../support/backups";

export async function tourEmptyTabs(app, look) {
  for (const tab of ["items", "shops", "history", "home"]) {
    await app.tab(tab);
    await look(`${tab}-empty`);
  }
  await app.id("restore-open").tap();
  await look("restore");
  await app.choose({ name: "backup.json", buffer: JSON.stringify(backup()) }, () =>
    app.button("Choose a backup").tap()
  );
  await app.id("dialog-confirm").waitFor();
  await look("restore-question");
  await app.id("dialog-confirm").tap();
  await app.noSheet();
}
