function normalizeSearchText(text) {
  return text
    .normalize("NFD")
    .replace(/[\p{M}\s_.,/'’]/gu, "")
    .replace(/-(?!\d)/g, "")
    .toLowerCase();
}

/** The `options` whose text contains every word of `query`, ignoring case, accents, spaces and punctuation. */
export function searchOptions(options, query) {
  const words = query.split(/\s+/).map(normalizeSearchText);
  return options.filter(({ label, description, keywords }) => {
    const text = normalizeSearchText([label, description, keywords].join(" "));
    return words.every((word) => text.includes(word));
  });
}
