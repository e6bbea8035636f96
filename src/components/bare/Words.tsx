import type { ComponentType } from "react";
import { Text } from "react-native";
import type { WordsProps } from "./props";

export const Words: ComponentType<WordsProps> = Text;
