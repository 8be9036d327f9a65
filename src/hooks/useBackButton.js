import { useEffect, useEffectEvent } from "react";
import { useRuntime } from "./useRuntime";

/** Calls `onBack` instead of the default action of the Back button of an Android device or a TV remote. */
export function useBackButton(onBack) {
  const { screen } = useRuntime().platform;
  const handleBack = useEffectEvent(onBack);
  useEffect(() => screen.subscribeToBackButton(() => handleBack()), [screen]);
}
