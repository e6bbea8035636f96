import { createContext, useContext, useEffect, useEffectEvent } from "react";
import { createStore, useStore } from "zustand";

export const createStage = (shown: boolean) => createStore(() => shown);

/** Whether the nearest `Scene` is shown. A store, so that a change renders only those who ask. */
export const StageContext = createContext(createStage(true));

export const useShown = (): boolean => useStore(useContext(StageContext));

/** Tells of each coming and going of the scene, and renders nothing by itself. */
export function useSceneChange(onChange: (shown: boolean) => void): void {
  const stage = useContext(StageContext);
  const tell = useEffectEvent(onChange);
  useEffect(() => stage.subscribe((shown) => tell(shown)), [stage]);
}

/** Makes a hidden scene measurable until the running task's renders are over. */
export const LayOutContext = createContext<() => void>(() => undefined);
