import CurrentPlanCard from "../../components/admin/CurrentPlanCard";
import PlanComparisonCard from "../../components/admin/PlanComparisonCard";
import PlanUsageCard from "../../components/admin/PlanUsageCard";
import PurchaseControls from "../../components/admin/PurchaseControls";
import Columns from "../../components/Columns";
import DataState from "../../components/DataState";
import Notice from "../../components/Notice";
import Screen from "../../components/Screen";
import { usePlan } from "../../hooks/usePlan";
import { usePlanUsage } from "../../hooks/usePlanUsage";
import { usePurchase } from "../../hooks/usePurchase";
import { useSession } from "../../hooks/useSession";
import { billingErrorMessages, PLAN_LIMIT_DESCRIPTIONS } from "../../lib/errorMessages/billing";

export default function PlanScreen({ route }) {
  const { company } = useSession();
  const { isPro } = usePlan();
  const { usage, ...usageResult } = usePlanUsage();
  const purchase = usePurchase();
  const reachedLimit = isPro ? undefined : route.params?.limit;

  return (
    <Screen
      title="Plan"
      subtitle={company.name}
      isWide
      footer={purchase.product && <PurchaseControls purchase={purchase} />}
    >
      {reachedLimit && (
        <Notice
          tone="warning"
          icon="lock-closed"
          title="That needs Pro"
          message={PLAN_LIMIT_DESCRIPTIONS[reachedLimit]}
        />
      )}
      {purchase.product === null && (
        <Notice
          title={billingErrorMessages.PURCHASES_UNAVAILABLE}
          message="To start or extend Pro, ask whoever provides Callboard to your company."
        />
      )}
      <DataState result={usageResult}>
        {() => (
          <Columns
            left={
              <>
                <CurrentPlanCard />
                <PlanUsageCard usage={usage} />
              </>
            }
            right={<PlanComparisonCard highlightedLimit={reachedLimit} />}
          />
        )}
      </DataState>
    </Screen>
  );
}
