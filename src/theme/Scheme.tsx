import { createContext, type ReactNode, useContext } from "react";
import { useColorScheme } from "react-native";

const SchemeContext = createContext<"light" | "dark">("light");

export const useScheme = () => useContext(SchemeContext);

/** Follows the system's light or dark setting once, so that every label need not listen for it. */
export function SystemScheme({ children }: { children: ReactNode }) {
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}
