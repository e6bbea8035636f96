/** Stored data exists but cannot be read. It must be neither taken as empty nor overwritten. */
export class UnreadableError extends Error {
  override name = "UnreadableError";
}

/** A save failed and storage would not say whether it took effect. Only loading again can tell. */
export class UncertainError extends UnreadableError {
  override name = "UncertainError";

  constructor() {
    super("Storage stopped answering during a save.");
  }
}

/** Another copy of the app has saved since this one loaded. */
export class OutdatedError extends Error {
  override name = "OutdatedError";
}

/** The stored data was wiped from outside, as when a browser clears a site's data. */
export class ErasedError extends OutdatedError {
  override name = "ErasedError";
}
