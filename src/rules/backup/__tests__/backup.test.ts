import { imageOwners, withImages } from "../images";
import { readBackup } from "../read";
import { writeBackup } from "../write";
import { MAX_BACKUP_BYTES, MAX_EMBEDDED_IMAGE_BYTES } from "../../model/limits";
import { Refusal } from "../../work";
import {
  aCheck,
  anItem,
  aPurchase,
  aShop,
  aSnapshot,
  aStock,
  finish,
  TODAY,
} from "../../__tests__/support";

const EXPORTED_AT = "2027-01-06T12:00:00.000Z";
const { settings } = aSnapshot();

const aFile = (fields = {}) => ({
  version: 1,
  exportedAt: EXPORTED_AT,
  items: [anItem()],
  stocks: [aStock()],
  checks: [],
  purchases: [],
  shops: [],
  settings,
  ...fields,
});

const readBytes = (bytes) => finish(readBackup(bytes));
const read = (fields) => readBytes(Buffer.from(JSON.stringify(aFile(fields))));
const restored = (fields) => read(fields).snapshot;
const imageOf = (bytes) => `data:image/png;base64,${Buffer.alloc(bytes, 7).toString("base64")}`;

describe("a file with only the specification's fields", () => {
  test("restores, after a byte-order mark too", () => {
    expect(readBytes(Buffer.from(`\ufeff${JSON.stringify(aFile())}`))).toEqual({
      snapshot: aSnapshot({ lastSequence: 0 }),
      exportedAt: EXPORTED_AT,
      warnings: [],
    });
  });

  test("loses unknown fields and nulls, and gains defaults", () => {
    const items = [anItem({ colour: "red", category: null, usesPerUnit: undefined })];
    const snapshot = restored({ items, stocks: [], receipt: null });
    expect(snapshot.items).toStrictEqual([anItem()]);
    expect(snapshot.stocks).toEqual([{ itemId: "rice", baseQuantity: 0, baseDate: TODAY }]);
  });

  test("may give its times in any zone", () => {
    expect(read({ exportedAt: "2027-01-06 17:30:00+0530" }).exportedAt).toBe(EXPORTED_AT);
  });

  test("may hold twin names, an empty check, and history of things that are gone", () => {
    const snapshot = restored({
      items: [anItem(), anItem({ id: "twin" })],
      checks: [
        aCheck({ quantity: 0, shopId: "gone", sequence: undefined }),
        aCheck({ id: "old", status: "confirmed", shopId: "gone", sequence: undefined }),
      ],
      purchases: [aPurchase({ itemId: "gone", shopId: "gone", shopName: "Old Shop" })],
    });
    expect(snapshot.items).toHaveLength(2);
    expect(snapshot.checks).toEqual([aCheck({ quantity: 0, sequence: 0 })]);
    expect(snapshot.confirmedChecks).toEqual([
      aCheck({ id: "old", status: "confirmed", sequence: 0 }),
    ]);
    expect(snapshot.purchases).toMatchObject([{ itemId: "gone", shopName: "Old Shop" }]);
  });

  const dates = { a: "2026-01-01", b: "2026-02-01", c: "2026-02-01", d: "2026-03-01" };
  test.each(["abcd", "dcba", "bdac"])("has purchases listed %s put in order", (order) => {
    const purchases = [...order].map((id) =>
      aPurchase({ id, date: dates[id], sequence: undefined })
    );
    const snapshot = restored({ purchases });
    expect(snapshot.purchases.map(({ id, sequence }) => id + sequence).join()).toBe("a1,b2,c3,d4");
    expect(snapshot.lastSequence).toBe(Math.max(...snapshot.events.map((e) => e.sequence)));
  });
});

test("open checks keep their order when a confirmed one shares a number with them", () => {
  const { checks } = restored({
    items: [anItem(), anItem({ id: "tea" })],
    checks: [
      aCheck({ id: "old", status: "confirmed", sequence: 1 }),
      aCheck({ id: "second", sequence: 2 }),
      aCheck({ id: "first", itemId: "tea", sequence: 1 }),
    ],
  });
  expect(checks.map(({ id, sequence }) => id + sequence)).toEqual(["second2", "first1"]);
});

test("the counter resumes after the highest sequence", () => {
  const { events } = aSnapshot({ lastSequence: 48 });
  expect(restored({ lastSequence: 3, events }).lastSequence).toBe(49);
});

test("a stock that was edited in the file outranks the journal beside it", () => {
  const snapshot = restored({
    events: aSnapshot().events,
    stocks: [aStock({ baseQuantity: 5, baseDate: "2026-12-01" })],
  });
  expect(snapshot.events.filter((event) => !event.inBase)).toMatchObject([
    { kind: "opening", quantity: 5, date: "2026-12-01" },
  ]);
});

describe("refusals", () => {
  const [event] = aSnapshot().events;
  const line = { purchaseId: "x", itemId: "rice", bookedOn: TODAY, bookedBy: "hand" };
  const millions = Array(2_000_000).fill({});

  test.each([
    [{ version: 2 }, "Its version is 2, and this app reads version 1"],
    [{ version: undefined }, "It has no version"],
    [{ shops: undefined }, "shops is missing"],
    [{ items: {} }, "items must be a list"],
    [{ exportedAt: "yesterday" }, "exportedAt must be a date and time"],
    [{ settings: { ...settings, zoom: 21 } }, "settings.zoom must be a whole number from 3 to 20"],
    [{ items: [7] }, "Item 1: it must be a record"],
    [{ items: [anItem({ consumptionValue: 0 })] }, "Item 1 (Rice): consumptionValue must be more"],
    [{ items: [anItem({ active: null })] }, "Item 1 (Rice): active is missing"],
    [{ items: [anItem({ id: "x".repeat(101) })] }, "Item 1 (Rice): id must be text of 1 to 100"],
    [{ items: [anItem(), anItem()] }, 'Item 2 (Rice): id "rice" is used twice'],
    [{ stocks: [aStock({ baseDate: "2026-02-30" })] }, "(rice): baseDate must be a real date"],
    [{ stocks: [aStock({ baseQuantity: -1 })] }, "baseQuantity must be 0 or more"],
    [{ stocks: [aStock({ itemId: "x" })] }, "Stock record 1 (x): itemId matches no item"],
    [{ stocks: [aStock(), aStock()] }, 'Stock record 2 (rice): itemId "rice" is used twice'],
    [{ shops: [aShop({ lat: 95, lng: 0 })] }, "Shop 1 (Corner Market): lat must be from -90"],
    [{ checks: [aCheck({ itemId: "x" })] }, "Check 1 (x): itemId matches no item"],
    [{ checks: [aCheck(), aCheck({ id: "b" })] }, "Check 2 (Rice): itemId already has an open"],
    [{ purchases: [aPurchase({ quantity: 1.5 })] }, "Purchase 1 (Rice): quantity must be a whole"],
    [{ purchases: [aPurchase(), aPurchase()] }, 'Purchase 2 (Rice): id "purchase-1" is used twice'],
    [{ receiptLines: [line] }, "Receipt line 1 (rice): purchaseId matches no purchase"],
    [{ events: [event, event] }, 'Stock event 2 (rice): sequence "1001" is used twice'],
    [{ events: [{ ...event, itemId: "x" }] }, "Stock event 1 (x): itemId matches no item"],
    [{ trips: [{ id: "a", from: TODAY, to: "2020-01-01" }] }, "Trip 1: it must not end before"],
    [{ stocks: [aStock({ counts: millions })] }, "(rice): counts.0.date is missing"],
    [
      { trips: [{ id: "a", from: TODAY, to: TODAY, stillUsed: millions }] },
      "must be a list of ids",
    ],
  ])("name the record and the field: %#", (fields, message) => {
    expect(() => read(fields)).toThrow(Refusal);
    expect(() => read(fields)).toThrow(message);
  });

  test("cover files that are not UTF-8, or too large", () => {
    const utf16 = Buffer.from(`\ufeff${JSON.stringify(aFile())}`, "utf16le");
    expect(() => readBytes(utf16)).toThrow("not UTF-8");
    expect(() => readBytes(new Uint8Array(MAX_BACKUP_BYTES + 1))).toThrow("limit of 200 MB");
  });

  test("stop the app from writing a backup too large to restore", () => {
    const items = Array(80).fill(anItem({ imageUri: imageOf(MAX_EMBEDDED_IMAGE_BYTES) }));
    expect(() => finish(writeBackup(aSnapshot({ items }), EXPORTED_AT))).toThrow("limit of 200 MB");
  });
});

describe("images", () => {
  test("are kept up to the limit", () => {
    const imageUri = imageOf(MAX_EMBEDDED_IMAGE_BYTES);
    const { snapshot, warnings } = read({ items: [anItem({ imageUri })] });
    expect(snapshot.items[0].imageUri === imageUri).toBe(true);
    expect(warnings).toEqual([]);
  });

  test.each([
    ["it is not a picture stored in the backup", "https://example.invalid/rice.png"],
    ["it is not a picture stored in the backup", "images/rice.jpg"],
    ["it is not a picture stored in the backup", "data:image/svg+xml;base64,AAAA"],
    ["it is damaged", "data:image/png;base64,AA!A"],
    ["it is larger than 2 MB", imageOf(MAX_EMBEDDED_IMAGE_BYTES + 1)],
  ])("are dropped when %s", (reason, imageUri) => {
    const { snapshot, warnings } = read({ items: [anItem({ imageUri })] });
    expect(snapshot.items).toEqual([anItem()]);
    expect(warnings).toEqual([`The image for Rice was left out: ${reason}.`]);
  });

  test("are listed and replaced once for each use", () => {
    const snapshot = aSnapshot({
      items: [anItem({ id: "plain" }), anItem({ imageUri: "same" })],
      shops: [aShop({ imageUri: "same" })],
      settings: { backgroundUri: "wall" },
    });
    const owners = imageOwners(snapshot).map(({ owner }) => owner);
    expect(owners).toEqual(["Rice", "Corner Market", "the background"]);
    expect(imageOwners(withImages(snapshot, ["one", undefined, "three"]))).toEqual([
      { uri: "one", owner: "Rice" },
      { uri: "three", owner: "the background" },
    ]);
  });
});
