import type { FormKeeper } from "./keptForm";

/** A page is also hidden as it reloads, and a reload is meant to start afresh. */
export const keptForm: FormKeeper = { keep() {}, forget() {}, take: async () => undefined };
