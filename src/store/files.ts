import { engine } from ".";
import { importActions } from "./actions/imports";

/** Apart from `actions`, so that Home does not load the parsers and their schemas. */
export const fileActions = importActions(engine);
