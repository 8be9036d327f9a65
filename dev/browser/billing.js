import { createFakeStoreBilling, DIALOG_TITLE, PURCHASE_OUTCOMES } from "../billing/fakeBilling";

// Alert.alert does nothing in a browser.
function chooseOutcome() {
  const buttons = Object.entries(PURCHASE_OUTCOMES).map(
    ([name, { label }]) => `<button value="${name}" style="padding: 12px">${label}</button>`,
  );
  const dialog = document.createElement("dialog");
  dialog.innerHTML = `
    <form method="dialog" style="display: grid; gap: 8px; font-family: sans-serif">
      <strong>${DIALOG_TITLE}</strong>
      ${buttons.join("")}
      <button style="padding: 12px">Cancel</button>
    </form>`;
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener("close", () => {
      dialog.remove();
      resolve(PURCHASE_OUTCOMES[dialog.returnValue] ?? null);
    });
  });
}

export function createBrowserBilling() {
  return createFakeStoreBilling({ chooseOutcome, storage: window.localStorage });
}
