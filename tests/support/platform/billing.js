import { createFakeStoreBilling, PURCHASE_OUTCOMES } from "../../../dev/billing/fakeBilling";

/** The development store with its own receipts. `setOutcome` answers each later payment dialog; null cancels it. */
export function createFakeBilling() {
  const items = new Map();
  const storage = { getItem: (key) => items.get(key) ?? null, setItem: (key, value) => items.set(key, value) };
  let outcome = PURCHASE_OUTCOMES.succeed;

  function setOutcome(nextOutcome) {
    outcome = nextOutcome;
  }

  return { ...createFakeStoreBilling({ chooseOutcome: async () => outcome, storage }), setOutcome };
}
