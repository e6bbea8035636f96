import { aSnapshot, TODAY } from "@/rules/__tests__/support";
import { toSnapshot } from "@/rules/model/household";
import { LEDGERS } from "@/rules/model/ledgers";
import { outlookOn } from "@/rules/stock/estimate";
import { createShopper } from "../../shopper";
import { MemoryStore } from "./memoryStore";

export const ROOT = "household/root";

let ids = 0;
// Reversed, so that ids do not sort in the order of their making.
const newId = () => [...String(++ids).padStart(8, "0")].reverse().join("");

export function memoryImages(entries = []) {
  const files = new Map(entries);
  return {
    files,
    async keep(dataUri) {
      const uri = `images/${newId()}.png`;
      files.set(uri, dataUri);
      return uri;
    },
    read: async (uri) => files.get(uri),
    remove: async (uris) => uris.forEach((uri) => files.delete(uri)),
    async removeAllExcept(uris) {
      for (const uri of [...files.keys()]) if (!uris.includes(uri)) files.delete(uri);
    },
  };
}

export const aPicture = (content) =>
  `data:image/png;base64,${Buffer.from(content).toString("base64")}`;

const noonOn = (day) => new Date(`${day}T12:00:00`);

/** As data is once stored: without its undefined fields. */
const plain = (value) => JSON.parse(JSON.stringify(value));

const inOrderOf = (keyOf, records) => [...records].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));

/** The app on a phone that has not opened it yet. */
export function aPhone({
  device = new MemoryStore(),
  images = memoryImages(),
  locator = { locate: async () => undefined },
  room = undefined,
  day = TODAY,
  clock = { now: noonOn(day) },
} = {}) {
  const faults = [];
  const { engine, actions } = createShopper({
    keyValues: device,
    lock: device.lock,
    room,
    images,
    locator,
    localCurrency: () => "$",
    now: () => clock.now,
    newId,
    reportFault: (error) => faults.push(error),
  });
  const phone = {
    engine,
    actions,
    device,
    images,
    clock,
    faults,
    get state() {
      return engine.store.getState();
    },
    get household() {
      return phone.state.household;
    },
    /** Newest first. */
    get history() {
      return phone.state.history.index.entries;
    },
    stock: (itemId = "rice") => phone.household.stocks.get(itemId),
    estimate: (itemId = "rice") =>
      outlookOn(phone.household.items.get(itemId), phone.stock(itemId), phone.state.today).estimate,
    check: (itemId = "rice") => phone.household.checks.get(itemId),
    receiptIds: () => [...phone.household.receipt.keys()],

    replenish: (itemId, details, replacesCheck) =>
      actions.enterStock(itemId, [{ kind: "purchase", details, replacesCheck }]),

    async idle() {
      await engine.whenSaved();
      await engine.whenIndexed();
      await engine.whenSaved();
      return phone;
    },
    async open() {
      await engine.open();
      return phone.idle();
    },
    setDay(next) {
      clock.now = noonOn(next);
    },
    foregroundOn(next) {
      phone.setDay(next);
      engine.keepUp();
      return phone.idle();
    },
    /** A new launch on a copy of the device, so this one can go on being used. */
    nextLaunch: () => aPhone({ device: device.copy(), images, locator, room, clock }),
    restarted: () => phone.nextLaunch().open(),

    /** What the screens show. The counter is left out, as undo does not turn it back. */
    shown() {
      const { lastSequence, ...all } = toSnapshot(phone.household, { purchases: phone.history });
      return plain({
        ...all,
        items: inOrderOf((item) => item.id, all.items),
        shops: inOrderOf((shop) => shop.id, all.shops),
        stocks: inOrderOf((stock) => stock.itemId, all.stocks),
        checks: inOrderOf((check) => check.itemId, all.checks),
        receipt: inOrderOf((line) => line.purchaseId, all.receipt),
        trips: inOrderOf((trip) => trip.id, all.trips),
      });
    },
    /** What is shown, with the ledgers as they are stored. */
    async data() {
      await phone.idle();
      const ledgers = {};
      for (const ledger of LEDGERS) {
        const pages = [];
        await engine.repository.loadLedger(ledger, (page) => void pages.unshift(page));
        ledgers[ledger] = plain(pages.flat());
      }
      return { ...phone.shown(), ledgers };
    },
    /** With each image's content in place of its file's name, which a restore changes. */
    dataWithPictures: async () =>
      JSON.parse(JSON.stringify(await phone.data()), (field, value) =>
        field.endsWith("Uri") ? (images.files.get(value) ?? "missing") : value
      ),
    async backup() {
      const { chunks, warnings } = await actions.writeBackup();
      return { text: chunks.join(""), warnings };
    },
    async restore(text) {
      const { snapshot } = await actions.readBackup(new TextEncoder().encode(text));
      await actions.restore(snapshot);
      return phone.idle();
    },
  };
  return phone;
}

/** A device that holds these documents, or else the specification's Rice. */
export async function deviceWith(documents = {}) {
  const { engine, device } = aPhone();
  await engine.repository.save(aSnapshot(documents));
  return device.copy();
}

export const phoneWith = async (documents = {}, options = {}) =>
  aPhone({ device: await deviceWith(documents), ...options }).open();

const indexOf = (device) =>
  JSON.parse(device.values.get(`household/${JSON.parse(device.values.get(ROOT)).index}`) ?? "{}");

export const pageKeys = (device, collection) =>
  (indexOf(device)[collection] ?? []).map(([id]) => `household/${id}`);

/** Stored keys that the root does not lead to. */
export function leftovers(device) {
  const { index } = JSON.parse(device.values.get(ROOT));
  const pages = Object.keys(indexOf(device)).flatMap((name) => pageKeys(device, name));
  const used = new Set([ROOT, `household/${index}`, ...pages]);
  return [...device.values.keys()].filter((key) => key.startsWith("household/") && !used.has(key));
}
