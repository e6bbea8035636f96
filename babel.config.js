const expo = (options) => ["babel-preset-expo", { worklets: false, reanimated: false, ...options }];

/** These only pass on other files' exports, of which Home needs a few. */
const isWebIndex = (file = "") =>
  /react-native-(web.dist|(gesture-handler|screens).lib.module).index\.js$/.test(file);

module.exports = (api) => {
  const web = api.caller((caller) => caller?.platform === "web");
  const library = api.caller((caller) => caller?.isNodeModule === true);
  // Only what says "use memo". Elsewhere it would remember reads of ledgers that change in place.
  const compiler = ["babel-plugin-react-compiler", { compilationMode: "annotation" }];
  // A browser has no UI thread to copy a worklet to.
  const worklets = web ? [] : ["react-native-worklets/plugin"];
  return {
    presets: [expo()],
    plugins: library ? worklets : [compiler, ...worklets],
    overrides: [{ test: isWebIndex, presets: [expo({ lazyImports: () => true })] }],
  };
};
