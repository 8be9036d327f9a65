import { useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";
import { DomainError } from "../../domain/DomainError";
import { useRuntime } from "./useRuntime";

const OFFLINE_ERROR = new DomainError("OFFLINE", "the source has no saved data and the device is offline");

/**
 * The live result of a source from lib/sources. `data` is undefined until it is known, and null for a document that
 * does not exist. A null `source` reads nothing. `isFromServer` is false while `data` is the saved result.
 */
export function useLiveData(source) {
  const { liveDataStore, connectionStore } = useRuntime();
  const key = source?.key;
  const entry = useStore(liveDataStore, ({ entries }) => entries[key]);
  const isMissing = Boolean(source) && entry?.data === undefined;
  const isUnavailable = useStore(connectionStore, ({ isOnline }) => isMissing && !isOnline);

  const retainSource = useEffectEvent(() => liveDataStore.retainSource(source));
  useEffect(() => (key ? retainSource() : undefined), [key]);

  const error = entry?.error ?? (isUnavailable ? OFFLINE_ERROR : null);
  return {
    data: entry?.data,
    isFromServer: entry?.isFromServer ?? false,
    isLoading: isMissing && !error,
    error,
    retryLoad: liveDataStore.retryFailedSources,
  };
}

/** The load state of several results: failed if any failed, else loading if any is loading. */
export function combineResults(results) {
  const error = results.find((result) => result.error)?.error ?? null;
  return { isLoading: !error && results.some(({ isLoading }) => isLoading), error, retryLoad: results[0].retryLoad };
}
