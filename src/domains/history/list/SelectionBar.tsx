import { Button } from "@/components/controls/Button";
import { FootBar } from "@/components/layout/FootBar";

interface Props {
  count: number;
  onCancel: () => void;
  onDelete: () => void;
}

export function SelectionBar({ count, onCancel, onDelete }: Props) {
  return (
    <FootBar>
      <Button kind="quiet" label="Cancel" onPress={onCancel} />
      <Button
        grow
        kind="danger"
        label={count === 0 ? "Delete" : `Delete ${count}`}
        testID="history-delete-selected"
        disabled={count === 0}
        onPress={onDelete}
      />
    </FootBar>
  );
}
