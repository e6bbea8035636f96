import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Chip } from "@/components/controls/Chip";
import { Choices } from "@/components/controls/Choices";
import { Pill } from "@/components/Pill";
import type { StockLine } from "@/rules/stock/overview";
import { actions, useOpenCheck } from "@/store";
import { useTextScale } from "@/theme";
import { submit } from "../shared/forms/formValues";
import { goTo } from "../shared/navigation";
import { SheetScreen } from "../shared/sheets/SheetScreen";
import { PurchaseFields, typedDetails, usePurchaseForm } from "../shared/forms/PurchaseFields";
import { UrgencyPill } from "../shared/UrgencyPill";
import { useLeave } from "../shared/sheets/useLeave";
import { useShopChoice } from "../shared/pickers/useShopChoice";
import { CountFields } from "./CountFields";
import { RateTip } from "./RateTip";
import { StockChart } from "./StockChart";
import { StockFacts } from "./StockFacts";
import { useCountForm } from "./useCountForm";
import { useIncludedQuestion } from "./useIncludedQuestion";
import { Working } from "./Working";

const TASKS = [
  { value: "count", label: "Count" },
  { value: "replenish", label: "Replenish" },
] as const;

/** Below this height the count comes before the explanation, so that it needs no scrolling. */
const ROOM_TO_EXPLAIN_FIRST = 700;

export function StockSheet({ line }: { line: StockLine }) {
  const { item } = line;
  const { leaveOnceSaved } = useLeave();
  const [task, setTask] = useState<"count" | "replenish">("count");
  const counting = task === "count";
  const explainFirst = useWindowDimensions().height / useTextScale() >= ROOM_TO_EXPLAIN_FIRST;
  const check = useOpenCheck(item.id);
  const count = useCountForm(line, leaveOnceSaved);

  const purchaseForm = usePurchaseForm(check);
  const shop = useShopChoice(check?.shopId, !counting);
  const { saveAsking, question } = useIncludedQuestion(item);
  const replenish = () =>
    submit(purchaseForm, (values) => {
      const details = typedDetails(values);
      return (
        details &&
        saveAsking((included) =>
          leaveOnceSaved(actions.replenish(item.id, { ...details, shopId: shop.shopId }, included))
        )
      );
    });

  const explanation = counting && (
    <View style={{ gap: 12 }}>
      <StockChart line={line} />
      <Working line={line} />
      <RateTip item={item} />
    </View>
  );

  return (
    <SheetScreen
      title={item.name}
      unsaved={purchaseForm.formState.isDirty || count.edited}
      badge={item.active ? <UrgencyPill outlook={line} /> : <Pill label="Inactive" />}
      footer={
        <Button
          grow
          label={counting ? "Save" : "Add to stock"}
          testID="sheet-save"
          onPress={counting ? count.save : replenish}
        />
      }
    >
      {explainFirst && explanation}
      <Choices hideLabel label="What to do" options={TASKS} value={task} onChange={setTask}>
        {check ? (
          <Chip label={`On check: ${check.quantity}`} onPress={() => goTo.checkEditor(item.id)} />
        ) : (
          <Chip
            label="Add to check"
            onPress={() => leaveOnceSaved(actions.addToCheck([item.id]))}
          />
        )}
      </Choices>
      {counting ? (
        <CountFields form={count.form}>
          <Chip label="That's right" onPress={count.agree} />
        </CountFields>
      ) : (
        <PurchaseFields item={item} form={purchaseForm} shop={shop} />
      )}
      {!explainFirst && explanation}
      {counting && <StockFacts itemId={item.id} />}
      {count.question}
      {question}
    </SheetScreen>
  );
}
