import { Dialog } from "@/components/overlays/Dialog";

export function DiscardDialog(props: { onDiscard: () => unknown; onKeep: () => void }) {
  return (
    <Dialog
      danger
      title="Discard changes?"
      message="What you entered has not been saved."
      cancelLabel="Keep editing"
      confirm={{ label: "Discard", onPress: props.onDiscard }}
      onCancel={props.onKeep}
    />
  );
}
