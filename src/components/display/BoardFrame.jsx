import { useMemo } from "react";
import { BoardContext } from "../../hooks/useBoardStyles";
import { boardSizes, getBoardMetrics } from "../../styles/display/boardMetrics";
import BrandGradient from "../BrandGradient";
import BoardHeader from "./BoardHeader";

/** The background, margins and header of a board of `width` × `height` dp. Everything inside scales with it. */
export default function BoardFrame({ width, height, brand, status, children }) {
  const { colors } = brand;
  const boardTheme = useMemo(() => ({ ...getBoardMetrics({ width, height }), colors }), [width, height, colors]);
  const { scale, marginX, marginY } = boardTheme;
  const style = {
    width,
    height,
    gap: boardSizes.gap * scale,
    paddingHorizontal: marginX * scale,
    paddingVertical: marginY * scale,
  };

  return (
    <BoardContext value={boardTheme}>
      <BrandGradient colors={colors} style={style}>
        <BoardHeader brand={brand} status={status} />
        {children}
      </BrandGradient>
    </BoardContext>
  );
}
