import { FullWindowOverlay } from "react-native-screens";
import type { OverlayProps } from "./Overlay";
import { RouteOverlay } from "./RouteOverlay";

/** Not a Modal: UIKit can hang when one is dismissed together with the sheet that holds it. */
export function Overlay(props: OverlayProps) {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <RouteOverlay {...props} />
    </FullWindowOverlay>
  );
}
