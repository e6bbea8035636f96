import { strFromU8, strToU8, unzlibSync, zlibSync } from "fflate";
import type { Room } from "./room";
import { fromWideText, toWideText } from "./wideText";

// A browser counts characters, about five million of them, so each is made to carry 15 bits.

const PACKED = "z";
const RESERVE_KEY = "household-reserve";
/** Enough to rewrite some 6,000 purchases. */
const RESERVE_LENGTH = 300_000;

export const room: Room = {
  tight: true,

  pack: (text) => PACKED + toWideText(zlibSync(strToU8(text), { level: 3, mem: 4 })),

  unpack: (stored) =>
    stored.startsWith(PACKED) ? strFromU8(unzlibSync(fromWideText(stored.slice(1)))) : stored,

  // Even a deletion writes its new pages before the old ones go.
  async share(store, frees, save) {
    async function holdBack() {
      if ((await store.getItem(RESERVE_KEY)) !== null) return;
      await store.setItem(RESERVE_KEY, " ".repeat(RESERVE_LENGTH));
    }
    if (!frees) return holdBack().then(save);
    await store.multiRemove([RESERVE_KEY]);
    return save().finally(() => holdBack().catch(() => undefined));
  },
};
