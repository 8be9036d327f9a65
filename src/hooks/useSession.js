import pTimeout from "p-timeout";
import { useStore } from "zustand";
import { getSessionSources } from "../stores/sessionStore";
import { useRuntime } from "./useRuntime";

const COUNTER_RELEASE_TIMEOUT_MS = 5000;

function getSessionStatus({ identity, deviceMode, hasAccount, company, member, display }) {
  if (identity === undefined) return "loading";
  if (identity === null) return deviceMode === "display" ? "pairing" : "signedOut";
  if (!identity.companyId) return hasAccount ? "noCompany" : "loading";
  if (company && display) return "display";
  return company && member ? "member" : "loading";
}

function useSessionDocument(source) {
  return useStore(useRuntime().liveDataStore, ({ entries }) => entries[source?.key]?.data);
}

/** `status` is "loading", "signedOut", "pairing", "noCompany", "member" or "display". */
export function useSession() {
  const { sessionStore, deviceStore } = useRuntime();
  const { identity, signOutReason } = useStore(sessionStore);
  const deviceMode = useStore(deviceStore, ({ settings }) => settings.mode);
  const sources = getSessionSources(identity);
  const hasAccount = useSessionDocument(sources.account) !== undefined;
  const company = useSessionDocument(sources.company);
  const member = useSessionDocument(sources.member);
  const display = useSessionDocument(sources.display);

  const status = getSessionStatus({ identity, deviceMode, hasAccount, company, member, display });
  return { status, user: identity, companyId: identity?.companyId, company, member, display, signOutReason };
}

export function useSignOut() {
  const { api, sessionStore, connectionStore } = useRuntime();
  const { status } = useSession();

  return async function signOut() {
    if (status === "member" && connectionStore.getState().isOnline) {
      // Signing out must always work. A counter that stays claimed is freed by a takeover, an admin or the day close.
      await pTimeout(api.queue.releaseOwnCounter(), { milliseconds: COUNTER_RELEASE_TIMEOUT_MS }).catch(() => {});
    }
    await sessionStore.signOut();
  };
}

export function useEndMembership() {
  return useRuntime().sessionStore.endMembership;
}
