import { useLocalSearchParams } from "expo-router";
import { Vanished } from "../shared/sheets/Vanished";
import { isParameter } from "./parameters";
import { SettingForm } from "./SettingForm";

export function SettingFormScreen() {
  const { name } = useLocalSearchParams<{ name: string }>();
  return isParameter(name) ? <SettingForm key={name} name={name} /> : <Vanished />;
}
