import { useEffect, useId } from "react";
import { Modal } from "react-native";
import type { OverlayProps } from "./Overlay";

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

  return (
    <Modal transparent id={id} aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
