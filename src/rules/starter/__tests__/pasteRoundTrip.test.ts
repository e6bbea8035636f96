import fc from "fast-check";
import { aCheck, aHousehold, anItem, aShop, aStock, run } from "../../__tests__/support";
import { checkListText } from "../../checks/listText";
import { listLines } from "../../checks/listing";
import { showMoneyAsIn } from "../../text/money";
import { guessedDetails } from "../guess";
import { asListedLine } from "../paste/outcomes";
import { listReader } from "../paste/read";

const NAMES = {
  "en-US": ["Milk", "Baker’s yeast", "Washing-up liquid"],
  "de-DE": ["Müsli", "Weiße Bohnen"],
  "de-CH": ["Rüebli", "Käse"],
  "fr-FR": ["Œufs", "Huile d'olive"],
  "pt-BR": ["Feijão", "Pão de queijo"],
  "tr-TR": ["Süt", "Ispanak"],
  "ru-RU": ["Молоко", "Гречка"],
  "id-ID": ["Beras", "Minyak goreng"],
  "ja-JP-u-nu-fullwide": ["牛乳", "トイレットペーパー"],
  "hi-IN-u-nu-deva": ["दूध", "चना दाल"],
  "bn-BD": ["চাল", "ডাল"],
  "ar-EG": ["حليب", "زيت زيتون"],
  "fa-IR": ["برنج", "نان"],
  "he-IL": ["חלב", "שמן זית"],
};
const AWKWARD_NAMES = [
  "7 Up",
  "Tea (green)",
  "Soap: lemon",
  "A · B",
  "- dash",
  "Total",
  "1. first",
  "lower case",
];
const BULLETS = ["", "- ", "• ", "* [ ] ", "[x] ", "☐ ", "✓ ", "3. "];
const FORMS = ["# @", "#x @", "# × @", "@ #", "@ x#", "@: #", "@ - #", "@ (#)"];

const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const linesOf = (fields) =>
  fc.uniqueArray(fc.record(fields), { minLength: 1, selector: (line) => line.name });

afterAll(() => showMoneyAsIn("en"));

describe.each(Object.entries(NAMES))("in %s", (locale, names) => {
  const numbers = new Intl.NumberFormat(locale);
  const mark = /,/.test(numbers.format(0.5)) ? "," : ".";

  it("a written list gives back its names and quantities", () => {
    const lists = linesOf({
      name: fc.constantFrom(...names),
      quantity: fc.oneof(
        fc.integer({ min: 1, max: 5000 }),
        fc.nat(400).map((n) => n / 8)
      ),
      bullet: fc.constantFrom(...BULLETS),
      form: fc.constantFrom(...FORMS),
    });
    const read = listReader(new Map(), mark);
    fc.assert(
      fc.property(lists, fc.constantFrom("\n", "\r\n", "\n\n"), (list, lineEnd) => {
        const lines = list.map(
          ({ name, quantity, bullet, form }) =>
            bullet + form.replace("#", numbers.format(quantity)).replace("@", name)
        );
        const gist = ({ name, quantity }) => [name, quantity];
        expect(read(lines.join(lineEnd)).things.map(gist)).toEqual(list.map(gist));
      })
    );
  });

  it("the app's shared text pastes back whole, here or on a phone without the items", () => {
    showMoneyAsIn(locale);
    const shops = ["Big Store", "Aldi (High St)", names[1]].map((name) =>
      aShop({ id: name, name })
    );
    const lists = linesOf({
      name: fc.constantFrom(...names, ...AWKWARD_NAMES),
      unitLabel: fc.constantFrom("", "bottle", "loaf", "kg", "6-pack", "كيس"),
      category: maybe(fc.constantFrom("Fridge", names[0])),
      quantity: fc.integer({ min: 1, max: 999 }),
      unitPrice: maybe(fc.nat(1e9).map((cents) => cents / 100)),
      note: maybe(fc.constantFrom("small, red, ripe", "the big one (2 l)", "2 each", names[0])),
      shopId: maybe(fc.constantFrom(...shops.map(({ id }) => id))),
      planned: maybe(fc.constant(true)),
    });
    const settings = fc.record({
      currency: fc.constantFrom("$", "€", "kr.", "Rp", "د.إ"),
      checkOrder: fc.constantFrom(undefined, "shop", "category"),
    });
    const contents = ({ checks, items }) =>
      new Map(
        [...checks.values()].map(({ itemId, quantity, unitPrice, note, shopId }) => {
          const { name, unitLabel } = items.get(itemId);
          const unit = unitLabel || guessedDetails(name)?.unitLabel;
          return [name, { unit, quantity, unitPrice, note, shopId }];
        })
      );

    fc.assert(
      fc.property(lists, settings, fc.boolean(), (list, settings, hasItems) => {
        const items = list.map(({ name, unitLabel, category }) =>
          anItem({ id: name, name, unitLabel, category })
        );
        const stocks = list.map(({ name }) => aStock({ itemId: name }));
        const checks = list.map(({ name, unitLabel, category, ...line }, at) =>
          aCheck({ ...line, id: name, itemId: name, sequence: at + 1 })
        );
        const sender = aHousehold({ items, stocks, shops, settings, checks });
        const receiver = aHousehold({
          items: hasItems ? items : [],
          stocks: hasItems ? stocks : [],
          shops,
        });

        const { things } = listReader(receiver.items, ".")(checkListText(sender));
        const entries = things.map((thing) => asListedLine(thing, receiver).entry);
        const { household } = run(receiver, (draft) => listLines(draft, entries));
        expect(contents(household)).toEqual(contents(sender));
        expect([...household.checks.values()].every(({ planned }) => planned)).toBe(true);
      }),
      { numRuns: 40 }
    );
  });
});
