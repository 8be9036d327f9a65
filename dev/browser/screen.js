/** A browser tab has no orientation lock or system bars. */
export function createBrowserScreen() {
  return { KeepAwake: () => null, FullScreenLandscape: () => null };
}
