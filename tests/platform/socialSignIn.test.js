import { createHash } from "node:crypto";
import { signInAsync } from "expo-apple-authentication";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";
import { createSocialSignInAdapter } from "../../src/platform/socialSignIn";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-apple-authentication", () => ({ AppleAuthenticationScope: { EMAIL: 1 }, signInAsync: jest.fn() }));
jest.mock("expo-crypto", () => {
  const crypto = require("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    CryptoEncoding: { BASE64: "base64" },
    digestStringAsync: async (algorithm, text, { encoding = "hex" } = {}) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
    getRandomValues: (bytes) => crypto.randomFillSync(bytes),
    randomUUID: crypto.randomUUID,
  };
});

const CLIENT_ID = "123-abc.apps.googleusercontent.com";
const REDIRECT_URI = "com.googleusercontent.apps.123-abc:/oauthredirect";
const CLIENT_ID_VARIABLE = `EXPO_PUBLIC_GOOGLE_${Platform.OS.toUpperCase()}_CLIENT_ID`;
const APPLE_PROVIDER_IDS = Platform.select({ ios: ["apple.com"], android: [] });

function getAuthorizationParameters() {
  return Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);
}

function setGoogleRedirect(parameters) {
  openAuthSessionAsync.mockImplementation(async () => {
    const query = new URLSearchParams({ state: getAuthorizationParameters().state, ...parameters });
    return { type: "success", url: `${REDIRECT_URI}?${query}` };
  });
}

function requestGoogleToken() {
  return createSocialSignInAdapter().requestToken("google.com");
}

beforeEach(() => {
  process.env[CLIENT_ID_VARIABLE] = CLIENT_ID;
  const tokenResponse = JSON.stringify({ access_token: "access-token", id_token: "google-id-token" });
  jest
    .spyOn(globalThis, "fetch")
    .mockResolvedValue(new Response(tokenResponse, { headers: { "content-type": "application/json" } }));
});

afterEach(() => {
  delete process.env[CLIENT_ID_VARIABLE];
  fetch.mockRestore();
});

test("offers Apple on iOS, and Google only where this platform has a client id", () => {
  expect(createSocialSignInAdapter().providerIds).toEqual([...APPLE_PROVIDER_IDS, "google.com"]);

  delete process.env[CLIENT_ID_VARIABLE];

  expect(createSocialSignInAdapter().providerIds).toEqual(APPLE_PROVIDER_IDS);
});

test("exchanges Google's authorization code with the PKCE verifier of its challenge", async () => {
  setGoogleRedirect({ code: "authorization-code" });

  expect(await requestGoogleToken()).toEqual({ idToken: "google-id-token" });

  const exchange = Object.fromEntries(new URLSearchParams(fetch.mock.lastCall[1].body));
  expect(exchange).toMatchObject({ code: "authorization-code", client_id: CLIENT_ID, redirect_uri: REDIRECT_URI });
  expect(getAuthorizationParameters()).toMatchObject({
    client_id: CLIENT_ID,
    redirect_uri: REDIRECT_URI,
    scope: "openid email",
    prompt: "select_account",
    code_challenge: createHash("sha256").update(exchange.code_verifier).digest("base64url"),
  });
});

test.each(["cancel", "dismiss"])("resolves to null when Google's prompt ends with %s", async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await requestGoogleToken()).toBeNull();
});

test("resolves to null when the user declines Google's consent", async () => {
  setGoogleRedirect({ error: "access_denied" });

  expect(await requestGoogleToken()).toBeNull();
});

test("rejects a redirect whose state belongs to another request", async () => {
  setGoogleRedirect({ code: "authorization-code", state: "other-state" });

  await expect(requestGoogleToken()).rejects.toMatchObject({ code: "state_mismatch" });
  expect(fetch).not.toHaveBeenCalled();
});

describe("Apple", () => {
  let platformProperty;

  beforeEach(() => {
    platformProperty = jest.replaceProperty(Platform, "OS", "ios");
  });

  afterEach(() => platformProperty.restore());

  test("receives the hash of the nonce that is returned for Firebase", async () => {
    signInAsync.mockResolvedValue({ identityToken: "apple-id-token" });

    const { idToken, rawNonce } = await createSocialSignInAdapter().requestToken("apple.com");

    expect(idToken).toBe("apple-id-token");
    expect(signInAsync.mock.lastCall[0].nonce).toBe(createHash("sha256").update(rawNonce).digest("hex"));
  });

  test("resolves to null when the user cancels", async () => {
    signInAsync.mockRejectedValue({ code: "ERR_REQUEST_CANCELED" });

    expect(await createSocialSignInAdapter().requestToken("apple.com")).toBeNull();
  });
});
