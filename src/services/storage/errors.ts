/** Stored data exists but cannot be read. It must be neither taken as empty nor overwritten. */
export class UnreadableError extends Error {
  override name = "UnreadableError";
}

/** Another copy of the app has saved since this one loaded. */
export class OutdatedError extends Error {
  override name = "OutdatedError";
}
