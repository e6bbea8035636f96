import { Refusal } from "@/rules/work";
import { reportCrash } from "@/services/crashReports";
import { actions, engine } from "@/store";

/** Runs something that can fail outside the store, and tells the shopper if it does. */
export async function attempt<T>(failure: string, task: () => Promise<T>): Promise<T | undefined> {
  // An earlier error would read as the outcome of this try.
  if (engine.store.getState().notice?.isError) actions.notify(undefined);
  try {
    return await task();
  } catch (error) {
    if (!(error instanceof Refusal)) reportCrash(error, "task");
    actions.notify({ message: error instanceof Refusal ? error.message : failure, isError: true });
    return undefined;
  }
}
