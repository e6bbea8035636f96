import { Button } from "@/components/controls/Button";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import type { ReceiptDay } from "@/rules/checks/receipt";
import { longDay } from "@/rules/text/wording";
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
