/** Characters for which both files in assets/fonts have a glyph: Latin, Greek, Cyrillic and punctuation. */
const PRINTABLE_PATTERN =
  /^[ -~¡-žƏƠơƯưǄ-ǜǺ-țəʻʼΆΈ-ΊΌΎ-ΡΣ-ώЁ-яё-џҐґẞẠ-ỹ‐‒-―‘-‚“-„†-•…′″⁰⁴-⁹₀-₉€™⅓⅔⅛-⅞←-↓−≈≠≤≥]*$/u;
const EMOJI_PATTERN = /[\p{Extended_Pictographic}\p{Regional_Indicator}]/u;
const REPEATED_PLACEHOLDER_PATTERN =
  /(\[(?:emoji|symbol|text in another script)\])(?: ?\1)+/g;

const graphemeSegmenter = new Intl.Segmenter('en-US');

function convertGrapheme(grapheme: string): string {
  if (PRINTABLE_PATTERN.test(grapheme)) {
    return grapheme;
  }
  const baseCharacters = grapheme.normalize('NFKD').replace(/\p{M}/gu, '');
  if (PRINTABLE_PATTERN.test(baseCharacters)) {
    return baseCharacters;
  }
  if (EMOJI_PATTERN.test(grapheme)) {
    return '[emoji]';
  }
  return /\p{S}/u.test(grapheme) ? '[symbol]' : '[text in another script]';
}

/** Returns `text` as one line, with a placeholder for each run of characters that the font lacks. */
export function convertToPrintableText(text: string): string {
  const visibleText = text
    .normalize()
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ');
  return Array.from(graphemeSegmenter.segment(visibleText), ({ segment }) =>
    convertGrapheme(segment),
  )
    .join('')
    .replace(REPEATED_PLACEHOLDER_PATTERN, '$1');
}
