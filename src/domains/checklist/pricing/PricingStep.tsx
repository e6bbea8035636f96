import { Captioned } from "@/components/layout/Captioned";
import { Row } from "@/components/layout/Row";
import { LiveLabel } from "@/components/LiveLabel";
import { unitOf } from "@/rules/history/units";
import { isBooked } from "@/rules/purchases/lines";
import { describeAmount, dotted, shortDay } from "@/rules/text/wording";
import { useShop, useToday } from "@/store";
import type { LineToPrice } from "@/store/lines";
import { useStacked } from "@/theme";
import { Thumb } from "../../shared/Thumb";

/** The line whose price is being asked for. */
export function PricingStep({ step: { line, item }, place }: { step: LineToPrice; place: string }) {
  const today = useToday();
  const stacked = useStacked();
  const shop = useShop(line.shopId);
  const booked = isBooked(line);
  const amount = describeAmount(line.quantity, booked ? unitOf(line, item) : item.unitLabel);
  const where = booked ? dotted(line.shopName, shortDay(line.date, today)) : shop?.name;
  return (
    <Row testID="price-line">
      {!stacked && <Thumb {...item} />}
      <Captioned caption={dotted(amount, where)}>
        <LiveLabel type="title" aria-label={`${item.name}, ${amount}, ${place}`}>
          {item.name}
        </LiveLabel>
      </Captioned>
    </Row>
  );
}
