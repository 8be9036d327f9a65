import AsyncStorage from "@react-native-async-storage/async-storage";
import { Alert } from "react-native";
import { createFakeStoreBilling, DIALOG_TITLE, PURCHASE_OUTCOMES } from "./fakeBilling";

// Android shows only the first three buttons; there, Back or a tap outside the alert cancels.
function chooseOutcome() {
  return new Promise((resolve) => {
    const cancelPurchase = () => resolve(null);
    const buttons = Object.values(PURCHASE_OUTCOMES).map((outcome) => ({
      text: outcome.label,
      onPress: () => resolve(outcome),
    }));
    Alert.alert(DIALOG_TITLE, undefined, [...buttons, { text: "Cancel", style: "cancel", onPress: cancelPurchase }], {
      cancelable: true,
      onDismiss: cancelPurchase,
    });
  });
}

export function createPhoneBilling() {
  return createFakeStoreBilling({ chooseOutcome, storage: AsyncStorage });
}
