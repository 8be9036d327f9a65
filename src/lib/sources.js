// A source is a plain description of a document or a query. Equal sources have equal keys and share one listener.

export function createDocumentSource(path) {
  return { type: "document", path, isPersisted: true, key: path, storageKey: path };
}

/**
 * `filters` is a list of `[field, operator, value]` and `orderBy` a list of `[field, direction]`. With `isPersisted`,
 * the last result is saved on the device.
 */
export function createQuerySource(path, { filters = [], orderBy = [], limit = null, isPersisted = true } = {}) {
  const createKey = (keyFilters) => JSON.stringify([path, keyFilters, orderBy, limit]);
  return {
    type: "query",
    path,
    filters,
    orderBy,
    limit,
    isPersisted,
    key: createKey(filters),
    // Without businessDate, each day's result overwrites the previous day's, so storage does not grow.
    storageKey: createKey(filters.filter(([field]) => field !== "businessDate")),
  };
}
