import type { Day } from "../model";
import { shiftDay } from "../text/days";
import type { ImportKind } from "./layouts";
import { BYTE_ORDER_MARK } from "./write";

const SAMPLES: Record<ImportKind, (today: Day) => string[]> = {
  items: () => [
    "name,category,mode,value,unit,quantity,usesPerUnit",
    "Rice,Pantry,daysPerUnit,30,bag,1,",
    "Milk,Fridge,daysPerUnit,3.5,bottle,2,",
    "Shampoo,Bathroom,usesPerDay,2,bottle,0.5,60",
  ],
  shops: () => [
    "name,lat,lng,note",
    "Corner Market,51.5007,-0.1246,Open late",
    "Farm stall,,,Saturdays",
  ],
  history: (today) => [
    "date,item,quantity,unitPrice,total,shop",
    `${shiftDay(today, -1)},Milk,2,1.25,,Corner Market`,
    `${shiftDay(today, -1)},Toilet roll,24,,10.50,Corner Market`,
    `${shiftDay(today, -8)},Rice,1,,,`,
  ],
};

/** A file to open in a spreadsheet and fill in. */
export const sampleFile = (kind: ImportKind, today: Day): string =>
  `${BYTE_ORDER_MARK}${SAMPLES[kind](today).join("\r\n")}\r\n`;
