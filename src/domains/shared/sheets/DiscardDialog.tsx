import { Dialog } from "@/components/overlays/Dialog";

export const DiscardDialog = ({
  onDiscard,
  onKeep,
}: {
  onDiscard: () => void;
  onKeep: () => void;
}) => (
  <Dialog
    danger
    title="Discard changes?"
    message="What you entered has not been saved."
    cancelLabel="Keep editing"
    confirm={{ label: "Discard", onPress: onDiscard }}
    onCancel={onKeep}
  />
);
