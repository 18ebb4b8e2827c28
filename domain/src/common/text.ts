/** Lower case, without Latin accents. */
export function foldCaseAndAccents(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Comparison form of `text`: lower case, without Latin accents or repeated whitespace. */
export function normalizeText(text: string): string {
  return foldCaseAndAccents(text)
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();
}
