import { imageOwners } from "@/rules/backup/images";
import { toSnapshot } from "@/rules/model/household";
import type { Household } from "@/rules/model";

export const imagesInUse = (household: Household): string[] =>
  imageOwners(toSnapshot(household, { events: [], purchases: [], confirmedChecks: [] })).map(
    ({ uri }) => uri
  );
