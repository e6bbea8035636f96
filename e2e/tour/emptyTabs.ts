export async function tourEmptyTabs(app, look) {
  for (const tab of ["items", "shops", "history", "home"]) {
    await app.tab(tab);
    await look(`${tab}-empty`);
  }
}
