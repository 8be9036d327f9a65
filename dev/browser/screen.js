// A Modal closes on keyup, so a prompt that opened on keydown would close again at once.
function subscribeToBackButton(onBack) {
  const handleKeyUp = ({ key }) => key === "Escape" && onBack();
  window.addEventListener("keyup", handleKeyUp);
  return () => window.removeEventListener("keyup", handleKeyUp);
}

/** A browser tab has no orientation lock or system bars. The Escape key stands in for a remote's Back button. */
export function createBrowserScreen() {
  return { KeepAwake: () => null, FullScreenLandscape: () => null, subscribeToBackButton };
}
