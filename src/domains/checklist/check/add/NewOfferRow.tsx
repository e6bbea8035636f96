import { FIELD, problemWith } from "@/rules/model/fields";
import { detailsFromName } from "@/rules/starter/guess";
import { describeLifetime } from "@/rules/text/wording";
import { useShopper } from "@/store";
import { OptionRow } from "../../../shared/lists/OptionRow";
import type { NewOffer } from "./offers";

interface Props {
  offer: NewOffer;
  /** The name has just been added in the other way. */
  spent: boolean;
  onPress: () => void;
}

export function NewOfferRow({ offer: { name, track }, spent, onPress }: Props) {
  const people = useShopper((state) => state.household.settings.people);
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
        meta={`${describeLifetime(detailsFromName(name, people))}, until you change it in Items`}
        icon="repeat"
        {...row}
      />
    )
  );
}
