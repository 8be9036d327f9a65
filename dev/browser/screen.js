function subscribeToBackButton(onBack) {
  const handleKeyDown = ({ key }) => key === "Escape" && onBack();
  window.addEventListener("keydown", handleKeyDown);
  return () => window.removeEventListener("keydown", handleKeyDown);
}

/** A browser tab has no orientation lock or system bars. The Escape key stands in for a remote's Back button. */
export function createBrowserScreen() {
  return { KeepAwake: () => null, FullScreenLandscape: () => null, subscribeToBackButton };
}
