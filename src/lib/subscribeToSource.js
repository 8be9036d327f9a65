import { collection, doc, limit, onSnapshot, orderBy, query, where } from "firebase/firestore";
import { parseSnapshot } from "../../domain/documents";

const MAX_DISJUNCTION_COUNT = 30;

// The change from a cached snapshot to an identical one from the server is a metadata change.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** One filter list per query that is needed to keep the first `in` filter within Firestore's disjunction limit. */
function splitFilters(filters) {
  const inFilter = filters.find(([, operator]) => operator === "in");
  if (!inFilter) return [filters];
  const [field, , values] = inFilter;
  return Array.from({ length: Math.ceil(values.length / MAX_DISJUNCTION_COUNT) }, (_, index) => {
    const chunk = values.slice(index * MAX_DISJUNCTION_COUNT, (index + 1) * MAX_DISJUNCTION_COUNT);
    return filters.map((filter) => (filter === inFilter ? [field, "in", chunk] : filter));
  });
}

function createQuery(db, source, filters) {
  return query(
    collection(db, source.path),
    ...filters.map((filter) => where(...filter)),
    ...source.orderBy.map((ordering) => orderBy(...ordering)),
    ...(source.limit ? [limit(source.limit)] : []),
  );
}

function compareDocuments(first, second, orderings) {
  const ordering = orderings.find(([field]) => first[field] !== second[field]);
  if (!ordering) return first.id < second.id ? -1 : 1;
  const [field, direction] = ordering;
  return (first[field] < second[field] ? -1 : 1) * (direction === "desc" ? -1 : 1);
}

function mergeResults(results, source) {
  const documents = results.flat();
  if (results.length > 1) documents.sort((first, second) => compareDocuments(first, second, source.orderBy));
  return source.limit ? documents.slice(0, source.limit) : documents;
}

/** Parses only the documents that changed, so the cost of an update does not depend on the size of the result. */
function applyChanges(documents, changes) {
  for (const { oldIndex, newIndex, doc: snapshot } of changes) {
    if (oldIndex !== -1) documents.splice(oldIndex, 1);
    if (newIndex !== -1) documents.splice(newIndex, 0, parseSnapshot(snapshot));
  }
}

function subscribeToQuery(db, source, { onData, onError }) {
  const parts = splitFilters(source.filters).map((filters) => ({ filters, documents: [], isSynchronized: false }));
  if (parts.length === 0) onData([]);

  function handleSnapshot(part, snapshot) {
    const changes = snapshot.docChanges();
    if (part.isSynchronized && changes.length === 0) return;
    applyChanges(part.documents, changes);
    part.isSynchronized ||= !snapshot.metadata.fromCache;
    if (!parts.every(({ isSynchronized }) => isSynchronized)) return;
    const results = parts.map(({ documents }) => documents);
    onData(mergeResults(results, source));
  }

  const unsubscribers = parts.map((part) =>
    onSnapshot(createQuery(db, source, part.filters), LISTEN_OPTIONS, (next) => handleSnapshot(part, next), onError),
  );
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

function subscribeToDocument(db, source, { onData, onError, onSyncChange }) {
  let wasFromCache;

  function handleSnapshot(snapshot) {
    const { fromCache } = snapshot.metadata;
    if (wasFromCache !== undefined && fromCache !== wasFromCache) onSyncChange();
    wasFromCache = fromCache;
    if (!fromCache) onData(parseSnapshot(snapshot));
  }

  return onSnapshot(doc(db, source.path), LISTEN_OPTIONS, handleSnapshot, onError);
}

/**
 * Listens to a source and returns the function that stops listening. `onData` is first called once the server has
 * answered: offline, the SDK yields an empty cached snapshot that must not replace saved data. `onSyncChange` is
 * called when the SDK loses or regains the server.
 */
export function subscribeToSource(db, source, observer) {
  return (source.type === "document" ? subscribeToDocument : subscribeToQuery)(db, source, observer);
}
