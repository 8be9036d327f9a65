import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";
import { getReactNativePersistence } from "firebase/auth";

// Some iOS versions refuse values over 2 KB, and a code point takes up to 4 bytes.
const CHUNK_PATTERN = /[^]{1,500}/gu;

const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const EMPTY_MANIFEST = { slot: 0, chunkKeys: [] };

const getManifestKey = (key) => `secure:${key}`;

async function readManifest(key) {
  return JSON.parse(await AsyncStorage.getItem(getManifestKey(key))) ?? EMPTY_MANIFEST;
}

function deleteChunks({ chunkKeys }) {
  return Promise.all(chunkKeys.map((chunkKey) => SecureStore.deleteItemAsync(chunkKey, STORE_OPTIONS)));
}

/**
 * Key-value storage in expo-secure-store. The list of a value's chunks is in AsyncStorage, so that a session left in
 * the iOS keychain by an uninstalled app is not restored. Writes alternate between two slots and replace that list
 * last, so that a power cut leaves the previous value whole.
 */
export const secureStorage = {
  async getItem(key) {
    const { chunkKeys } = await readManifest(key);
    const chunks = await Promise.all(chunkKeys.map((chunkKey) => SecureStore.getItemAsync(chunkKey, STORE_OPTIONS)));
    return chunks.length > 0 && !chunks.includes(null) ? chunks.join("") : null;
  },

  async setItem(key, value) {
    const previousManifest = await readManifest(key);
    const slot = 1 - previousManifest.slot;
    const chunks = value.match(CHUNK_PATTERN);
    // SecureStore keys allow only these characters, and Firebase's key contains others.
    const chunkKeys = chunks.map((_, index) => `${key.replace(/[^\w.-]/g, "_")}.${slot}.${index}`);
    await Promise.all(chunks.map((chunk, index) => SecureStore.setItemAsync(chunkKeys[index], chunk, STORE_OPTIONS)));
    await AsyncStorage.setItem(getManifestKey(key), JSON.stringify({ slot, chunkKeys }));
    await deleteChunks(previousManifest);
  },

  async removeItem(key) {
    const manifest = await readManifest(key);
    await AsyncStorage.removeItem(getManifestKey(key));
    await deleteChunks(manifest);
  },
};

export function createSecureAuthPersistence() {
  return getReactNativePersistence(secureStorage);
}
