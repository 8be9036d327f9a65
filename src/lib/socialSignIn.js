import { AuthErrorCodes, OAuthProvider, signInWithCredential } from "firebase/auth";
import { DomainError } from "../../domain/DomainError";

const REASON_BY_ERROR_CODE = {
  // auth/account-exists-with-different-credential: the provider does not vouch for an existing account's email.
  [AuthErrorCodes.NEED_CONFIRMATION]: "SOCIAL_ACCOUNT_CONFLICT",
  [AuthErrorCodes.NETWORK_REQUEST_FAILED]: "NETWORK",
};

/** Signs `auth` in through the provider's prompt. Resolves to the UserCredential, or to null if the user cancels. */
export async function signInWithProvider({ auth, socialSignIn, providerId }) {
  try {
    const token = await socialSignIn.requestToken(providerId);
    return token && (await signInWithCredential(auth, new OAuthProvider(providerId).credential(token)));
  } catch (error) {
    const reason = REASON_BY_ERROR_CODE[error.code] ?? "SOCIAL_SIGN_IN_FAILED";
    throw new DomainError(reason, `sign-in with providerId ${providerId} failed with code ${error.code}`);
  }
}
