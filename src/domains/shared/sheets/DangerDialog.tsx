import { useEffect } from "react";
import { Dialog, type DialogProps } from "@/components/overlays/Dialog";
import { haptics } from "@/services/haptics";

/** Asks before something is destroyed. */
export function DangerDialog(props: Omit<DialogProps, "danger">) {
  useEffect(() => haptics.warning(), []);
  return <Dialog danger {...props} />;
}
