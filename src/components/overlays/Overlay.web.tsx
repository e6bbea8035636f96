import { type CSSProperties, useEffect, useEffectEvent, useRef, useState } from "react";
import { createPortal } from "react-dom";
import { useShown } from "../layout/stage";
import { addLayer } from "./layers";
import type { OverlayProps } from "./Overlay";

/** Not a Modal, which renders three times before it shows. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  const shown = useShown();
  const element = useRef<HTMLDivElement>(null);
  // Read before a field inside can take the focus.
  const [opener] = useState(() => document.activeElement);
  const close = useEffectEvent(onClose);
  useEffect(
    () => (element.current ? addLayer(element.current, opener, () => close()) : undefined),
    [shown, opener]
  );

  // It stays out of the document with its scene.
  if (!shown) return children;
  return createPortal(
    <div ref={element} role="dialog" aria-modal aria-label={label} tabIndex={-1} style={LAYER}>
      {children}
    </div>,
    document.body
  );
}

const LAYER: CSSProperties = {
  position: "fixed",
  inset: 0,
  display: "flex",
  flexDirection: "column",
  outline: "none",
  contain: "strict",
};
