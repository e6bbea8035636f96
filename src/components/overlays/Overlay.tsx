import type { ReactNode } from "react";
import { Modal } from "react-native";

export interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A layer over everything that keeps focus inside it, and closes on Back or Escape. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
