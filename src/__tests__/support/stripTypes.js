const { transformSync } = require("esbuild");

/** A Jest transformer for code that needs nothing from Babel. Its tests take half the time. */
exports.process = (source, sourcefile) =>
  transformSync(source, {
    sourcefile,
    loader: "ts",
    format: "cjs",
    sourcemap: true,
    supported: { "dynamic-import": false },
  });
