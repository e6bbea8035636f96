import { Later } from "@/components/Later";
import { useShopper } from "@/store";
import { CheckSection } from "./CheckSection";
import { holdsBoth, type Placement, sectionHeight, type SectionName, shareRows } from "./layout";
import { LowSection } from "./LowSection";
import { useLowList } from "./useLowList";

interface Props extends Pick<Placement, "width" | "metrics" | "onExpand"> {
  height: number;
  expanded: SectionName | undefined;
}

/** Shares a height between the low list and the check. A landing row never waits for the list. */
export function Sections({ width, height, metrics, expanded, onExpand }: Props) {
  const low = useLowList();
  const checkCount = useShopper((state) => state.household.checks.size);

  const roomForBoth = holdsBoth(height, metrics);
  const likelier = low.ids.length === 0 && checkCount > 0 ? "check" : "low";
  const only = expanded ?? (roomForBoth ? undefined : likelier);
  const rows = shareRows(height, metrics, { low: low.ids.length, check: checkCount }, only);

  const place = (name: SectionName): Placement => ({
    rows: rows[name],
    width,
    metrics,
    expanded: only === name,
    roomForBoth,
    onExpand,
  });

  return (
    <>
      <Later>
        <LowSection list={low} {...place("low")} />
      </Later>
      <CheckSection {...place("check")} height={height - sectionHeight(rows.low, metrics)} />
    </>
  );
}
