import { onIdTokenChanged, signOut as signOutOfFirebase } from "firebase/auth";
import { createStore } from "zustand/vanilla";
import { createDocumentSource } from "../lib/sources";
import { readStoredValue } from "../lib/storage";

const STORAGE_KEY = "session:identity";

async function readIdentity(firebaseUser) {
  const { claims } = await firebaseUser.getIdTokenResult();
  const { companyId = null, displayId = null } = claims;
  return { userId: firebaseUser.uid, email: firebaseUser.email, companyId, displayId };
}

/** The sources that say who `identity` is. Each is null where it does not apply. */
export function getSessionSources(identity) {
  const { userId, companyId, displayId } = identity ?? {};
  const companyPath = `companies/${companyId}`;
  return {
    account: userId && !displayId ? createDocumentSource(`users/${userId}`) : null,
    company: companyId ? createDocumentSource(companyPath) : null,
    member: companyId && !displayId ? createDocumentSource(`${companyPath}/members/${userId}`) : null,
    display: displayId ? createDocumentSource(`${companyPath}/displays/${displayId}`) : null,
  };
}

function isGoneOrDenied(entry) {
  return (entry?.isFromServer && entry.data === null) || entry?.error?.reason === "PERMISSION_DENIED";
}

/**
 * Who is signed in. `identity` is `{ userId, email, companyId, displayId }`, null when signed out, and undefined until
 * known. It is saved on the device, because Firebase Auth reports its user only after a request that can stall for a
 * minute. The store signs out when the member or display document is disabled, gone or denied.
 */
export function createSessionStore({ auth, storage, savedData, liveDataStore, onSignOut }) {
  const store = createStore(() => ({ identity: undefined, signOutReason: null }));
  let isEndingMembership = false;
  let pendingChange = Promise.resolve();
  let pendingSignOut = Promise.resolve();
  // Unlike the state's identity, this stays defined while a change is being saved.
  let latestIdentity = null;

  function retainSessionSources() {
    const sources = Object.values(getSessionSources(store.getState().identity));
    sources.filter(Boolean).forEach(liveDataStore.retainSource);
  }

  /** Saved data belongs to one user in one company, so any change of identity clears it first. */
  function changeIdentity(identity) {
    store.setState({ identity: undefined, ...(identity && { signOutReason: null }) });
    latestIdentity = identity;
    isEndingMembership = false;
    liveDataStore.releaseAllSources();
    const change = pendingChange.then(async () => {
      await Promise.allSettled([savedData.clearData(), storage.setItem(STORAGE_KEY, JSON.stringify(identity))]);
      if (pendingChange !== change) return;
      store.setState({ identity });
      retainSessionSources();
    });
    pendingChange = change;
    return change;
  }

  async function signOut(signOutReason = null) {
    store.setState({ signOutReason });
    onSignOut();
    pendingSignOut = signOutOfFirebase(auth);
    await Promise.all([changeIdentity(null), pendingSignOut]);
  }

  /** Runs `sendRequest`, which ends the user's own membership, without treating that as a removal. */
  async function endMembership(sendRequest) {
    isEndingMembership = true;
    try {
      await sendRequest();
    } catch (error) {
      isEndingMembership = false;
      throw error;
    }
  }

  function checkMembership(identity, sources) {
    const account = liveDataStore.getEntry(sources.account);
    const companyId = account?.isFromServer ? (account.data?.companyId ?? null) : identity.companyId;
    if (!identity.companyId || isEndingMembership) {
      if (companyId !== identity.companyId) changeIdentity({ ...identity, companyId });
      return;
    }
    const member = liveDataStore.getEntry(sources.member);
    if (companyId !== identity.companyId || isGoneOrDenied(member)) signOut("NOT_A_MEMBER");
    else if (member?.data?.status === "disabled") signOut("MEMBER_DISABLED");
  }

  function checkAccess() {
    const { identity } = store.getState();
    if (!identity) return;
    const sources = getSessionSources(identity);
    if (!identity.displayId) return checkMembership(identity, sources);
    const display = liveDataStore.getEntry(sources.display);
    if (isGoneOrDenied(display) || display?.data?.paired === false) signOut();
  }

  function isUserChange(firebaseUser) {
    return firebaseUser === auth.currentUser && firebaseUser?.uid !== latestIdentity?.userId;
  }

  async function synchronizeIdentity() {
    // Firebase Auth queues a sign-out behind its startup, which first reports the user who is signing out.
    await Promise.allSettled([pendingSignOut]);
    const firebaseUser = auth.currentUser;
    if (!isUserChange(firebaseUser)) return;
    // This fails offline if the ID token has expired. The next successful refresh calls this function again.
    const identity = firebaseUser && (await readIdentity(firebaseUser).catch(() => undefined));
    if (identity !== undefined && isUserChange(firebaseUser)) await changeIdentity(identity);
  }

  async function loadIdentity() {
    latestIdentity = await readStoredValue(storage, STORAGE_KEY);
    store.setState({ identity: latestIdentity });
  }

  /** Call after loadIdentity. Returns the function that stops watching. */
  function watchSession() {
    const unsubscribers = [liveDataStore.subscribe(checkAccess), onIdTokenChanged(auth, synchronizeIdentity)];
    retainSessionSources();
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return { ...store, loadIdentity, watchSession, signOut, endMembership };
}
