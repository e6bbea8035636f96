import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { actions } from "@/store";

/** Puts the receipt away: as the answer to its question, or by closing one that asks none. */
export function AllBought({ asks, inWords }: { asks: boolean; inWords?: boolean }) {
  const press = { testID: "receipt-dismiss", onPress: actions.dismissReceipt };
  if (!asks)
    return <IconButton icon="close" label="Dismiss receipt" color="secondary" {...press} />;
  return inWords ? (
    <Button kind="link" label="All bought" {...press} />
  ) : (
    <IconButton icon="checkmark-done" label="All bought" {...press} />
  );
}
