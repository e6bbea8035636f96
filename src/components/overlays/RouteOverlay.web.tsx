// The router's web modal has no dialog role, focus trap or Escape. The overlay has all three.
export { Overlay as RouteOverlay } from "./Overlay";
