import { StyleSheet, type TextStyle } from "react-native";
import { bareElement } from "./element.web";
import type { WordsProps } from "./props";

function cutTo(lines: number | undefined) {
  if (!lines) return undefined;
  return lines === 1 ? styles.oneLine : [styles.someLines, { WebkitLineClamp: lines } as TextStyle];
}

export const Words = (props: WordsProps) =>
  bareElement("span", props, [cutTo(props.numberOfLines), props.style]);

const CUT = { maxWidth: "100%", textOverflow: "ellipsis" };

const styles = StyleSheet.create({
  oneLine: { ...CUT, overflow: "hidden", whiteSpace: "nowrap" },
  someLines: { ...CUT, overflow: "clip", display: "-webkit-box", WebkitBoxOrient: "vertical" },
} as Record<"oneLine" | "someLines", object>);
