import { splitWords } from '@cuemark/domain';
import { isContentWord } from './words';

const listFormat = new Intl.ListFormat('en-GB');

export function capitalizeFirst(text: string): string {
  return /^\p{Ll}\p{Lu}/u.test(text) ? text : text.charAt(0).toUpperCase() + text.slice(1);
}

/** Lower-cases the first word unless it is a content word, which may be a name. */
export function lowerCaseFirst(text: string): string {
  if (/^I\b/.test(text) || isContentWord(splitWords(text)[0] ?? '')) return text;
  return text.charAt(0).toLowerCase() + text.slice(1);
}

export function removeEndPunctuation(text: string): string {
  return text.replace(/[\s.,;:!?…–—-]{1,8}$/, '');
}

export function formatSentence(text: string): string {
  if (/(?:[?!。？！]|[.?!]["”])$/.test(text)) return capitalizeFirst(text);
  const body = removeEndPunctuation(text);
  return body && `${capitalizeFirst(body)}.`;
}

export function formatList(phrases: string[]): string {
  return listFormat.format(phrases);
}

/** Cuts at a word boundary; the result, with its ellipsis, has at most `maxLength` characters. */
export function truncateAtWord(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const spaceIndex = text.lastIndexOf(' ', maxLength - 1);
  const prefix = text.slice(0, spaceIndex > 0 ? spaceIndex : maxLength - 1).replace(/\p{Surrogate}$/u, '');
  return `${removeEndPunctuation(prefix)}…`;
}

export const MAX_TITLE_LENGTH = 60;

/** A subject as a heading: "the budget and the launch" becomes "Budget and launch". */
export function formatTitle(subject: string): string {
  const title = removeEndPunctuation(subject.trim()).replace(/(?<=^|, | and )(?:the|an?) /g, '');
  return truncateAtWord(capitalizeFirst(title), MAX_TITLE_LENGTH);
}
