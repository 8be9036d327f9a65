/** Asks for an email address in place of Google's prompt. The Auth emulator accepts JSON claims as an ID token. */
export function createBrowserSocialSignIn() {
  async function requestToken() {
    const email = window.prompt("Google sign-in (emulator): email address")?.trim().toLowerCase();
    return email ? { idToken: JSON.stringify({ sub: email, email, email_verified: true }) } : null;
  }

  return { providerIds: ["google.com"], requestToken };
}
