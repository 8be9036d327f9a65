import { createContext, useContext, useMemo } from "react";

/** The result of getBoardMetrics, plus `colors`, the result of deriveBrandColors. */
export const BoardContext = createContext(null);

export function useBoardTheme() {
  return useContext(BoardContext);
}

export function useBoardStyles(createStyles) {
  const boardTheme = useBoardTheme();
  return useMemo(() => createStyles(boardTheme), [createStyles, boardTheme]);
}
