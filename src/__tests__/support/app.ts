import "./phone";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getDocumentAsync } from "expo-document-picker";
import * as Location from "expo-location";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { AccessibilityInfo, AppState, Dimensions } from "react-native";
import { cachedFile } from "@/services/__tests__/diskFileSystem";
import { createRepository } from "@/services/storage/repository";
import { engine } from "@/store";
import { fileActions } from "@/store/files";
import { TODAY } from "../../../e2e/support/backups";

export * from "../../../e2e/support/backups";

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
const HOME_AREA = { x: 0, y: 0, width: 390, height: 560 };

let appStateListeners;

beforeEach(async () => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date(`${TODAY}T10:00`) });
  Dimensions.set({ window: PHONE, screen: PHONE });
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
  appStateListeners = new Set();
  AppState.addEventListener.mockImplementation((type, listener) => {
    if (type === "change") appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  answerLocation("denied");
  await AsyncStorage.clear();
});

/** Lets time pass, with the saves, renders and animations that fall within it. */
export const wait = (milliseconds = 50) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** The store and the flick guard outlive a render, so whatever they have begun must finish. */
const windDown = () => wait(1000);

afterEach(windDown);

async function store(data) {
  const { snapshot } = await fileActions.readBackup(Buffer.from(JSON.stringify(data)));
  const unlocked = (work) => work();
  await createRepository(AsyncStorage, unlocked, () => snapshot).save(snapshot);
}

/** Starts the app on a phone that holds this backup's data, or none. */
export async function launch(data) {
  if (data) await store(data);
  // A real start begins with nothing in memory.
  engine.store.setState(engine.store.getInitialState(), true);
  renderRouter("./app");
  await wait();
  await layOutHome();
}

/** Closes the app and starts it again from what it has saved. */
export async function relaunch() {
  await windDown();
  screen.unmount();
  await launch();
}

async function layOutHome() {
  const sections = screen.getByTestId("home-sections");
  for (const view of [sections, sections.parent.parent]) {
    fireEvent(view, "layout", { nativeEvent: { layout: HOME_AREA } });
  }
  await wait();
}

/** Takes a test id or an element. */
export async function press(target) {
  const element = typeof target === "string" ? screen.getByTestId(target) : target;
  await act(async () => void fireEvent.press(element));
  await wait();
}

export async function type(field, text) {
  fireEvent.changeText(screen.getByTestId(`field-${field}`), text);
  await wait();
}

export async function openTab(name) {
  await press(`tab-${name}`);
  if (name === "home") await layOutHome();
}

export async function runAction(name) {
  await press("action-menu");
  await press(`action-${name}`);
}

export async function setAppState(state) {
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await wait();
}

export function answerLocation(status, { lat, lng } = {}) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status });
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: lat, longitude: lng } });
}

/** The file that the document picker hands back next. */
export function offerFile(name, content) {
  getDocumentAsync.mockResolvedValueOnce({ assets: [cachedFile(name, content)] });
}

const wordsIn = (node) => (typeof node === "string" ? [node] : node.children.flatMap(wordsIn));

/** The lines of text in each element with this test id, with icons left out. */
export const shown = (testID) =>
  screen.queryAllByTestId(testID).map((element) =>
    element
      .findAll((node) => node.type === "Text" && !node.props["aria-hidden"])
      .map((text) => wordsIn(text).join("").trim())
      .filter(Boolean)
  );
