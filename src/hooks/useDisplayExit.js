import { signInWithCustomToken } from "firebase/auth";
import { useEffect, useMemo } from "react";
import { DomainError } from "../../domain/DomainError";
import { createApi } from "../lib/api";
import { useDeviceSettings } from "./useDeviceSettings";
import { useRuntime } from "./useRuntime";
import { useSession } from "./useSession";

const NOT_AN_ADMIN_REASONS = ["ADMIN_REQUIRED", "MEMBER_DISABLED", "NOT_A_MEMBER"];

/**
 * An admin's sign-in on a second, in-memory Firebase instance, which leaves the display's own session running and
 * ends on unmount. Returns that instance's `api` and `auth`. `exitDisplayMode` unpairs the device as the user who is
 * signed in to it.
 */
export function useDisplayExit() {
  const { firebase, sessionStore } = useRuntime();
  const { company, display } = useSession();
  const { updateSettings } = useDeviceSettings();
  const { auth, functions, dispose } = useMemo(() => firebase.createTemporaryFirebase(), [firebase]);
  const api = useMemo(() => createApi({ functions }), [functions]);
  useEffect(() => () => void dispose(), [dispose]);

  async function exitDisplayMode() {
    // Set first: the session ends as soon as the display document is deleted, and the mode decides the next screen.
    await updateSettings({ mode: "staff" });
    try {
      await api.company.unpairDisplay({ companyId: company.id, displayId: display.id });
    } catch (error) {
      // The end of the session disposes of the instance, which cancels the request that caused it.
      if (!sessionStore.getState().identity) return;
      await updateSettings({ mode: "display" });
      if (!NOT_AN_ADMIN_REASONS.includes(error.reason)) throw error;
      throw new DomainError("DISPLAY_EXIT_FORBIDDEN", error.message, { companyName: company.name });
    }
    await sessionStore.signOut();
  }

  async function exitWithCustomToken(customToken) {
    await signInWithCustomToken(auth, customToken);
    await exitDisplayMode();
  }

  return { api, auth, exitDisplayMode, exitWithCustomToken };
}
