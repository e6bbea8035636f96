import NetInfo from "@react-native-community/netinfo";

// Left on, the library polls a Google address (or the page's own server) to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports now and on each change. An unknown state counts as online. */
export const watchOnline = (listener: (online: boolean) => void): (() => void) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
