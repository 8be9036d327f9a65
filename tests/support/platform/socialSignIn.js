/**
 * The provider's prompt is cancelled until `chooseAccount` is called. The Auth emulator accepts JSON claims as an ID
 * token.
 */
export function createFakeSocialSignIn({ providerIds = ["apple.com", "google.com"] } = {}) {
  let token = null;

  function chooseAccount(email, { isEmailVerified = true } = {}) {
    token = { idToken: JSON.stringify({ sub: email, email, email_verified: isEmailVerified }) };
  }

  return { providerIds, requestToken: async () => token, chooseAccount };
}
