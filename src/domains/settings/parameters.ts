import type { IconName } from "@/components/Icon";
import { SETTING_RANGES } from "@/rules/model/limits";
import type { Settings } from "@/rules/model";
import { counted } from "@/rules/text/wording";

export type ParameterName = keyof typeof SETTING_RANGES | "currency";

interface Parameter {
  label: string;
  icon: IconName;
  purpose: string;
  /** What may be entered. */
  range: string;
  show: (settings: Settings) => string;
}

const between = ({ min, max }: { min: number; max: number }) => `${min} to ${max}`;

export const PARAMETERS: Record<ParameterName, Parameter> = {
  termDays: {
    label: "Term",
    icon: "calendar-outline",
    purpose: "An item is low with this many days left, or fewer",
    range: `${between(SETTING_RANGES.termDays)} days`,
    show: ({ termDays }) => counted(termDays, "day"),
  },
  currency: {
    label: "Currency",
    icon: "cash-outline",
    purpose: "Relabels prices, and never converts them",
    range: "1 to 4 characters",
    show: ({ currency }) => currency,
  },
  nearbyMeters: {
    label: "Nearby",
    icon: "navigate-outline",
    purpose: "The nearest shop within this distance is filled in",
    range: `${between(SETTING_RANGES.nearbyMeters)} metres`,
    show: ({ nearbyMeters }) => `${nearbyMeters} m`,
  },
  zoom: {
    label: "Zoom",
    icon: "map-outline",
    purpose: "How close the map comes to a shop",
    range: between(SETTING_RANGES.zoom),
    show: ({ zoom }) => String(zoom),
  },
};

export const isParameter = (name: string): name is ParameterName =>
  Object.keys(PARAMETERS).includes(name);
