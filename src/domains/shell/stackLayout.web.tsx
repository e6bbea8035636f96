import { Fragment } from "react";
import type { StackLayout } from "./stackLayout";

/** A sheet draws its own overlay here, so the stack's views would only be rendered for nothing. */
export const stackLayout: StackLayout = ({ state, descriptors }) => (
  <>
    {state.routes.map(({ key }) => (
      <Fragment key={key}>{descriptors[key]?.render()}</Fragment>
    ))}
  </>
);
