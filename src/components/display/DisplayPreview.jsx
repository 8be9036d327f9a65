import { useState } from "react";
import { View } from "react-native";
import { styles } from "../../styles/display/DisplayPreview.styles";
import Board from "./Board";
import BoardFrame from "./BoardFrame";
import BoardText from "./BoardText";

const SAMPLE_CALLS = [
  ["A024", "Counter 1"],
  ["B012", "Counter 3"],
  ["A023", "Counter 2"],
  ["A022", "Counter 1"],
  ["B011", "Counter 3"],
  ["A021", "Counter 2"],
].map(([label, counterName]) => ({ id: label, label, counterName }));

const SAMPLE_QUEUES = [
  { id: "A", name: "Reception", labels: ["A025", "A026", "A027", "A028", "A029", "A030", "A031"] },
  { id: "B", name: "Payments", labels: ["B013", "B014", "B015", "B016", "B017"] },
];

/** The real board with sample tokens, scaled to the available width. `brand` has the shape of useBrand(). */
export default function DisplayPreview({ brand, layout = "split", message = "" }) {
  const [size, setSize] = useState(null);
  const clock = (
    <BoardText size={70} weight="black">
      10:42
    </BoardText>
  );

  return (
    <View
      accessible
      role="img"
      aria-label="Preview of the display"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={styles.preview}
    >
      {size?.width > 0 && (
        <View aria-hidden style={styles.board}>
          <BoardFrame width={size.width} height={size.height} brand={brand} status={clock}>
            <Board layout={layout} calls={SAMPLE_CALLS} queues={SAMPLE_QUEUES} flashingIds={[]} message={message} />
          </BoardFrame>
        </View>
      )}
    </View>
  );
}
