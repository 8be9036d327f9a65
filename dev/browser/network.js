export function createBrowserNetwork() {
  return {
    subscribe(listener) {
      const notifyListener = () => listener(navigator.onLine);
      const controller = new AbortController();
      window.addEventListener("online", notifyListener, { signal: controller.signal });
      window.addEventListener("offline", notifyListener, { signal: controller.signal });
      notifyListener();
      return () => controller.abort();
    },

    // A hidden tab keeps its connections, so its return needs no reconnection.
    subscribeToForeground: () => () => {},
  };
}
