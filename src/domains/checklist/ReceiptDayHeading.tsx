import { Button } from "@/components/Button";
import { Label } from "@/components/Label";
import { Row } from "@/components/Row";
import type { ReceiptDay } from "@/rules/receipt";
import { longDay } from "@/rules/wording";
import { actions, useToday } from "@/store";
import { SIZE } from "@/theme";
import { LateOffer } from "./LateOffer";

export function ReceiptDayHeading({ day: { date, lines } }: { day: ReceiptDay }) {
  const name = longDay(date, useToday());
  return (
    <>
      <Row wrap justify="space-between" style={{ minHeight: SIZE.touch }}>
        <Label type="label" color="secondary" role="heading" aria-level={2}>
          {name}
        </Label>
        {lines.length > 1 && (
          <Button
            kind="link"
            label="None bought yet"
            aria-label={`None bought yet on ${name}`}
            onPress={() => actions.markNotBought(lines.map((line) => line.purchase.id))}
          />
        )}
      </Row>
      <LateOffer lines={lines} />
    </>
  );
}
