const WORKLETS = "react-native-worklets/plugin";

module.exports = (api) => {
  const web = api.caller((caller) => caller?.platform === "web");
  const library = api.caller((caller) => caller?.isNodeModule === true);
  // Only what says "use memo". Elsewhere it would remember reads of ledgers that change in place.
  const compiler = ["babel-plugin-react-compiler", { compilationMode: "annotation" }];
  // Off the web it gets no options: it adds to them with each file, which would spoil Jest's cache.
  const worklets = web ? [WORKLETS, { omitNativeOnlyData: true }] : WORKLETS;
  // A browser has no UI thread to copy a worklet to. There the plugin only tells the app's own
  // hooks what they depend on, so libraries do without it.
  const forLibraries = web ? [] : [worklets];
  return {
    presets: [["babel-preset-expo", { worklets: false, reanimated: false }]],
    plugins: library ? forLibraries : [compiler, worklets],
  };
};
