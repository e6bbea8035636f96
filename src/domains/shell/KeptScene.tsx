import { memo } from "react";
import { Scene, type SceneProps } from "../shared/backstage/Scene";
import { PausableStore } from "@/store/PausableStore";

/** A scene that hears nothing from the store while it is hidden, so it costs a flick nothing. */
export const KeptScene = memo(function KeptScene({ shown, children }: SceneProps) {
  return (
    <PausableStore paused={!shown}>
      <Scene shown={shown}>{children}</Scene>
    </PausableStore>
  );
});
