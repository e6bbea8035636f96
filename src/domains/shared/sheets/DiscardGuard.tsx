import { useNavigation } from "expo-router";
import { useEffect, useState } from "react";
import { DiscardDialog } from "./DiscardDialog";
import { NOTHING_TO_LOSE } from "./useLeave";

/** Asks before its sheet goes, by whatever way: Close, Back, Escape, a tap outside or a link. */
export function DiscardGuard() {
  const navigation = useNavigation();
  const [exit, setExit] = useState<{ resume: () => void }>();

  useEffect(
    () =>
      navigation.addListener("beforeRemove", (event) => {
        const { action } = event.data;
        if (action.payload === NOTHING_TO_LOSE) return;
        event.preventDefault();
        // The router notes on the action that this sheet has been asked.
        setExit({ resume: () => navigation.dispatch(action) });
      }),
    [navigation]
  );

  if (!exit) return null;
  return (
    <DiscardDialog
      onDiscard={() => {
        setExit(undefined);
        exit.resume();
      }}
      onKeep={() => setExit(undefined)}
    />
  );
}
