import type { Stack } from "expo-router";
import type { ComponentProps } from "react";

export type StackLayout = ComponentProps<typeof Stack>["layout"];

/** A phone keeps the stack's own native screens. */
export const stackLayout: StackLayout = undefined;
