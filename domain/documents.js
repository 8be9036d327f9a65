/**
 * Converts a document snapshot of either Firestore SDK to a plain object with its `id`, or to null if the document
 * does not exist. Timestamps become epoch milliseconds, the only time representation outside Firestore.
 */
export function parseSnapshot(snapshot) {
  const fields = snapshot.data();
  if (!fields) return null;
  const entries = Object.entries(fields).map(([name, value]) => [name, value?.toMillis ? value.toMillis() : value]);
  return { ...Object.fromEntries(entries), id: snapshot.id };
}

export function parseQuerySnapshot(querySnapshot) {
  return querySnapshot.docs.map(parseSnapshot);
}
