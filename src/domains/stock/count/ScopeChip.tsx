import { useState } from "react";
import { Chip } from "@/components/controls/Chip";
import { ChoiceSheet } from "@/components/overlays/ChoiceSheet";
import { dotted } from "@/rules/text/wording";
import { engine } from "@/store";
import { partsOfCupboard, type WalkScope, wholeCupboard } from "./walkScopes";

interface Props {
  scope: WalkScope;
  onChange: (scope: WalkScope) => void;
}

export function ScopeChip({ scope, onChange }: Props) {
  const [offered, setOffered] = useState<WalkScope[]>();
  function offer() {
    const state = engine.store.getState();
    setOffered([wholeCupboard(state), ...partsOfCupboard(state)]);
  }
  return (
    <>
      <Chip
        label={scope.name}
        aria-label={`What to count: ${scope.name}`}
        icon="chevron-down"
        testID="count-scope"
        onPress={offer}
      />
      {offered && (
        <ChoiceSheet
          title="What to count"
          options={offered.map(({ key, name, itemIds }) => ({
            value: key,
            label: dotted(name, String(itemIds.length)),
          }))}
          value={scope.key}
          onChange={(key) => onChange(offered.find((each) => each.key === key) ?? scope)}
          onClose={() => setOffered(undefined)}
        />
      )}
    </>
  );
}
