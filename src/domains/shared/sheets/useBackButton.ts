import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";

/** While `taken` and this route is in front, Android's Back calls `onPress` and closes nothing. */
export function useBackButton(taken: boolean, onPress: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (!taken || Platform.OS === "web") return undefined;
      const listener = BackHandler.addEventListener("hardwareBackPress", () => {
        onPress();
        return true;
      });
      return () => listener.remove();
    }, [taken, onPress])
  );
}
