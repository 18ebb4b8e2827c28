import { foldText } from '@cuemark/domain';

export const TAG_SEPARATOR = /[,，、\n]/;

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
