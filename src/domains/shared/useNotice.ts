import { useContext } from "react";
import { StoreContext } from "@/store";
import { useStoreSoon } from "@/store/useStoreSoon";

/** The store's notice. A flick's follows its row by one frame, as Undo may be tapped at once. */
export const useNotice = () =>
  useStoreSoon(useContext(StoreContext), (state) => state.notice, { urgent: true });
