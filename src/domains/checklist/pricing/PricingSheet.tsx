import { useEffect, useRef } from "react";
import { Button } from "@/components/controls/Button";
import { Chip } from "@/components/controls/Chip";
import { IconButton } from "@/components/controls/IconButton";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { Pill } from "@/components/Pill";
import { describeLastPaid } from "@/rules/purchases/lastPaid";
import type { LineKey } from "@/rules/purchases/lines";
import { formatPrice } from "@/rules/text/money";
import { counted } from "@/rules/text/wording";
import { useCurrency, useToday } from "@/store";
import { type Focusable, PriceEntry } from "../../shared/forms/PriceEntry";
import { SheetScreen } from "../../shared/sheets/SheetScreen";
import { Vanished } from "../../shared/sheets/Vanished";
import { PricingStep } from "./PricingStep";
import { usePricingWalk } from "./usePricingWalk";

export function PricingSheet({ keys }: { keys: readonly LineKey[] }) {
  const today = useToday();
  const currency = useCurrency();
  const input = useRef<Focusable>(null);
  const walk = usePricingWalk(keys);
  // In a browser, a sheet beneath this one holds on to the focus until this one has been shown.
  useEffect(() => {
    const frame = requestAnimationFrame(() => input.current?.focus());
    return () => cancelAnimationFrame(frame);
  }, []);
  if (!walk) return <Vanished />;

  const { form, field, step, at, count, waiting, rest } = walk;
  const place = `${at + 1} of ${count}`;
  const known = rest.filter(({ last }) => last).length;
  /** In a browser a button takes the focus, and the keyboard would go with it. */
  function keepTyping(act: () => Promise<boolean>) {
    input.current?.focus();
    return act();
  }

  return (
    <SheetScreen
      title="Prices"
      badge={<Pill label={place} />}
      unsaved={form.formState.isDirty}
      footer={
        <>
          <IconButton
            icon="arrow-back"
            label="Previous line"
            disabled={at === 0}
            onPress={() => void keepTyping(walk.back)}
          />
          <Button
            kind="quiet"
            label="Skip"
            testID="price-skip"
            onPress={() => void keepTyping(walk.skip)}
          />
          <Button
            grow
            label={walk.isLast ? "Done" : "Next"}
            testID="sheet-save"
            onPress={() => void keepTyping(walk.next)}
          />
        </>
      }
    >
      <PricingStep step={step} place={place} />
      <PriceEntry
        autoFocus
        ref={input}
        form={form}
        first={field}
        standing={step.line.unitPrice}
        onNext={walk.next}
      />
      {/* Both keep their places from line to line, so that neither slides under a finger. */}
      <Row wrap justify="space-between">
        <Chip
          label={step.last ? `Last ${formatPrice(step.last.unitPrice, currency)}` : "No last price"}
          testID="use-last-price"
          disabled={!step.last}
          onPress={() => keepTyping(walk.takeLastPrice)}
        />
        <Button
          kind="link"
          label="Use last prices"
          accessibilityHint={`Fills in ${counted(known, "line")}`}
          testID="use-last-prices"
          disabled={known === 0}
          onPress={() => keepTyping(walk.takeLastPrices)}
        />
      </Row>
      <Label type="meta" color="secondary">
        {step.last ? describeLastPaid(step.last, currency, today) : "No earlier price is recorded."}
        {waiting > 0 &&
          `\n${counted(waiting, "more entry waits", "more entries wait")} in History.`}
      </Label>
    </SheetScreen>
  );
}
