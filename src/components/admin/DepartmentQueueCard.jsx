import { useState } from "react";
import { View } from "react-native";
import { getLongestWaitMs } from "../../../domain/daySummary";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { usePlan } from "../../hooks/usePlan";
import { formatCount, formatMinutes, NO_VALUE } from "../../lib/format";
import { styles } from "../../styles/admin/DepartmentQueueCard.styles";
import BadgeRow from "../BadgeRow";
import Card from "../Card";
import PrefixBadge from "../PrefixBadge";
import Stat from "../Stat";
import Text from "../Text";
import DepartmentCountersSheet from "./DepartmentCountersSheet";

const TIME_UPDATE_INTERVAL_MS = 10_000;

export default function DepartmentQueueCard({ department, counters, waitingTokens, servedCount }) {
  const nowMs = useCurrentTime(TIME_UPDATE_INTERVAL_MS);
  const { isCovered } = usePlan();
  const [isShowingCounters, setIsShowingCounters] = useState(false);

  const { id, name, prefix, active, targetWaitMinutes } = department;
  const openCounterCount = counters.filter(({ staffUserId }) => staffUserId).length;
  const longestWaitMs = getLongestWaitMs(waitingTokens, nowMs);
  const isOverTarget = targetWaitMinutes !== null && longestWaitMs > targetWaitMinutes * 60_000;
  const badges = [
    isOverTarget && { label: "Long wait", icon: "time", tone: "warning" },
    !active && { label: "Inactive", icon: "pause" },
    !isCovered("departments", id) && { label: "Read-only", icon: "lock-closed" },
  ];

  return (
    <>
      <Card accessibilityHint="Shows the counters" onPress={() => setIsShowingCounters(true)}>
        <View style={styles.header}>
          <PrefixBadge prefix={prefix} />
          <View style={styles.titles}>
            <Text variant="subheading">{name}</Text>
            <Text variant="caption" tone="muted">
              {openCounterCount} of {formatCount(counters.length, "counter")} open
            </Text>
            <BadgeRow badges={badges} />
          </View>
        </View>
        <View style={styles.stats}>
          <Stat label="Waiting" value={waitingTokens.length} />
          <Stat
            label="Longest wait"
            value={longestWaitMs === null ? NO_VALUE : formatMinutes(longestWaitMs)}
            tone={isOverTarget ? "warning" : undefined}
          />
          <Stat label="Served today" value={servedCount ?? NO_VALUE} />
        </View>
      </Card>
      {isShowingCounters && (
        <DepartmentCountersSheet
          department={department}
          counters={counters}
          onClose={() => setIsShowingCounters(false)}
        />
      )}
    </>
  );
}
