import type { Streets } from "./streets";

export const streets: Streets = { missing: "Streets show only in the phone app." };
