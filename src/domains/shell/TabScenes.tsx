import type { Tabs } from "expo-router/js-tabs";
import { type ComponentProps, useMemo, useState } from "react";
import { useQuietSteps } from "../shared/backstage/useQuietSteps";
import { useShopper } from "@/store";
import { KeptScene } from "./KeptScene";
import { laterScreen } from "./later/laterScreen";
import { useWarm } from "./later/useWarm";

export type TabLayout = Parameters<NonNullable<ComponentProps<typeof Tabs>["layout"]>>[0];

const SHEETS = "sheets";
/** What is drawn ahead of need, the likeliest first. */
const AHEAD = ["index", "items", "system", "shops", SHEETS, "stock", "history"];
/** From here on they show history, and would be drawn twice if they did not wait for it. */
const FIRST_WITH_HISTORY = AHEAD.indexOf(SHEETS);

const Rehearsal = laterScreen("Rehearsal");
const REHEARSAL = (
  <KeptScene shown={false}>
    <Rehearsal />
  </KeptScene>
);

interface Props extends Pick<TabLayout, "descriptors"> {
  routes: TabLayout["state"]["routes"];
  current: string | undefined;
}

/** Every tab stays mounted once it has been drawn, until all data is replaced. */
export function TabScenes({ current, routes, descriptors }: Props) {
  const tabs = useMemo(
    () => routes.map(({ key, name }) => ({ name, screen: descriptors[key]?.render() })),
    [routes, descriptors]
  );
  const data = useShopper(({ ledgers }) => ledgers);
  const loaded = useShopper(({ ledgers }) => ledgers.purchases.complete && ledgers.events.complete);
  const reach = loaded ? AHEAD.length : FIRST_WITH_HISTORY;
  const ahead = AHEAD.slice(0, useQuietSteps(useWarm() ? reach : 0, data));

  const [seen, setSeen] = useState({ data, names: [current] });
  const visited = seen.data === data ? seen.names : [];
  if (!visited.includes(current)) setSeen({ data, names: [...visited, current] });

  return (
    <>
      {tabs
        .filter(({ name }) => visited.includes(name) || ahead.includes(name))
        .map(({ name, screen }) => (
          <KeptScene key={name} shown={name === current}>
            {screen}
          </KeptScene>
        ))}
      {ahead.includes(SHEETS) && REHEARSAL}
    </>
  );
}
