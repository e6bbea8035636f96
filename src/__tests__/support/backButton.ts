import { act } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { wait } from "./app";

const listeners = new Set();

beforeEach(() => {
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

/** Android's back button, which asks the newest listener first. */
export async function pressBack() {
  act(() => void [...listeners].reverse().some((listener) => listener()));
  await wait();
}
