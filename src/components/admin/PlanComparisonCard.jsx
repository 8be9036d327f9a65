import { View } from "react-native";
import { FREE_PLAN_LIMITS } from "../../../domain/plan";
import { styles } from "../../styles/admin/PlanComparisonCard.styles";
import { colors, tones } from "../../styles/theme";
import Badge from "../Badge";
import Card from "../Card";
import Icon from "../Icon";
import Text from "../Text";

// Keyed by limit name. A boolean says whether the plan includes the feature.
const FEATURES = {
  departments: { label: "Departments", free: FREE_PLAN_LIMITS.departments, pro: "No limit" },
  members: { label: "Members", free: FREE_PLAN_LIMITS.members, pro: "No limit" },
  displays: { label: "Displays", free: FREE_PLAN_LIMITS.displays, pro: "No limit" },
  reportDays: { label: "Report history", free: `${FREE_PLAN_LIMITS.reportDays} days`, pro: "All" },
  export: { label: "CSV export", free: false, pro: true },
  branding: { label: "Logo and colors", free: false, pro: true },
  printing: { label: "Ticket printing", free: true, pro: true },
};

function describeValue(value) {
  if (typeof value !== "boolean") return value;
  return value ? "included" : "not included";
}

function FeatureValue({ value, variant, tone }) {
  return (
    <View style={styles.cell}>
      {value === true && <Icon name="checkmark-circle" color={tones.success.text} />}
      {value === false && <Icon name="remove" color={colors.textMuted} />}
      {typeof value !== "boolean" && (
        <Text variant={variant} tone={tone} isCentered>
          {value}
        </Text>
      )}
    </View>
  );
}

export default function PlanComparisonCard({ highlightedLimit }) {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text variant="subheading" role="heading" style={styles.label}>
          Compare plans
        </Text>
        <FeatureValue value="Free" variant="label" tone="secondary" />
        <View style={styles.cell}>
          <Badge label="PRO" tone="brand" isCentered />
        </View>
      </View>
      {Object.entries(FEATURES).map(([name, { label, free, pro }]) => (
        <View
          key={name}
          accessible
          aria-label={`${label}. Free: ${describeValue(free)}. Pro: ${describeValue(pro)}.`}
          style={[styles.row, styles.featureRow, name === highlightedLimit && styles.highlightedRow]}
        >
          <Text style={styles.label}>{label}</Text>
          <FeatureValue value={free} tone="secondary" />
          <FeatureValue value={pro} variant="label" />
        </View>
      ))}
    </Card>
  );
}
