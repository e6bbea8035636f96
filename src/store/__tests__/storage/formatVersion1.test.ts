import backupFile from "../fixtures/backup-v1.json";
import deviceValues from "../fixtures/device-v1.json";
import { MemoryStore } from "../support/memoryStore";
import { aPhone, leftovers, memoryImages } from "../support/phone";

// The fixtures are what version 1 wrote. They are never edited or made again.

const DAY = "2026-12-30";
const PICTURE =
  "data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==";
const createdAt = "2026-12-01T12:00:00.000Z";
const atCorner = { itemId: "id3", itemName: "Rice", shopId: "id1", shopName: "Corner Market" };

const PURCHASES = [
  {
    id: "id8",
    ...atCorner,
    date: "2026-12-29",
    quantity: 3,
    unitPrice: 2.5,
    total: 7.5,
    sequence: 6,
    checkId: "id7",
  },
  {
    id: "id6",
    ...atCorner,
    date: "2026-12-09",
    quantity: 1,
    unitPrice: 2.4,
    total: 2.4,
    sequence: 3,
  },
  {
    id: "id5",
    itemId: "id4",
    itemName: "Shampoo",
    date: "2026-12-01",
    quantity: 1,
    shopId: "id2",
    shopName: "Old Mill",
    sequence: 2,
  },
];
const CONFIRMED = {
  id: "id7",
  itemId: "id3",
  quantity: 3,
  unitPrice: 2.5,
  shopId: "id1",
  createdDate: "2026-12-29",
  status: "confirmed",
};
const RICE_LEVEL = { baseQuantity: 3.625, baseDate: DAY, lastPurchaseDate: "2026-12-29" };

const HOUSEHOLD = {
  settings: {
    zoom: 13,
    nearbyMeters: 500,
    termDays: 10,
    currency: "€",
    backgroundUri: PICTURE,
    lastRolloverDate: DAY,
    lastBackupDate: DAY,
    checkOrder: "shop",
    flickLearned: true,
  },
  items: [
    {
      id: "id3",
      name: "Rice",
      category: "Pantry",
      imageUri: PICTURE,
      consumptionMode: "daysPerUnit",
      consumptionValue: 8,
      usesPerUnit: 1,
      unitLabel: "bag",
      active: true,
      createdAt,
      updatedAt: createdAt,
    },
    {
      id: "id4",
      name: "Shampoo",
      consumptionMode: "usesPerDay",
      consumptionValue: 2,
      usesPerUnit: 64,
      unitLabel: "bottle",
      active: false,
      createdAt,
      updatedAt: createdAt,
    },
  ],
  stocks: [
    {
      itemId: "id3",
      ...RICE_LEVEL,
      lastCountDate: "2026-12-17",
      habit: expect.anything(),
      dismissedRate: 0.25,
    },
    {
      itemId: "id4",
      baseQuantity: 1,
      baseDate: "2026-12-01",
      lastPurchaseDate: "2026-12-01",
      habit: expect.anything(),
    },
  ],
  shops: [
    {
      id: "id1",
      name: "Corner Market",
      note: "Closed on Sundays",
      lat: 48.137,
      lng: 11.575,
      imageUri: PICTURE,
      createdAt,
    },
  ],
  checks: [
    {
      id: "id9",
      itemId: "id4",
      quantity: 2,
      unitPrice: 4.95,
      shopId: "id1",
      createdDate: DAY,
      status: "open",
      sequence: 7,
    },
  ],
  receipt: [{ purchaseId: "id8", itemId: "id3", sequence: 6, bookedOn: DAY, bookedBy: "rollover" }],
  trips: [],
  purchases: PURCHASES,
  ledgers: {
    purchases: [...PURCHASES].reverse(),
    confirmedChecks: [],
    events: [
      { itemId: "id3", kind: "count", date: "2026-12-01", quantity: 2, inBase: true },
      { itemId: "id4", kind: "purchase", purchaseId: "id5", quantity: 1, inBase: true },
      { itemId: "id4", kind: "opening", date: "2026-12-01", quantity: 1 },
      { itemId: "id3", kind: "purchase", purchaseId: "id6", quantity: 1, inBase: true },
      { itemId: "id3", kind: "count", date: "2026-12-17", quantity: 1.5, inBase: true },
      { itemId: "id3", kind: "away", date: "2026-12-22", until: "2026-12-27", inBase: true },
      { itemId: "id3", kind: "opening", date: "2026-12-29", quantity: 0.75 },
      { itemId: "id3", kind: "purchase", purchaseId: "id8", date: DAY, quantity: 3, rate: 1 / 8 },
    ].map((event) => expect.objectContaining(event)),
  },
};

function fromDevice() {
  const device = new MemoryStore(Object.entries(deviceValues));
  const files = ["item", "shop", "background"].map((name) => [`images/${name}.png`, PICTURE]);
  return aPhone({ device, images: memoryImages(files), day: DAY }).open();
}

const fromBackup = async () =>
  (await aPhone({ day: DAY }).open()).restore(JSON.stringify(backupFile));

describe.each([
  ["a device's data", fromDevice],
  ["a backup", fromBackup],
])("%s from version 1", (_, open) => {
  it("opens whole", async () => {
    const phone = await open();
    expect(await phone.dataWithPictures()).toEqual(HOUSEHOLD);
    expect(JSON.parse((await phone.backup()).text).checks).toMatchObject([
      CONFIRMED,
      { id: "id9" },
    ]);
  });

  it("goes on being used", async () => {
    const phone = await open();
    await phone.actions.markNotBought(["id8"]);
    await phone.foregroundOn("2026-12-31");
    const { purchases, stocks } = await (await phone.restarted()).data();
    expect(purchases.map(({ date, total }) => [date, total])).toEqual([
      [DAY, 9.9],
      ["2026-12-09", 2.4],
      ["2026-12-01", undefined],
    ]);
    expect(stocks[0]).toMatchObject({ baseQuantity: 0.75, lastPurchaseDate: "2026-12-09" });
    expect(leftovers(phone.device)).toEqual([]);
  });
});
