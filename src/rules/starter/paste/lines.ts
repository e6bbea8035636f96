import { DIRECTION_MARKS } from "../../text/direction";

export interface ListLine {
  /** Without its bullet, number or tick box. */
  text: string;
  /** It stands bare above a bulleted line, as a title does. */
  maybeHeading: boolean;
  /** It comes from the text that this app shares. */
  shared: boolean;
}

const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]/;
const ZERO_WIDTH_SPACE = /\u200b/g;
const BULLET = /^(?:[-–—*+>•◦‣⁃·・●○■▪▫□◻⬜☐☑☒✅✓✔✗✘❌]\ufe0f?|\(?\p{Nd}{1,3}[.)．](?= |$))/u;
const TICK_BOX = /^\[[ xXvV✓]?\]/;
const SHARED_TITLE = "Purchase check";
/** "Fridge:", "# Fridge", and the shared text's total and title, which may follow a sender's name. */
const FURNITURE = new RegExp(`[:：]$|^#+ |^Total: |${SHARED_TITLE}$`);
const RULED = /^[-–—*_=]*$/;

/** A message of one line lists its things between commas. One comma may be part of a name. */
function splitAtCommas(line: string): string[] {
  const parts = line.split(/, |[、，،] ?/);
  return parts.length > 2 && !BULLET.test(line) ? parts : [line];
}

/** The lines of a pasted text that name something. */
export function listLinesOf(pasted: string): ListLine[] {
  const filled = pasted
    .replace(DIRECTION_MARKS, "")
    .replace(ZERO_WIDTH_SPACE, "")
    .split(LINE_BREAK)
    .map((line) => line.replace(/\s+/g, " ").trim())
    .filter(Boolean);
  const lines = (filled.length === 1 ? filled.flatMap(splitAtCommas) : filled)
    .map((line) => {
      const text = line.replace(BULLET, "").trim().replace(TICK_BOX, "").trim();
      return { text, bulleted: text !== line };
    })
    .filter(({ text, bulleted }) => !RULED.test(text) && (bulleted || !FURNITURE.test(text)));
  const mostlyBulleted = lines.filter(({ bulleted }) => bulleted).length * 2 > lines.length;
  const titled = filled.some((line) => line.endsWith(SHARED_TITLE));
  return lines.map(({ text, bulleted }, at) => ({
    text,
    shared: (titled && bulleted) || text.includes(" · "),
    maybeHeading: mostlyBulleted && !bulleted && lines[at + 1]?.bulleted === true,
  }));
}
