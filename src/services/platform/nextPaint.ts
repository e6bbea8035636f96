// A phone paints on a thread of its own.
export { nextTask as nextPaint } from "./nextTask";
