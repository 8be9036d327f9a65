import { EventEmitter } from "node:events";

/** Reports what the operating system would. It does not affect real connections. */
export function createFakeNetwork() {
  const emitter = new EventEmitter();
  let isConnected = true;

  function addListener(eventName, listener) {
    emitter.on(eventName, listener);
    return () => emitter.off(eventName, listener);
  }

  return {
    subscribe(listener) {
      listener(isConnected);
      return addListener("change", listener);
    },
    subscribeToForeground: (listener) => addListener("foreground", listener),
    setConnected(value) {
      isConnected = value;
      emitter.emit("change", value);
    },
    enterForeground: () => emitter.emit("foreground"),
  };
}
