import { useEffect, useState } from "react";
import { useToast } from "react-native-toast-notifications";
import { DomainError } from "../../domain/DomainError";
import { useAction } from "./useAction";
import { useRuntime } from "./useRuntime";

/** Resolves at the first receipt that the server accepts; otherwise rejects with the refusal of the newest. */
async function verifyAnyReceipt(api, receipts) {
  const errors = [];
  for (const receipt of receipts) {
    try {
      return await api.company.verifyReceipt(receipt);
    } catch (error) {
      errors.push(error);
    }
  }
  throw errors[0] ?? new DomainError("PURCHASE_NOT_FOUND", "listReceipts returned no receipt");
}

// The general network message says to try again, which here would mean paying again.
function rethrowAfterPayment(error) {
  throw error.reason === "NETWORK" ? new DomainError("PURCHASE_UNCONFIRMED", error.message) : error;
}

/**
 * Buys and restores Pro. `product` is undefined while it loads, and null if this build sells nothing. The plan itself
 * changes only when the company document does.
 */
export function usePurchase() {
  const { api, platform } = useRuntime();
  const toast = useToast();
  const [product, setProduct] = useState();
  const [errorMessage, setErrorMessage] = useState(null);

  useEffect(() => {
    platform.billing.getProduct().then(setProduct);
  }, [platform]);

  async function buyPro() {
    setErrorMessage(null);
    const { accountToken } = await api.company.preparePurchase({ store: product.store });
    const receipt = await platform.billing.purchasePro({ accountToken });
    if (!receipt) return;
    await api.company.verifyReceipt(receipt).catch(rethrowAfterPayment);
    toast.show("Welcome to Pro", { type: "success" });
  }

  async function restorePro() {
    setErrorMessage(null);
    await verifyAnyReceipt(api, await platform.billing.listReceipts());
    toast.show("Your purchase is restored", { type: "success" });
  }

  const buyAction = useAction(buyPro, { showError: setErrorMessage });
  const restoreAction = useAction(restorePro, { showError: setErrorMessage });
  return { product, errorMessage, buyAction, restoreAction };
}
