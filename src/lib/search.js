function normalizeSearchText(text) {
  return text
    .normalize("NFD")
    .replace(/[\p{M}\s_.,/'’]/gu, "")
    .replace(/-(?!\d)/g, "")
    .toLowerCase();
}

/**
 * The `options` whose text contains every word of `query`, ignoring case, accents, spaces and punctuation. Those
 * whose label starts with the query come first.
 */
export function searchOptions(options, query) {
  const words = query.split(/\s+/).map(normalizeSearchText);
  const matches = options.filter(({ label, description, keywords }) => {
    const text = normalizeSearchText([label, description, keywords].join("|"));
    return words.every((word) => text.includes(word));
  });
  const isPrefixMatch = ({ label }) => normalizeSearchText(label).startsWith(words.join(""));
  return [...matches.filter(isPrefixMatch), ...matches.filter((option) => !isPrefixMatch(option))];
}
