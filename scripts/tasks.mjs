// What the package's commands do. Each installs what is missing first.
import { ensureChromium, ensureHeadlessShell } from "./chromium.mjs";
import { installPackages } from "./install.mjs";
import { run } from "./run.mjs";

const [task, ...args] = process.argv.slice(2);

async function buildWeb() {
  await run("expo", ["export", "--platform", "web", "--output-dir", "dist"]);
  await run("node", ["scripts/compile-hints.mjs", "dist"]);
  await run("node", ["scripts/service-worker.mjs", "dist"]);
}
const bundle = (name, entries) =>
  run("esbuild", [
    ...entries,
    "--bundle",
    "--platform=node",
    "--external:@playwright/test",
    `--outdir=.build/${name}`,
    "--log-level=warning",
  ]);
const withChromium = async () => ({ CHROMIUM_PATH: await ensureChromium() });

const TASKS = {
  start: () => run("expo", ["start", "--dev-client", "--web", ...args], { BROWSER: "none" }),

  "build:web": buildWeb,

  "build:native": () =>
    run("expo", ["export", "-p", "android", "-p", "ios", "--output-dir", ".build/native", ...args]),

  async bench() {
    const needsBrowser =
      args.includes("screen") || !args.some((arg) => /^(store|simulation|replay)$/.test(arg));
    await bundle("bench", ["bench/index.ts", "bench/store/launch.ts"]);
    if (needsBrowser) await buildWeb();
    await run("node", [".build/bench/index.js", ...args], needsBrowser ? await withChromium() : {});
  },

  async screenshots() {
    await bundle("screenshots", ["e2e/screenshots.ts"]);
    await buildWeb();
    await run("node", [".build/screenshots/screenshots.js"], await withChromium());
  },

  async test() {
    async function firstLane() {
      await buildWeb();
      await run("jest", ["--selectProjects", "logic"]);
      return { ...(await withChromium()), HEADLESS_SHELL_PATH: await ensureHeadlessShell() };
    }
    async function secondLane() {
      await run("prettier", ["--check", "."]);
      await run("tsc");
      await run("eslint", [".", "--max-warnings", "0"]);
      await run("knip");
      await run("jest", ["--ignoreProjects", "logic"]);
    }
    // From a cold start the lanes take about as long as each other, and each fills one core.
    const [browsers] = await Promise.all([firstLane(), secondLane()]);
    await run("playwright", ["test"], browsers);
  },
};

await installPackages();
await TASKS[task]();
