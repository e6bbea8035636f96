import { useEffect, useId, useRef } from "react";
import { Modal } from "react-native";
import type { OverlayProps } from "./Overlay";

const KEY_EVENTS = ["keydown", "keyup"] as const;
/** Safari ends the composition first, so only this key code tells. */
const TAKEN_BY_INPUT_METHOD = 229;

export function Overlay({ label, onClose, children }: OverlayProps) {
  const id = useId();
  // A covered modal loses its dialog role but stays exposed, so it is hidden until this one closes.
  useEffect(() => {
    const covered = [...document.querySelectorAll("[aria-modal]:not([aria-hidden])")].filter(
      (layer) => layer.id !== id
    );
    for (const layer of covered) layer.ariaHidden = "true";
    return () => covered.forEach((layer) => (layer.ariaHidden = null));
  }, [id]);

  // The modal closes when Escape is let go. By then an input method has dropped what it was composing.
  const composing = useRef(false);
  useEffect(() => {
    function noteKey({ type, isComposing, keyCode }: KeyboardEvent) {
      if (type === "keydown") composing.current = false;
      if (isComposing || keyCode === TAKEN_BY_INPUT_METHOD) composing.current = true;
    }
    for (const type of KEY_EVENTS) document.addEventListener(type, noteKey, true);
    return () => KEY_EVENTS.forEach((type) => document.removeEventListener(type, noteKey, true));
  }, []);

  function onEscape() {
    if (!composing.current) onClose();
  }

  return (
    <Modal transparent id={id} aria-label={label} onRequestClose={onEscape}>
      {children}
    </Modal>
  );
}
