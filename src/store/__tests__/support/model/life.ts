import { setTimeZone } from "@/rules/__tests__/timeZone";
import { dayAfter } from "../households";
import { todayIn, troubleIn } from "../oracle/calendar";
import { daysFrom } from "../oracle/steps";
import { newWorld } from "../oracle/world";
import { aPhone, ROOT } from "../phone";
import { afterFolding, afterMove, onDay, subjectsIn } from "./expectation";
import { MOVES, SHOPS } from "./moves";
import { appView, baseDateOf, itemNamed, oracleView } from "./views";

const HOUR = 3_600_000;

/** The stock's own openings, which only folding makes here. */
const openingsOn = ({ state }) =>
  state.ledgers.events.entries
    .filter(({ kind, inBase }) => kind === "opening" && !inBase)
    .map((opening) => JSON.stringify(opening));

/** The app and the oracle, side by side. `saw` is told of each kind of thing that happens. */
export class Life {
  zone = "UTC";
  trueTime = Date.parse("2027-03-10T20:00:00Z");
  daysWrong = 0;
  clock = { now: new Date(this.trueTime) };

  async begin(room, saw) {
    setTimeZone(this.zone);
    this.saw = saw;
    this.phone = await aPhone({ clock: this.clock, room }).open();
    for (const name of SHOPS) await this.phone.actions.saveShop(undefined, { name });
    this.expected = { world: newWorld("2027-03-10") };
    return this;
  }

  async take(step) {
    const move = MOVES[step.move];
    const opened = this.openEditor(step.name);
    this.moveClock(step);
    const given = { ...step, ...this.lookAround(step), opened };
    if (!move.when || move.when(given)) {
      if (move.prepare) given.prepared = await move.prepare(await this.phone.idle(), given);
      if (step.justLaunched) await this.phone.idle().then(() => this.launch());
      await this.act(move, given);
    }
    await this.phone.idle();
    this.compare();
  }

  /** An editor that is opened before the clock moves on. */
  openEditor(name) {
    const line = this.expected.world.lines[name];
    return line && { ...line, check: this.phone.check(itemNamed(this.phone, name).id) };
  }

  /** Does not wait for the rollover's save, so a fault in the next move strikes that too. */
  moveClock({ hours = 0, daysWrong = this.daysWrong, zone = this.zone }) {
    if (!hours && daysWrong === this.daysWrong && zone === this.zone) return;
    if (zone !== this.zone) setTimeZone(zone);
    Object.assign(this, { zone, daysWrong, trueTime: this.trueTime + hours * HOUR });
    this.clock.now = new Date(this.trueTime + daysWrong * 24 * HOUR);
    const { household, engine } = this.phone;
    engine.keepUpIfNewDay();
    const clockDay = this.clock.now.toLocaleDateString("sv", { timeZone: zone });
    this.expected = onDay(this.expected, clockDay, {
      movedOn: this.phone.household !== household,
      keepsUndo: this.phone.state.undo !== undefined,
    });
    this.saw(troubleIn(this.expected.world));
  }

  lookAround({ name, quantity, cents, shop, daysAgo, consumptionValue }) {
    const { phone, expected } = this;
    const today = todayIn(expected.world);
    const shopId = [...phone.household.shops.values()].find((it) => it.name === shop)?.id;
    return {
      ...subjectsIn(expected.world, name),
      screen: phone,
      id: itemNamed(phone, name)?.id,
      baseDate: baseDateOf(phone, name),
      details: { quantity, unitPrice: cents && cents / 100, shopId },
      today,
      date: dayAfter(today, -daysAgo),
      rate: 1 / consumptionValue,
    };
  }

  /** Returns as soon as Home shows, with the ledgers still loading. */
  async launch() {
    const overwritten = this.phone.device.writes.filter((write) => write.overwrites);
    expect(overwritten.filter(({ key }) => key !== ROOT)).toEqual([]);
    this.phone = this.phone.nextLaunch();
    await this.phone.engine.open();
    this.expected = { world: this.expected.world };
  }

  /** A move takes effect wholly if the root was written, and otherwise not at all. */
  async act(move, given) {
    const { phone } = this;
    const { device, faults, state } = phone;
    const [root, reported] = [device.values.get(ROOT), faults.length];
    const openings = openingsOn(given.screen);
    if (given.fault?.kind === "full") device.fillUp();
    else if (given.fault) device.faultAt(given.fault.at, given.fault.kind);

    const acting = move.app(phone.actions, given);
    await Promise.race([acting.then(phone.idle), device.stopped]);
    Object.assign(device, { capacity: Infinity, fault: undefined });
    const written = device.values.get(ROOT) !== root;
    const saved = device.dead ? written : await acting;
    if (saved) {
      const newUndo = ![undefined, state.undo].includes(phone.state.undo);
      this.expected = afterMove(this.expected, given, { newUndo });
      if (newUndo || phone.household !== state.household) this.saw(given.move);
    } else expect([given.fault, written]).toEqual([expect.anything(), false]);

    if (device.dead) {
      this.saw("stop");
      await this.launch();
    } else if (faults.length > reported) {
      this.saw("failure");
      expect([given.fault, phone.state.notice.isError]).toEqual([expect.anything(), true]);
      this.expected = { world: this.expected.world };
      phone.engine.keepUp();
    }
    await this.phone.idle();
    if (move.folds) this.followFolding(openings, move);
  }

  followFolding(openingsBefore, move) {
    for (const opening of openingsOn(this.phone).filter((it) => !openingsBefore.includes(it))) {
      const { itemId, date } = JSON.parse(opening);
      const { name } = this.phone.household.items.get(itemId);
      expect(daysFrom(date, this.expected.world.latestDay)).toBeGreaterThanOrEqual(180);
      this.expected = afterFolding(this.expected, name, date, move.undo === "untouched");
      this.saw("folding");
    }
  }

  compare() {
    const { phone, expected } = this;
    const shown = { ...appView(phone), undo: phone.state.undo !== undefined };
    const wanted = { ...oracleView(expected.world, phone), undo: expected.undo !== undefined };
    // Far quicker than the matcher, which is only needed to show a difference.
    if (JSON.stringify(shown) !== JSON.stringify(wanted)) expect(shown).toEqual(wanted);
  }
}
