// Writes sw.js into the exported web build that it is given, so that the build opens offline.
import { join } from "node:path";
import { generateSW } from "workbox-build";

const [folder] = process.argv.slice(2);

const { count, size, warnings } = await generateSW({
  globDirectory: folder,
  globPatterns: ["**/*"],
  // The default would leave out the fonts, whose paths hold "node_modules". Sentry needs a signal.
  globIgnores: ["metadata.json", "**/sentryClient-*.js"],
  maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
  // These carry a hash in their names, so the copy that the page has just loaded will do.
  dontCacheBustURLsMatching: /[-.][0-9a-f]{32}[.@]/,
  navigateFallback: "/index.html",
  // The first visit is taken over at once. A later version waits until the app has been closed.
  clientsClaim: true,
  skipWaiting: false,
  swDest: join(folder, "sw.js"),
  inlineWorkboxRuntime: true,
  sourcemap: false,
});

if (warnings.length > 0) throw new Error(warnings.join("\n"));
console.log(`Service worker: ${count} files, ${(size / 1e6).toFixed(1)} MB`);
