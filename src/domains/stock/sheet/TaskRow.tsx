import { StyleSheet } from "react-native";
import { Button } from "@/components/controls/Button";
import { Choices } from "@/components/controls/Choices";
import type { PurchaseCheck } from "@/rules/model";
import { goTo } from "../../shared/navigation";
import type { StockTask } from "./sheetEntries";

const TASKS = [
  { value: "count", label: "Count" },
  { value: "replenish", label: "Replenish" },
] as const;

interface Props {
  task: StockTask;
  check: PurchaseCheck | undefined;
  onChange: (task: StockTask) => void;
  onAddToCheck: () => unknown;
}

export function TaskRow({ task, check, onChange, onAddToCheck }: Props) {
  return (
    <Choices hideLabel label="What to do" options={TASKS} value={task} onChange={onChange}>
      <Button
        kind="link"
        label={check ? `On check: ${check.quantity}` : "Add to check"}
        style={styles.apart}
        onPress={check ? () => goTo.checkEditor(check.itemId) : onAddToCheck}
      />
    </Choices>
  );
}

const styles = StyleSheet.create({ apart: { marginLeft: "auto", paddingHorizontal: 0 } });
