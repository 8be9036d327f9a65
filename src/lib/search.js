function normalizeSearchText(text) {
  return text
    .normalize("NFD")
    .replace(/[\p{M}\s_.,/'’]/gu, "")
    .replace(/-(?!\d)/g, "")
    .toLowerCase();
}

/** Whether `text` contains every word of `query`, ignoring case, accents, spaces and punctuation. */
export function matchesSearch(text, query) {
  const normalizedText = normalizeSearchText(text);
  return query.split(/\s+/).every((word) => normalizedText.includes(normalizeSearchText(word)));
}
