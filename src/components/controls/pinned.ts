import { createContext, useContext } from "react";

const PINNED_SCALE = 1.3;

/** True in a bar that stays on screen, where large text would leave no room for the content. */
export const Pinned = createContext(false);

/** How far a control's text may grow where it stands. */
export const useMaxScale = (): number | undefined =>
  useContext(Pinned) ? PINNED_SCALE : undefined;
