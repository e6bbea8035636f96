import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { loadAsync } from "expo-font";
import { create } from "zustand";

/** True once the fonts have loaded, or have failed to and left the system's in their place. */
export const useFontsSettled = create(() => false);

const settle = () => useFontsSettled.setState(true);
loadAsync({ Inter_400Regular, Inter_600SemiBold, ...Ionicons.font }).then(settle, settle);
