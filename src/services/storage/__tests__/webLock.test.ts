const page = new EventTarget();
globalThis.addEventListener = page.addEventListener.bind(page);

function lockWith(locks) {
  Object.defineProperty(globalThis, "navigator", { value: { locks }, configurable: true });
  jest.resetModules();
  return jest.requireActual("../otherWriters.web").writeLock;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("holds one lock over a run of saves, and then lets it go", async () => {
  const request = jest.fn(async (_name, _options, hold) => hold());
  const writeLock = lockWith({ request });
  expect([await writeLock(async () => 1), await writeLock(async () => 2)]).toEqual([1, 2]);
  expect(request).toHaveBeenCalledTimes(1);
  jest.runAllTimers();
  await expect(request.mock.results[0].value).resolves.toBeUndefined();
});

it("asks again after a refusal", async () => {
  const request = jest
    .fn(async (_name, _options, hold) => hold())
    .mockRejectedValueOnce(new Error("No."));
  const writeLock = lockWith({ request });
  await expect(writeLock(async () => "saved")).rejects.toThrow("No.");
  await expect(writeLock(async () => "saved")).resolves.toBe("saved");
});

it("saves on a page that has no locks", async () => {
  await expect(lockWith(undefined)(async () => "saved")).resolves.toBe("saved");
});

it("saves without waiting for the lock when the page is closing", async () => {
  const saved = lockWith({ request: () => new Promise(() => {}) })(async () => "saved");
  page.dispatchEvent(new Event("pagehide"));
  await expect(saved).resolves.toBe("saved");
});
