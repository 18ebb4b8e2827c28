import { foldText } from '@cuemark/domain';

/** A comma that groups digits, as in "$300,000" or "3,00,000", separates nothing. */
const TAG_SEPARATOR = /[，、\n]|(?<!\d),|,(?!(?:\d\d,)*\d{3}(?!\d))/;
/** After a digit, only the following characters tell what a comma is. */
export const CERTAIN_SEPARATOR = /[，、\n]|(?<!\d),|,\D/;

export function includesTag(tags: readonly string[], tag: string): boolean {
  return tags.some((existingTag) => foldText(existingTag) === foldText(tag));
}

/** Appends the comma-separated entries of `text`, skipping blanks and duplicates that differ in case or accents. */
export function appendTags(tags: readonly string[], text: string): string[] {
  const result = [...tags];
  for (const entry of text.split(TAG_SEPARATOR)) {
    const tag = entry.trim();
    if (tag !== '' && !includesTag(result, tag)) result.push(tag);
  }
  return result;
}
