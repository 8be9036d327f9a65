import { useState } from "react";
import { useTimeout } from "./useTimeout";

export const DOUBLE_TAP_INTERVAL_MS = 500;

/** True just after mounting, while a press may be the second tap of the double tap that opened the component. */
export function useDoubleTapGuard() {
  const [isGuarded, setIsGuarded] = useState(true);
  useTimeout(() => setIsGuarded(false), DOUBLE_TAP_INTERVAL_MS);
  return isGuarded;
}
