import { type ReactNode, useLayoutEffect, useState } from "react";
import { Curtain } from "./Curtain";
import { HeldFault } from "./HeldFault";
import { createStage, StageContext } from "@/components/layout/stage";

export interface SceneProps {
  shown: boolean;
  children: ReactNode;
}

/** Fills its parent. While it is not shown it keeps its state, and nothing can see or reach it. */
export function Scene({ shown, children }: SceneProps) {
  const [stage] = useState(() => createStage(shown));
  useLayoutEffect(() => stage.setState(shown), [stage, shown]);
  return (
    <StageContext value={stage}>
      <Curtain shown={shown}>
        <HeldFault shown={shown}>{children}</HeldFault>
      </Curtain>
    </StageContext>
  );
}
