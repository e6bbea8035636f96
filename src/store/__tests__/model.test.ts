import fc from "fast-check";
import { resetTimeZone } from "@/rules/__tests__/timeZone";
import { room as browserRoom } from "@/services/storage/room.web";
import { Life } from "./support/model/life";
import { MOVES, steps } from "./support/model/moves";

// To hunt for faults, set SEED to any number and LIVES to a few hundred.
const LIVES = Number(process.env.LIVES ?? 8);
const STEPS = 250;

async function live(script, room, saw) {
  const life = await new Life().begin(room, saw);
  for (const [at, step] of script.entries()) {
    await life.take(step).catch((cause) => {
      const latest = script.slice(0, at + 1).slice(-8);
      const story = latest.map((it) => JSON.stringify(it)).join("\n");
      throw new Error(`At step ${at}, the last of:\n${story}`, { cause });
    });
  }
}

afterAll(resetTimeZone);

it(
  "agrees with the oracle through clock jumps, restarts and failed writes, on a phone and in a browser",
  async () => {
    const seen = new Set();
    const all = fc.sample(steps, LIVES * STEPS);
    for (let at = 0; at < LIVES; at += 1) {
      const script = all.slice(at * STEPS, (at + 1) * STEPS);
      await live(script, at % 2 ? browserRoom : undefined, (what) => seen.add(what));
    }
    const wanted = [...Object.keys(MOVES), "stop", "failure", "folding", "cameBack", "looksWrong"];
    expect(wanted.filter((what) => !seen.has(what))).toEqual([]);
  },
  LIVES * 5000
);
