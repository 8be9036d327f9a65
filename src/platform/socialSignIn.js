import * as AppleAuthentication from "expo-apple-authentication";
import { AuthRequest, exchangeCodeAsync, Prompt } from "expo-auth-session";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { Platform } from "react-native";

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth",
  tokenEndpoint: "https://oauth2.googleapis.com/token",
};

// Google accepts the reversed client id as a redirect scheme. app.config.js registers it.
function getGoogleRedirectUri(clientId) {
  return `${clientId.split(".").reverse().join(".")}:/oauthredirect`;
}

async function requestGoogleToken(clientId) {
  const redirectUri = getGoogleRedirectUri(clientId);
  // Staff share devices, so the browser's current Google account is never chosen silently.
  const request = new AuthRequest({ clientId, redirectUri, scopes: ["openid", "email"], prompt: Prompt.SelectAccount });
  const result = await request.promptAsync(GOOGLE_ENDPOINTS);
  if (result.type === "error" && result.error.code !== "access_denied") throw result.error;
  if (result.type !== "success") return null;

  const { idToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code: result.params.code, extraParams: { code_verifier: request.codeVerifier } },
    GOOGLE_ENDPOINTS,
  );
  return { idToken };
}

// Apple embeds the nonce's hash in its token and Firebase checks it against rawNonce, which prevents a replay.
async function requestAppleToken() {
  const rawNonce = randomUUID();
  try {
    const { identityToken } = await AppleAuthentication.signInAsync({
      requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
    });
    return { idToken: identityToken, rawNonce };
  } catch (error) {
    if (error.code === "ERR_REQUEST_CANCELED") return null;
    throw error;
  }
}

/**
 * `providerIds` lists the Firebase provider ids that this build offers. `requestToken(providerId)` shows the
 * provider's prompt and resolves to `{ idToken, rawNonce? }`, or to null if the user cancels.
 */
export function createSocialSignInAdapter() {
  const googleClientId = Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  });
  const tokenRequesters = {
    ...(Platform.OS === "ios" && { "apple.com": requestAppleToken }),
    ...(googleClientId && { "google.com": () => requestGoogleToken(googleClientId) }),
  };
  return { providerIds: Object.keys(tokenRequesters), requestToken: (providerId) => tokenRequesters[providerId]() };
}
