import { memo } from "react";
import { FigureStrip } from "@/components/layout/FigureStrip";
import { Pill } from "@/components/Pill";
import { describeCycle } from "@/rules/stock/cycle";
import { HORIZON_DAYS } from "@/rules/stock/estimate";
import type { StockLine } from "@/rules/stock/overview";
import {
  describeAmount,
  describeDaysLeft,
  dotted,
  oneDecimal,
  shortDay,
} from "@/rules/text/wording";
import { useShopper, useTermDays, useToday } from "@/store";
import { figuresOf } from "@/store/figures";
import { ListCard } from "../../shared/lists/ListCard";
import { urgencyTone } from "../../shared/UrgencyPill";

interface Props extends StockLine {
  onOpen: (line: StockLine) => void;
}

export const StockRow = memo(function StockRow({ onOpen, ...line }: Props) {
  const { item, stock, estimate, daysLeft } = line;
  const today = useToday();
  const tone = urgencyTone(line, useTermDays());
  const { cycle, suggestion } = useShopper((state) => figuresOf(state, item.id));
  const base = `${describeAmount(stock.baseQuantity, item.unitLabel)} on ${shortDay(stock.baseDate, today)}`;
  const days = daysLeft > HORIZON_DAYS ? `${HORIZON_DAYS}+` : String(Math.floor(daysLeft));
  const tip = suggestion && (item.active ? "Rate tip" : "Track it?");
  return (
    <ListCard
      testID="stock-row"
      aria-label={dotted(
        item.name,
        `estimated ${oneDecimal(estimate)}`,
        describeDaysLeft(line),
        base,
        cycle && `bought every ${describeCycle(cycle)}`,
        tip
      )}
      subject={item}
      meta={base}
      badge={tip && <Pill tone="accent" label={tip} />}
      onPress={() => onOpen(line)}
    >
      <FigureStrip
        figures={[
          { label: "Estimated", value: oneDecimal(estimate) },
          {
            label: "Days left",
            value: estimate > 0 && daysLeft < 1 ? "Under 1" : days,
            color: item.active ? tone : "secondary",
          },
          { label: "Purchase cycle", value: describeCycle(cycle) },
        ]}
      />
    </ListCard>
  );
});
