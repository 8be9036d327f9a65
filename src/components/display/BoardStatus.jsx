import { View } from "react-native";
import { getBusinessDate } from "../../../domain/businessDate";
import { useBoardStyles, useBoardTheme } from "../../hooks/useBoardStyles";
import { useConnection } from "../../hooks/useConnection";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useSession } from "../../hooks/useSession";
import { formatBusinessDate, formatTime } from "../../lib/format";
import { createStyles } from "../../styles/display/BoardStatus.styles";
import { tones } from "../../styles/theme";
import Icon from "../Icon";
import BoardText from "./BoardText";

const CLOCK_INTERVAL_MS = 1000;
const CONNECTION_LOST_AFTER_MS = 60_000;

function ConnectionNotice({ offlineDurationMs }) {
  const { scale, colors } = useBoardTheme();
  const styles = useBoardStyles(createStyles);
  if (offlineDurationMs < CONNECTION_LOST_AFTER_MS) {
    return (
      <View style={styles.notice}>
        <View style={styles.dot} />
        <BoardText size={30} weight="regular" color={colors.onGradientMuted}>
          Reconnecting
        </BoardText>
      </View>
    );
  }
  return (
    <View accessible role="alert" style={[styles.notice, styles.lostNotice]}>
      <Icon name="cloud-offline" size={40 * scale} color={tones.failure.text} />
      <BoardText size={36} color={tones.failure.text}>
        Connection lost
      </BoardText>
    </View>
  );
}

/** The company's local time, beside the date or the state of an interrupted connection. */
export default function BoardStatus() {
  const { colors } = useBoardTheme();
  const { timeZone } = useSession().company;
  const { isOnline, offlineSince } = useConnection();
  const nowMs = useCurrentTime(CLOCK_INTERVAL_MS);
  const calendarDate = getBusinessDate(nowMs, { timeZone, resetHour: 0 });

  return (
    <>
      {isOnline ? (
        <BoardText size={32} weight="regular" color={colors.onGradientMuted}>
          {formatBusinessDate(calendarDate)}
        </BoardText>
      ) : (
        <ConnectionNotice offlineDurationMs={nowMs - offlineSince} />
      )}
      <BoardText size={70} weight="black">
        {formatTime(nowMs, timeZone)}
      </BoardText>
    </>
  );
}
