import { LevelsSheet } from "./LevelsSheet";
import { ThingsSheet } from "./ThingsSheet";
import { useAddItems } from "./useAddItems";

export function StarterScreen() {
  const { add, guessedIds } = useAddItems();
  return guessedIds ? <LevelsSheet itemIds={guessedIds} /> : <ThingsSheet onAdd={add} />;
}
