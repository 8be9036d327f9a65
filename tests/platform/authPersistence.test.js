import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";
import { secureStorage } from "../../src/platform/authPersistence";

// Enforces the key and size limits of the native module.
jest.mock("expo-secure-store", () => {
  const values = new Map();
  return {
    values,
    getItemAsync: async (key) => values.get(key) ?? null,
    deleteItemAsync: async (key) => void values.delete(key),
    setItemAsync: jest.fn(async (key, value) => {
      if (!/^[\w.-]+$/.test(key)) throw new Error(`key "${key}" has an invalid character`);
      if (Buffer.byteLength(value) > 2048) throw new Error(`the value of "${key}" exceeds 2048 bytes`);
      values.set(key, Buffer.from(value).toString());
    }),
  };
});

const KEY = "firebase:authUser:api-key:[DEFAULT]";
const SESSION = JSON.stringify({ refreshToken: "secret".repeat(400), displayName: "é😀".repeat(700) });

beforeEach(async () => {
  SecureStore.values.clear();
  await AsyncStorage.clear();
});

test("a session over 2 KB is read back whole under Firebase's key", async () => {
  await secureStorage.setItem(KEY, SESSION);

  expect(await secureStorage.getItem(KEY)).toBe(SESSION);
});

test("no part of the session is in AsyncStorage", async () => {
  await secureStorage.setItem(KEY, SESSION);

  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain("secret");
});

test("an interrupted write leaves the previous session whole", async () => {
  await secureStorage.setItem(KEY, SESSION);
  SecureStore.setItemAsync.mockRejectedValueOnce(new Error("interrupted"));

  await expect(secureStorage.setItem(KEY, "x".repeat(3000))).rejects.toThrow("interrupted");

  expect(await secureStorage.getItem(KEY)).toBe(SESSION);
});

test("a session left in the keychain by an uninstalled app is not restored", async () => {
  await secureStorage.setItem(KEY, SESSION);

  await AsyncStorage.clear();

  expect(await secureStorage.getItem(KEY)).toBeNull();
});

test("removing a rewritten session leaves nothing in the secure store", async () => {
  await secureStorage.setItem(KEY, SESSION);
  await secureStorage.setItem(KEY, "shorter");

  await secureStorage.removeItem(KEY);

  expect(SecureStore.values.size).toBe(0);
});
