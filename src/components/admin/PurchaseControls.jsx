import { View } from "react-native";
import { useConnection } from "../../hooks/useConnection";
import { usePlan } from "../../hooks/usePlan";
import { useSession } from "../../hooks/useSession";
import { styles } from "../../styles/admin/PurchaseControls.styles";
import Button from "../Button";
import Notice from "../Notice";
import Text from "../Text";

/** `purchase` is the result of usePurchase, with a product. */
export default function PurchaseControls({ purchase: { product, errorMessage, buyAction, restoreAction } }) {
  const { company } = useSession();
  const { isPro } = usePlan();
  const { isOnline } = useConnection();
  const verb = company.plan === "pro" ? "Renew" : "Get";

  return (
    <View style={styles.controls}>
      {errorMessage && <Notice tone="failure" message={errorMessage} />}
      {!isPro && (
        <Button
          variant="accent"
          label={`${verb} Pro for ${product.price} a ${product.period}`}
          isLoading={buyAction.isPending}
          isDisabled={!isOnline || restoreAction.isPending}
          onPress={buyAction.run}
        />
      )}
      <View style={styles.row}>
        <Text variant="caption" tone="muted" style={styles.terms}>
          Subscriptions renew until cancelled.
        </Text>
        <Button
          variant="text"
          size="compact"
          label="Restore purchase"
          isLoading={restoreAction.isPending}
          isDisabled={!isOnline || buyAction.isPending}
          onPress={restoreAction.run}
        />
      </View>
    </View>
  );
}
