/** The JSON value of `key`. Resolves to null if it is missing or unreadable, so that the app still starts. */
export function readStoredValue(storage, key) {
  return storage
    .getItem(key)
    .then(JSON.parse)
    .catch(() => null);
}
