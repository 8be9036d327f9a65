import { useState } from "react";
import { FlatList, View } from "react-native";
import { formatCount } from "../../../lib/format";
import { formatDuration, formatNumber } from "../../../lib/reports/formatReport";
import { styles } from "../../../styles/admin/reports/StaffTotalsCard.styles";
import Button from "../../Button";
import Card from "../../Card";
import ProgressBar from "../../ProgressBar";
import Sheet from "../../Sheet";
import Text from "../../Text";

const VISIBLE_STAFF_COUNT = 6;

function StaffRow({ totals: { staffName, servedCount, noShowCount, averageServiceSec }, maxServedCount }) {
  const name = staffName ?? "Other staff";
  const serviceText = averageServiceSec === null ? "" : `${formatDuration(averageServiceSec)} each · `;
  const detailText = serviceText + formatCount(noShowCount, "no-show");
  return (
    <View accessible aria-label={`${name}: ${servedCount} served, ${detailText}`} style={styles.row}>
      <View style={styles.heading}>
        <Text style={styles.name}>{name}</Text>
        <Text variant="subheading">{formatNumber(servedCount)}</Text>
      </View>
      <View aria-hidden>
        <ProgressBar fraction={servedCount / Math.max(1, maxServedCount)} />
      </View>
      <Text variant="caption" tone="muted">
        {detailText}
      </Text>
    </View>
  );
}

/** `staff` is in descending order of `servedCount`. */
export default function StaffTotalsCard({ staff }) {
  const [isListVisible, setIsListVisible] = useState(false);
  const renderRow = (totals) => <StaffRow key={totals.userId} totals={totals} maxServedCount={staff[0].servedCount} />;

  return (
    <Card title="Served by staff">
      {staff.slice(0, VISIBLE_STAFF_COUNT).map(renderRow)}
      {staff.length > VISIBLE_STAFF_COUNT && (
        <Button
          variant="secondary"
          size="compact"
          label={`Show all ${staff.length}`}
          onPress={() => setIsListVisible(true)}
        />
      )}
      <Sheet
        isVisible={isListVisible}
        title="Served by staff"
        isScrollable={false}
        onClose={() => setIsListVisible(false)}
      >
        <FlatList
          data={staff}
          keyExtractor={({ userId }) => userId}
          renderItem={({ item }) => renderRow(item)}
          style={styles.list}
          contentContainerStyle={styles.listContent}
        />
      </Sheet>
    </Card>
  );
}
