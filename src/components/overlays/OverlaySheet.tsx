import { Overlay } from "./Overlay";
import { Sheet, type SheetProps } from "./Sheet";

/** A sheet that a screen opens over itself, with no route of its own. */
export const OverlaySheet = (props: SheetProps) => (
  <Overlay label={props.title} onClose={props.onClose}>
    <Sheet {...props} />
  </Overlay>
);
