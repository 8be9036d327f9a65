import { useWindowDimensions } from "react-native";
import { useBrand } from "../../hooks/useBrand";
import { usePlan } from "../../hooks/usePlan";
import { useSession } from "../../hooks/useSession";
import BoardFrame from "./BoardFrame";
import BoardNotice from "./BoardNotice";
import BoardStatus from "./BoardStatus";
import LiveBoard from "./LiveBoard";

const PLAN_LIMIT_MESSAGE = "The Free plan includes one display. This screen resumes as soon as an admin renews Pro.";

/** Fills the window with the signed-in display's board. */
export default function DisplayView() {
  const { width, height } = useWindowDimensions();
  const { display } = useSession();
  const { isCovered } = usePlan();
  const brand = useBrand();

  return (
    <BoardFrame width={width} height={height} brand={brand} status={<BoardStatus />}>
      {isCovered("displays", display.id) ? (
        <LiveBoard />
      ) : (
        <BoardNotice icon="lock-closed" title="Plan limit reached" message={PLAN_LIMIT_MESSAGE} />
      )}
    </BoardFrame>
  );
}
