import fc from "fast-check";
import { room } from "../room.web";
import { fromWideText, toWideText } from "../wideText";

test("bytes come back from their text, with at most one zero after them", () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 200 }), (bytes) => {
      expect([[...bytes], [...bytes, 0]]).toContainEqual([...fromWideText(toWideText(bytes))]);
    })
  );
});

test("a character carries 15 bits, and is never a surrogate", () => {
  expect(toWideText(new Uint8Array(15))).toBe("\u3400".repeat(8));
  expect(toWideText(new Uint8Array(30_000).fill(255))).toBe("\ub3ff".repeat(16_000));
});

test("any text comes back from being packed", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme", size: "large" }), (text) => {
      expect(room.unpack(room.pack(`[${text}]`))).toBe(`[${text}]`);
    })
  );
});
