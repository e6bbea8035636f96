import { Component } from "react";
import type { SceneProps } from "./Scene";

interface State {
  fault?: { error: unknown };
}

/** A scene that cannot be drawn stops the app only once the shopper asks for it. */
export class HeldFault extends Component<SceneProps, State> {
  override state: State = {};

  static getDerivedStateFromError = (error: unknown): State => ({ fault: { error } });

  override render() {
    const { fault } = this.state;
    if (fault && this.props.shown) throw fault.error;
    return fault ? null : this.props.children;
  }
}
