import { aCheck, aSnapshot, TODAY } from "@/rules/__tests__/support";
import { dayAfter, pantry, pastOf } from "../support/households";
import { aPhone, deviceWith, leftovers, pageKeys, ROOT } from "../support/phone";

const root = () => ROOT;
const index = (device) => `household/${JSON.parse(device.values.get(ROOT)).index}`;
const page = (collection) => (device) => pageKeys(device, collection)[0];
const cutShort = (text) => text.slice(0, 40);
const missing = () => undefined;

async function damaged(keyOf, damage) {
  const sound = await deviceWith({ ...pastOf(3), checks: [aCheck()] });
  const device = sound.copy();
  const key = keyOf(device);
  const text = damage(device.values.get(key));
  if (text === undefined) device.values.delete(key);
  else device.values.set(key, text);
  return { sound, device };
}

describe.each([
  ["a root cut short", root, cutShort, "The main record is damaged."],
  ["a root of the wrong shape", root, () => "[]", "The main record is damaged."],
  ["a missing root", root, missing, "The main record is missing."],
  [
    "a newer format",
    root,
    (text) => text.replace(/"format":\d+/, '"format":99'),
    "It was saved by a newer version of the app.",
  ],
  ["an index cut short", index, cutShort, "The list of records is damaged."],
  [
    "an index of the wrong shape",
    index,
    (text) => text.replace('"shops":[]', '"shops":[7]'),
    "The list of records is damaged.",
  ],
  ["a missing index", index, missing, "The list of records is missing."],
  ["an item page cut short", page("items"), cutShort, "A page of records is damaged."],
  [
    "a stock page that lost its records",
    page("stocks"),
    () => "[]",
    "A page of records is damaged.",
  ],
  [
    "a history page of nulls",
    page("purchases"),
    () => "[null,null,null]",
    "A page of records is damaged.",
  ],
  ["a journal page cut short", page("events"), cutShort, "A page of records is damaged."],
  ["a missing history page", page("purchases"), missing, "A page of records is missing."],
])("%s", (_, keyOf, damage, fault) => {
  let phone, sound;
  beforeEach(async () => {
    const devices = await damaged(keyOf, damage);
    sound = devices.sound;
    phone = await aPhone({ device: devices.device }).open();
  });

  it("is reported, left unchanged, and exported as it is", async () => {
    const before = new Map(phone.device.values);
    expect(phone.state).toMatchObject({ status: "unreadable", fault });
    expect(await phone.actions.addNewItemToCheck("Tea")).toBe(false);
    await phone.foregroundOn(dayAfter(TODAY, 1));
    await phone.open();
    await expect(phone.backup()).rejects.toThrow();
    expect(phone.state).toMatchObject({ status: "unreadable", fault });
    expect(phone.device.values).toEqual(before);
    expect(await phone.actions.rawData()).toEqual(Object.fromEntries(phone.device.values));
  });

  it("opens on a retry once it reads again", async () => {
    phone.device.values = sound.values;
    await phone.open();
    expect(phone.state).toMatchObject({ status: "ready", fault: undefined });
    expect(phone.history).toHaveLength(3);
  });

  it("outlives a restore that fails, and gives way to one that works", async () => {
    const before = new Map(phone.device.values);
    const snapshot = aSnapshot(pantry(["oats"]));
    phone.device.faultAt(3, "fail");
    await expect(phone.actions.restore(snapshot)).rejects.toThrow();
    expect(phone.device.values).toEqual(before);
    await phone.actions.restore(snapshot);
    expect(phone.state.status).toBe("ready");
    expect([...(await phone.restarted()).household.items.keys()]).toEqual(["oats"]);
    expect(leftovers(phone.device)).toEqual([]);
  });

  it("gives way to Initialise", async () => {
    await phone.actions.initialise();
    expect([...phone.device.values.keys()]).toEqual([ROOT]);
    expect((await phone.restarted()).state.status).toBe("ready");
  });
});

it("keeps a damaged old page through a rollover that is saved before it is read", async () => {
  const device = await deviceWith({ ...pastOf(600), checks: [aCheck()] });
  const [oldest] = pageKeys(device, "purchases");
  device.values.set(oldest, "[{");
  const phone = await aPhone({ device, day: dayAfter(TODAY, 1) }).open();
  expect(phone.state.status).toBe("unreadable");
  expect(pageKeys(device, "purchases")[0]).toBe(oldest);
  expect(device.values.get(oldest)).toBe("[{");
});

it("does not take a store that will not answer for an empty one", async () => {
  const device = await deviceWith();
  device.beforeRead = () => Promise.reject(new Error("No answer."));
  const phone = await aPhone({ device }).open();
  expect(phone.state).toMatchObject({ status: "unreadable", fault: "Storage did not answer." });
  expect(device.writes).toEqual([]);
});
