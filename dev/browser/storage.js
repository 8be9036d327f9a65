/** The AsyncStorage methods that the app uses, over the part of localStorage that belongs to `deviceName`. */
export function createBrowserStorage(deviceName) {
  const prefix = `${deviceName}/`;
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    multiRemove: async (keys) => keys.forEach((key) => localStorage.removeItem(prefix + key)),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
