import { TODAY } from "@/rules/__tests__/support";
import { FAULTS } from "./support/memoryStore";
import { aPicture, phoneWith } from "./support/phone";

const CORNER = { id: "corner", name: "Corner", note: "Open late", createdAt: `${TODAY}T00:00:00Z` };
const MOVED = { lat: 51.5, lng: -0.12, imageUri: aPicture("shop front") };

describe.each([
  ["noting a backup", (actions) => actions.markBackedUp(), { settings: { lastBackupDate: TODAY } }],
  [
    "dismissing its reminder",
    (actions) => actions.declineBackup(),
    { settings: { backupRemindedDate: TODAY } },
  ],
  [
    "changing part of a shop",
    (actions) => actions.saveShop("corner", MOVED),
    { shops: [{ ...CORNER, ...MOVED }] },
  ],
])("%s", (_, act, expected) => {
  it.each(FAULTS)("is whole or untouched after %s at each write", async (kind) => {
    const sound = await phoneWith({ shops: [CORNER] });
    const untouched = await sound.dataWithPictures();
    await act(sound.actions);
    const done = await sound.dataWithPictures();
    expect(done).toMatchObject(expected);

    for (const at of sound.device.writes.keys()) {
      const phone = await phoneWith({ shops: [CORNER] });
      phone.device.faultAt(at, kind);
      await Promise.race([act(phone.actions), phone.device.stopped]);
      expect([untouched, done]).toContainEqual(await (await phone.restarted()).dataWithPictures());
    }
  });
});
