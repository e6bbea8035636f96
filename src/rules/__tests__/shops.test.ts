import { nearbyShop, nearestFirst } from "../shops";

const HERE = { lat: 51.5, lng: -0.12 };

test.each([
  [undefined, "Corner"],
  [1000, "Corner"],
  [1001, undefined],
])("with nearby at 1000 m, a fix that may be %s m off picks %s", (accuracy, name) => {
  const ranked = nearestFirst([{ name: "Corner", ...HERE }], { ...HERE, accuracy });
  expect(nearbyShop(ranked, 1000)?.name).toBe(name);
});
