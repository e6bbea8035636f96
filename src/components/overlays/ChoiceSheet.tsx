import { Choices } from "../controls/Choices";
import { Overlay } from "./Overlay";
import { Sheet } from "./Sheet";

interface Props<T> {
  title: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
  onClose: () => void;
}

/** A few choices, of which one tap picks one and closes the sheet. */
export function ChoiceSheet<T>({ title, options, value, onChange, onClose }: Props<T>) {
  function choose(chosen: T) {
    onChange(chosen);
    onClose();
  }
  return (
    <Overlay label={title} onClose={onClose}>
      <Sheet title={title} onClose={onClose}>
        <Choices hideLabel label={title} options={options} value={value} onChange={choose} />
      </Sheet>
    </Overlay>
  );
}
