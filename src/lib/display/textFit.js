// Upper estimates for the bold system fonts, in em. The first match applies.
const CHARACTER_WIDTHS = [
  [/\p{M}/u, 0],
  [/[ .,:;'!iljI]/, 0.3],
  [/[MWmw]/, 0.95],
  [/[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}\p{Extended_Pictographic}]/u, 1.1],
  [/\p{Lu}/u, 0.72],
  [/\d/, 0.64],
  [/./u, 0.58],
];

export function estimateTextWidth(text, fontSize) {
  const getWidthEm = (character) => CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))[1];
  return fontSize * [...text].reduce((widthEm, character) => widthEm + getWidthEm(character), 0);
}

/**
 * The largest font size up to `maxFontSize` at which each of `texts` fits `width` on one line. It is estimated and
 * not measured, so that a call has its final size in its first frame.
 */
export function fitFontSize(texts, width, maxFontSize) {
  return Math.min(maxFontSize, ...texts.map((text) => width / estimateTextWidth(text, 1)));
}
