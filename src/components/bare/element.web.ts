// React Native Web's View, Text and Pressable each bring a dozen hooks and a paint layer of their
// own. Most of a screen needs neither, so it is made of the browser's elements, styled the same way.
import type { ButtonHTMLAttributes } from "react";
import type { StyleProp, TextStyle, ViewStyle } from "react-native";
import { unstable_createElement as createElement } from "react-native-web";
import type { BareProps } from "./props";

/** For what a React Native style cannot say. */
export const addCss = (css: string) =>
  document.head.append(Object.assign(document.createElement("style"), { textContent: css }));

// A phone's defaults. They are in `:where`, so that any style outranks them.
addCss(`
:where(.bare-box, .bare-words) {
  box-sizing: border-box; margin: 0; padding: 0; border: 0 solid; background: none; list-style: none;
}
:where(.bare-box) {
  display: flex; flex-direction: column; flex-shrink: 0; min-width: 0; min-height: 0;
  align-items: stretch; align-content: flex-start;
}
:where(.bare-words) {
  display: inline; font: initial; text-align: start; white-space: pre-wrap; overflow-wrap: break-word;
}`);

const BOX = { $$css: true, bare: "bare-box" };
const CLASS_OF = { div: BOX, button: BOX, span: { $$css: true, bare: "bare-words" } };

/** Of the props, only those that mean something in a browser are passed on. */
export function bareElement(
  tag: keyof typeof CLASS_OF,
  props: BareProps,
  style: StyleProp<ViewStyle | TextStyle>,
  attributes?: ButtonHTMLAttributes<HTMLElement>
) {
  const { role, testID, children } = props;
  const passed: Record<string, unknown> = { role, testID, children, ...attributes };
  for (const name in props) {
    if (name.startsWith("aria-")) passed[name] = props[name as keyof BareProps];
  }
  passed.style = [CLASS_OF[tag], style];
  return createElement(tag, passed);
}
