import { bareElement } from "./element.web";
import type { BoxProps } from "./props";

export const Box = (props: BoxProps) => bareElement("div", props, props.style);
