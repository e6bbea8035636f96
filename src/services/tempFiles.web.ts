export function discardTempFile(uri: string): void {
  URL.revokeObjectURL(uri);
}
