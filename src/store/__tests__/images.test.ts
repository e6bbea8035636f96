import { anItem, aSnapshot } from "@/rules/__tests__/support";
import { detailsOf } from "./support/households";
import { aPhone, aPicture, memoryImages, phoneWith, ROOT } from "./support/phone";

const [OLD, NEW] = [aPicture("old"), aPicture("new")];
const pictures = (phone) => [...phone.images.files.values()];
const pictured = (picture = OLD) =>
  phoneWith(
    { items: [anItem({ imageUri: "images/rice.png" })] },
    { images: memoryImages([["images/rice.png", picture]]) }
  );
const setPicture = (phone, imageUri) =>
  phone.actions.editItem("rice", detailsOf("Rice", { imageUri }));
const restoreNew = (phone) =>
  phone.actions.restore(aSnapshot({ items: [anItem({ imageUri: NEW })] }));

const CHANGES = [
  ["a new picture", (phone) => setPicture(phone, NEW), [NEW]],
  ["a cleared picture", (phone) => setPicture(phone, undefined), []],
  ["an edit that keeps it", (phone) => setPicture(phone, "images/rice.png"), [OLD]],
  ["a double tap on Save", (p) => Promise.all([setPicture(p, NEW), setPicture(p, NEW)]), [NEW]],
  ["the item's deletion", (phone) => phone.actions.deleteItem("rice"), []],
  ["a restore", restoreNew, [NEW]],
  ["Initialise", (phone) => phone.actions.initialise(), []],
];

it.each(CHANGES)("%s leaves only the files in use", async (_, act, expected) => {
  const phone = await pictured();
  await act(phone);
  expect(pictures(phone)).toEqual(expected);
  const uri = phone.household.items.get("rice")?.imageUri;
  expect([...phone.images.files.keys()]).toEqual(uri ? [uri] : []);
});

it.each(CHANGES)("%s that cannot be saved leaves the old file alone", async (_, act) => {
  const phone = await pictured();
  phone.device.beforeWrite = () => Promise.reject(new Error("Refused."));
  await act(phone).catch(() => {});
  expect(pictures(phone)).toEqual([OLD]);
});

it.each([
  ["an edit", (phone) => setPicture(phone, NEW)],
  ["a restore", restoreNew],
])("keeps both files when storage cannot say whether %s was saved", async (_, act) => {
  const phone = await pictured();
  phone.device.beforeWrite = async ({ key }) => {
    if (key !== ROOT) return;
    phone.device.faultAt(0, "failAfterWriting");
    phone.device.beforeRead = () => Promise.reject(new Error("No answer."));
  };
  await act(phone).catch(() => {});
  expect(phone.state.status).toBe("unreadable");
  const { imageUri } = (await phone.restarted()).household.items.get("rice");
  expect(phone.images.files.get(imageUri)).toBe(NEW);
  expect(pictures(phone)).toEqual([OLD, NEW]);
});

it("keeps no file for an item that was not added", async () => {
  const phone = await pictured();
  await phone.actions.addItem(detailsOf("rice", { imageUri: NEW }), 0);
  expect(pictures(phone)).toEqual([OLD]);
});

it("removes no file because the store is empty", async () => {
  const phone = await aPhone({ images: memoryImages([["images/rice.png", OLD]]) }).open();
  await phone.actions.addItem(detailsOf("Tea", { imageUri: NEW }), 1);
  await phone.restarted();
  expect(pictures(phone)).toEqual([OLD, NEW]);
});

it("backs up an image of 2 MB, and skips a larger or missing one with a warning", async () => {
  const ofBytes = (bytes) => pictured(aPicture("x".repeat(bytes)));
  expect((await (await ofBytes(2 * 1024 * 1024)).backup()).warnings).toEqual([]);

  const phone = await ofBytes(2 * 1024 * 1024 + 1);
  const { text, warnings } = await phone.backup();
  expect(warnings).toEqual(["The image for Rice was left out: it is larger than 2 MB."]);
  expect(JSON.parse(text).items).toEqual([anItem()]);

  phone.images.files.clear();
  expect((await phone.backup()).warnings).toEqual([
    "The image for Rice was left out: its file is missing.",
  ]);
});
