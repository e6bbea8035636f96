module.exports = (api) => ({
  presets: [["babel-preset-expo", { worklets: false, reanimated: false }]],
  plugins: [
    [
      "react-native-worklets/plugin",
      // A browser has no UI thread, so it needs no second copy of each worklet as text.
      { omitNativeOnlyData: api.caller((caller) => caller?.platform === "web") },
    ],
  ],
});
