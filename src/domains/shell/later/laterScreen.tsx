import { type ComponentProps, type ComponentType, memo } from "react";
import { useStore } from "zustand";
import { laterCode, type Screens } from "./code";
import { NotLoaded } from "./NotLoaded";

type ScreenName = Exclude<keyof Screens, "warmLibraries">;

/** A screen that Home does not wait for. Not `lazy`, whose Suspense holds it back by 300 ms. */
export function laterScreen<Name extends ScreenName>(name: Name) {
  type Props = ComponentProps<Screens[Name]> & object;
  return memo(function LaterScreen(props: Props) {
    const screens = useStore(laterCode, (code) => code.screens);
    const Screen = screens?.[name] as ComponentType<Props> | undefined;
    return Screen ? <Screen {...props} /> : <NotLoaded />;
  });
}
