const { setTimeout: realSetTimeout } = globalThis;

/**
 * Until restoreTimeouts(), a timeout of exactly `interceptedDelayMs` never fires, and its callback is added to the
 * returned array. Not a jest.spyOn, because waitFor treats a mocked setTimeout as fake timers and stops waiting.
 */
export function interceptTimeouts(interceptedDelayMs) {
  const callbacks = [];
  globalThis.setTimeout = (callback, delayMs, ...args) => {
    if (delayMs !== interceptedDelayMs) return realSetTimeout(callback, delayMs, ...args);
    callbacks.push(callback);
    return realSetTimeout(() => {});
  };
  return callbacks;
}

export function restoreTimeouts() {
  globalThis.setTimeout = realSetTimeout;
}
