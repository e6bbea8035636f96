import type { ErrorEvent, StackFrame } from "@sentry/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";

const CODES = ["render", "storage", "task"] as const;
export type CrashCode = (typeof CODES)[number];

/** An error's name can be set to anything, so only these are repeated. */
const ERROR_TYPES = [
  "QuotaExceededError",
  "RangeError",
  "ReferenceError",
  "Refusal",
  "SyntaxError",
  "TypeError",
];

/** A place in the Android, iOS or web bundle, as it ends a line of a stack. */
const BUNDLE_POSITION =
  /(index\.android\.bundle|main\.jsbundle|(?:entry|screens|__common)-[0-9a-f]{32}\.js):(\d+):(\d+)\)?$/;

function framesOf({ stack = "", name, message }: Error): StackFrame[] {
  // A stack opens with the message, whose lines may imitate frames, so reading starts after it.
  const heading = `${message || name}\n`;
  const start = stack.lastIndexOf(heading);
  if (start < 0) return [];
  return stack
    .slice(start + heading.length)
    .split("\n")
    .flatMap((line) => {
      const [, file, row, column] = BUNDLE_POSITION.exec(line) ?? [];
      return file ? { filename: `app:///${file}`, lineno: Number(row), colno: Number(column) } : [];
    })
    .reverse();
}

/**
 * All that a crash report holds. It is built from nothing rather than scrubbed, so whatever the SDK
 * gathers, now or in a later version, stays on the device.
 */
export function crashEvent(gathered: ErrorEvent, thrown: unknown): ErrorEvent {
  const error = thrown instanceof Error ? thrown : undefined;
  const frames = error ? framesOf(error) : [];
  return {
    type: undefined,
    event_id: gathered.event_id,
    timestamp: gathered.timestamp,
    platform: "javascript",
    release: Constants.expoConfig?.version,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: {
      values: [
        {
          type: ERROR_TYPES.find((type) => type === error?.name) ?? "Error",
          value: CODES.find((code) => code === gathered.tags?.code) ?? "uncaught",
          stacktrace: frames.length > 0 ? { frames } : undefined,
        },
      ],
    },
  };
}
