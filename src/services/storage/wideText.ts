// Bytes as text, 15 bits to a character. It needs no tables, so start-up has none to build.

const CHARACTER_BITS = 15;
/** From here on, 32,768 characters come before the first surrogate. */
const FIRST_CODE = 0x3400;
const CODES_A_CALL = 8192;

/** Fills `into` with the same bits, cut to another width. A last part is padded with zeros. */
function recut<T extends Uint8Array | Uint16Array>(
  valueAt: (index: number) => number,
  from: number,
  into: T,
  to: number
): T {
  for (let at = 0, read = 0, held = 0, bits = 0; at < into.length; at++) {
    for (; bits < to; bits += from) held = (held << from) | valueAt(read++);
    bits -= to;
    into[at] = held >> bits;
    held &= (1 << bits) - 1;
  }
  return into;
}

export function toWideText(bytes: Uint8Array): string {
  const room = new Uint16Array(Math.ceil((bytes.length * 8) / CHARACTER_BITS));
  const codes = recut((at) => bytes[at] ?? 0, 8, room, CHARACTER_BITS).map((n) => FIRST_CODE + n);
  let text = "";
  for (let at = 0; at < codes.length; at += CODES_A_CALL)
    text += String.fromCharCode(...codes.subarray(at, at + CODES_A_CALL));
  return text;
}

/** The padding can add one zero byte at the end. */
export function fromWideText(text: string): Uint8Array {
  const room = new Uint8Array(Math.floor((text.length * CHARACTER_BITS) / 8));
  return recut((at) => text.charCodeAt(at) - FIRST_CODE, CHARACTER_BITS, room, 8);
}
