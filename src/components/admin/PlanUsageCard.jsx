import { View } from "react-native";
import { FREE_PLAN_LIMITS } from "../../../domain/plan";
import { usePlan } from "../../hooks/usePlan";
import { styles } from "../../styles/admin/PlanUsageCard.styles";
import Badge from "../Badge";
import Card from "../Card";
import ProgressBar from "../ProgressBar";
import Stat from "../Stat";
import Text from "../Text";

const RESOURCE_LABELS = { departments: "Departments", members: "Members", displays: "Displays" };

function UsageMeter({ label, count, maximum }) {
  const isOverLimit = count > maximum;
  return (
    <View style={styles.meter}>
      <View style={styles.row}>
        <Text style={styles.label}>{label}</Text>
        {isOverLimit && <Badge label={`${count - maximum} over`} tone="warning" />}
        <Text variant="label">{`${count} of ${maximum}`}</Text>
      </View>
      <ProgressBar
        fraction={count / maximum}
        label={`${label}: ${count} of ${maximum}`}
        tone={isOverLimit ? "warning" : "neutral"}
      />
    </View>
  );
}

export default function PlanUsageCard({ usage }) {
  const { isPro } = usePlan();
  const resources = Object.entries(RESOURCE_LABELS);

  if (isPro) {
    return (
      <Card title="In use" detail="No plan limits">
        <View style={styles.stats}>
          {resources.map(([name, label]) => (
            <Stat key={name} label={label} value={String(usage[name])} />
          ))}
        </View>
      </Card>
    );
  }
  return (
    <Card title="In use" detail="Invites count as members">
      {resources.map(([name, label]) => (
        <UsageMeter key={name} label={label} count={usage[name]} maximum={FREE_PLAN_LIMITS[name]} />
      ))}
    </Card>
  );
}
