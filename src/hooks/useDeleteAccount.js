import { useRuntime } from "./useRuntime";
import { useEndMembership } from "./useSession";

/** Returns `deleteAccount(confirmationName?)`, which also signs the device out. */
export function useDeleteAccount() {
  const { api, sessionStore } = useRuntime();
  const endMembership = useEndMembership();

  return async function deleteAccount(confirmationName) {
    await endMembership(() => api.company.deleteAccount({ confirmationName }));
    await sessionStore.signOut();
  };
}
