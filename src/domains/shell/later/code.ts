import { createStore } from "zustand";
import * as screens from "./screens";

export type Screens = typeof screens;

export interface LaterCode {
  screens?: Screens;
  failed?: boolean;
}

/** A phone has all of its code in one bundle. */
export const laterCode = createStore<LaterCode>(() => ({ screens }));

export const loadLaterCode = async (): Promise<Screens | undefined> => screens;
