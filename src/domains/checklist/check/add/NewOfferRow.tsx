import { detailsFromName } from "@/rules/checks/oneOffs";
import { FIELD, problemWith } from "@/rules/model/fields";
import { describeLifetime } from "@/rules/text/wording";
import { OptionRow } from "../../../shared/lists/OptionRow";
import type { NewOffer } from "./offers";

interface Props {
  offer: NewOffer;
  /** The name has just been added in the other way. */
  spent: boolean;
  onPress: () => void;
}

export function NewOfferRow({ offer: { name, track }, spent, onPress }: Props) {
  const problem = problemWith(FIELD.name, name);
  const row = { disabled: spent || problem !== undefined, onPress };
  if (!track) {
    return (
      <OptionRow
        testID="create-item"
        name={problem ? "Add something new" : `Add “${name}”`}
        meta={problem ? `The name ${problem}` : "Just this once"}
        icon="add-circle-outline"
        {...row}
      />
    );
  }
  return (
    problem === undefined && (
      <OptionRow
        testID="track-item"
        name="Add it and track it"
        meta={`${describeLifetime(detailsFromName(name))}, until you change it in Items`}
        icon="repeat"
        {...row}
      />
    )
  );
}
