import { useStore } from "zustand";
import { useRuntime } from "./useRuntime";

/** Returns `{ isOnline, offlineSince }`. */
export function useConnection() {
  return useStore(useRuntime().connectionStore);
}
