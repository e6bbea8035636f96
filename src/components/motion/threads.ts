// A phone runs gestures on its UI thread, which shares these values with React's.
export { makeMutable, useSharedValue } from "react-native-reanimated";
export { scheduleOnRN, scheduleOnUI } from "react-native-worklets";
