import { createContext, use } from "react";

export const RuntimeContext = createContext(null);

/** The API, stores and adapters of the running app. See createRuntime. */
export function useRuntime() {
  return use(RuntimeContext);
}
