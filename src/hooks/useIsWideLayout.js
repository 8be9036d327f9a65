import { useWindowDimensions } from "react-native";
import { sizes } from "../styles/theme";

export function useIsWideLayout() {
  return useWindowDimensions().width >= sizes.wideBreakpoint;
}
