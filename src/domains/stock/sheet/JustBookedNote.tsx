import { useCallback } from "react";
import { Button } from "@/components/controls/Button";
import { Callout } from "@/components/layout/Callout";
import type { Item } from "@/rules/model";
import type { Draft } from "@/rules/model/draft";
import { justBooked } from "@/rules/stock/stock";
import { usePreview, useToday } from "@/store";
import { goTo } from "../../shared/navigation";
import { describeBooked } from "../entry/questions";

export function JustBookedNote({ item }: { item: Item }) {
  const today = useToday();
  const booked = usePreview(useCallback((draft: Draft) => justBooked(draft, item.id), [item.id]));
  if (!booked) return null;
  return (
    <Callout
      tone="soon"
      icon="receipt-outline"
      testID="just-booked"
      text={describeBooked(booked, item, today)}
    >
      <Button
        kind="link"
        label="Correct that purchase"
        onPress={() => goTo.historyEntry(booked.id)}
      />
    </Callout>
  );
}
