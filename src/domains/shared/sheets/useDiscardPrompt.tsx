import { useNavigation } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { DiscardDialog } from "./DiscardDialog";

/** Asks before any way of leaving a changed form. Render `prompt`, and `allowExit` once saved. */
export function useDiscardPrompt(changed: boolean) {
  const navigation = useNavigation();
  const allowed = useRef(false);
  const [resume, setResume] = useState<() => void>();

  useEffect(() => {
    if (!changed) return undefined;
    return navigation.addListener("beforeRemove", (event) => {
      if (allowed.current) return;
      event.preventDefault();
      setResume(() => () => {
        allowed.current = true;
        navigation.dispatch(event.data.action);
      });
    });
  }, [changed, navigation]);

  function allowExit() {
    allowed.current = true;
  }

  const prompt = resume && <DiscardDialog onDiscard={resume} onKeep={() => setResume(undefined)} />;
  return { prompt, allowExit };
}
