import { DomainError } from "../../../domain/DomainError.js";
import { getCallerId } from "../core/membership.js";

// Unlike getUser and getUserByEmail, getUsers does not throw for an unknown account.
async function findAccount(auth, identifier) {
  const { users } = await auth.getUsers([identifier]);
  return users[0];
}

/**
 * Returns the user id of `email`, whose ownership the caller has proved. Anyone can register an unverified account
 * for any address, so such an account is replaced: its password, providers and ID tokens then grant nothing.
 */
export async function findOrCreateVerifiedAccount({ auth }, email) {
  const account = await findAccount(auth, { email });
  if (account?.emailVerified) return account.uid;
  if (account) await auth.deleteUser(account.uid);
  const { uid } = await auth.createUser({ email, emailVerified: true });
  return uid;
}

/** The caller's `{ userId, email }`. Reads Firebase Auth, because an ID token outlives a deleted account. */
export async function readVerifiedCaller(context) {
  const userId = getCallerId(context);
  const account = await findAccount(context.auth, { uid: userId });
  if (!account) throw new DomainError("UNAUTHENTICATED", `userId ${userId} has no account`);
  if (!account.emailVerified) throw new DomainError("EMAIL_NOT_VERIFIED", `userId ${userId} has no verified email`);
  return { userId, email: account.email.toLowerCase() };
}

/** The document that names a user's company. It exists exactly while the user has a member document. */
export function getUserRef(db, userId) {
  return db.collection("users").doc(userId);
}

/** A display has an account only once its device has signed in, and a retried deletion finds none. */
export async function deleteAccountIfExists(auth, userId) {
  await auth.deleteUser(userId).catch((error) => {
    if (error.code !== "auth/user-not-found") throw error;
  });
}
