import { backup, item, purchase } from "./backups";

const every = (name, gap, times, last) =>
  Array.from({ length: times }, (_, n) => purchase(name, last + n * gap));

/** Three items needed, four not bought lately, and one untracked that is bought regularly. */
export const householdWithHabits = () =>
  backup({
    items: [
      item("Anchovies", { since: 90, unitLabel: "tin" }),
      item("Bagels", { since: 70, have: 4 }),
      item("Capers", { since: 120, unitLabel: "jar" }),
      item("Dishwasher salt for hard water", { since: 150 }),
      item("Eggs", { since: 7, consumptionValue: 7, unitLabel: "box" }),
      item("Limes", { since: 4, active: false }),
      item("Milk", { since: 3, consumptionValue: 3, unitLabel: "bottle" }),
      item("Rice", { since: 4 }),
    ],
    purchases: [
      ...every("Anchovies", 10, 4, 90),
      ...every("Bagels", 10, 6, 70),
      ...every("Capers", 10, 1, 120),
      ...every("Eggs", 7, 8, 7),
      ...every("Limes", 12, 3, 4),
      ...every("Milk", 3, 20, 3),
      ...every("Rice", 14, 5, 4),
    ],
  });
