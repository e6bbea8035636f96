import { useState } from "react";
import { Chip } from "@/components/controls/Chip";
import { Choices } from "@/components/controls/Choices";
import { Label } from "@/components/Label";
import { describeDistance, dotted } from "@/rules/text/wording";
import { PickerSheet } from "./PickerSheet";
import type { ShopChoice } from "./useShopChoice";

const SHOWN_AS_CHIPS = 4;

const distanceOf = ({ meters }: { meters: number }) =>
  Number.isFinite(meters) ? describeDistance(meters) : undefined;

interface Props {
  choice: ShopChoice;
  label?: string;
  /** An entry's shop that is not among the household's, which it may keep. */
  former?: { value: string; label: string };
}

/** The nearest few shops are one tap away, and the rest are behind a search. */
export function ShopPicker({ choice: { ranked, shopId, pick }, label = "Shop", former }: Props) {
  const [searching, setSearching] = useState(false);
  if (ranked.length === 0 && !former) {
    return (
      <Label type="meta" color="secondary">
        Add shops on the Shops tab to record where you buy.
      </Label>
    );
  }
  const chips = ranked
    .filter(({ shop }, at) => at < SHOWN_AS_CHIPS || shop.id === shopId)
    .map((entry) => ({ value: entry.shop.id, label: dotted(entry.shop.name, distanceOf(entry)) }));
  return (
    <>
      <Choices<string | undefined>
        label={label}
        testID="field-shopId"
        options={[...(former ? [former] : []), ...chips, { value: undefined, label: "No shop" }]}
        value={shopId}
        onChange={pick}
      >
        {ranked.length > SHOWN_AS_CHIPS && (
          <Chip label="More" icon="chevron-down" onPress={() => setSearching(true)} />
        )}
      </Choices>
      {searching && (
        <PickerSheet
          title="Shop"
          options={ranked.map(({ shop, meters }) => ({ id: shop.id, name: shop.name, meters }))}
          metaOf={distanceOf}
          onPick={pick}
          onClose={() => setSearching(false)}
        />
      )}
    </>
  );
}
