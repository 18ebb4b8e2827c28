/** Text without a match is printable ASCII with single spaces, which needs no Unicode normalisation. */
const SLOW_FOLD_PATTERN = /[^ -~]| {2}/;

/** Characters that Unicode does not decompose, and what people type for them. */
const CHARACTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '\u02bc': "'",
  '\u2010': '-',
};
const FOLDED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(CHARACTER_FOLDS).join('')}]`, 'g');

/** The first stage of `foldText`. Stored ids and sort keys derive from it, so its result must never change. */
export function toStoredKey(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();
}

/** Comparison form of `text`: lower case, without accents or repeated whitespace. `Søren` gives `soren`. */
export function foldText(text: string): string {
  if (!SLOW_FOLD_PATTERN.test(text)) return text.toLowerCase().trim();
  return toStoredKey(text).replace(FOLDED_CHARACTER_PATTERN, (character) => CHARACTER_FOLDS[character] ?? '');
}
