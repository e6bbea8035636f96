// React Native has this and its Jest preset does not. Like the real one, it does not go by timers.
const { setImmediate: realImmediate } = jest.requireActual("node:timers");
globalThis.requestIdleCallback = (callback) => realImmediate(callback);
