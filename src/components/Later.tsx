import { type ReactNode, useDeferredValue } from "react";

/** Holds a change to its children back until whatever changed along with it has been painted. */
export const Later = ({ children }: { children: ReactNode }) => useDeferredValue(children);
