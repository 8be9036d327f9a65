import { View } from "react-native";
import { usePlan } from "../../hooks/usePlan";
import { useSession } from "../../hooks/useSession";
import { formatDate } from "../../lib/format";
import { styles } from "../../styles/admin/CurrentPlanCard.styles";
import Badge from "../Badge";
import Card from "../Card";
import IconTile from "../IconTile";
import Notice from "../Notice";
import Text from "../Text";

function describePlan(isPro, expiryDate) {
  if (!isPro) return "For one queue and a small desk";
  return expiryDate ? `Pro until ${expiryDate}` : "Pro with no end date";
}

export default function CurrentPlanCard() {
  const { plan, planExpiresAt, timeZone } = useSession().company;
  const { isPro } = usePlan();
  const expiryDate = planExpiresAt && formatDate(planExpiresAt, timeZone);

  return (
    <Card>
      <View style={styles.row}>
        <IconTile icon={isPro ? "star" : "star-outline"} tone={isPro ? "accent" : "neutral"} />
        <View style={styles.titles}>
          <Text variant="heading" role="heading">
            {isPro ? "Callboard Pro" : "Free plan"}
          </Text>
          <Text variant="caption" tone="muted">
            {describePlan(isPro, expiryDate)}
          </Text>
        </View>
        <Badge label={isPro ? "Active" : "Current"} tone={isPro ? "success" : "neutral"} />
      </View>
      {!isPro && plan === "pro" && (
        <Notice
          tone="readOnly"
          title={`Pro ended on ${expiryDate}`}
          message="Nothing was deleted. Whatever is over the Free limits is read-only until you renew. To choose what keeps working, reorder departments, disable members or unpair displays."
        />
      )}
    </Card>
  );
}
