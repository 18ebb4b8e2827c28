import type { AiItem, Chapter } from '../analysis';
import { endsSentence } from '../language';
import type { ResolvedItem, Revision } from './resolvedNote';
import type { SourceChanges } from './sourceChanges';

/** A shorter beginning of a line is a label of its own. */
const MIN_SHORTENED_LENGTH = 40;

const trimEnding = (text: string) => text.replace(/[.…]$/, '');

/** The label before the copied text, such as "Tom: ". Null when `item` is no copy of `original`. */
function findCopyPrefix(item: AiItem, original: AiItem): string | null {
  if (item.startMs !== original.startMs) return null;
  const [text, originalText] = [trimEnding(item.text), trimEnding(original.text)];
  if (text.endsWith(`: ${originalText}`)) return text.slice(0, -originalText.length);
  const isShortened = text.length >= MIN_SHORTENED_LENGTH && originalText.startsWith(text);
  return text === originalText || isShortened ? '' : null;
}

export function findRevision(item: AiItem, revisions: readonly Revision[]): Revision | undefined {
  return revisions.find(({ original }) => findCopyPrefix(item, original) !== null);
}

/** Resolves an item that may repeat a line of another output. The result is empty once that line is deleted. */
export function resolveCopy<Item extends ResolvedItem>(
  item: Item,
  revisions: readonly Revision[],
  changes: SourceChanges,
): (Item & ResolvedItem)[] {
  const resolvedItem = changes.resolveItem(item);
  const revision = findRevision(item, revisions);
  if (!revision) return [resolvedItem];
  const { original, current } = revision;
  if (!current) return [];
  const prefix = findCopyPrefix(item, original) ?? '';
  const ownerPrefix = current.speaker ? `${current.speaker}: ` : '';
  const text = current.text === original.text ? item.text.slice(prefix.length) : current.text;
  const { target, isDoubtful, isOutdated } = current;
  return [
    {
      ...resolvedItem,
      text: (prefix === `${original.owner}: ` ? ownerPrefix : prefix) + text,
      ...(item.speaker && { speaker: current.speaker }),
      target,
      isDoubtful,
      isOutdated,
    },
  ];
}

/** Replaces a chapter's generated title where it is all of `text`, or its label. */
export function replaceChapterTitle(text: string, chapterRevisions: readonly Revision[]): string {
  const revision = chapterRevisions.find(({ original }) => `${text}: `.startsWith(`${original.text}: `));
  if (!revision) return text;
  const remainder = text.slice(revision.original.text.length);
  return revision.current ? revision.current.text + remainder : remainder.slice(': '.length);
}

/** Applies the edits and deletions of the lines that a chapter's summary repeats as whole sentences. */
export function reviseChapterSummary(
  { summary, startMs, endMs }: Chapter,
  revisions: readonly Revision[],
): string {
  let text = ` ${summary} `;
  for (const { original, current } of revisions) {
    const isChanged =
      current?.text !== original.text && original.startMs >= startMs && original.startMs < endMs;
    if (isChanged && endsSentence(original.text, ''))
      text = text.replace(` ${original.text} `, () => (current ? ` ${current.text} ` : ' '));
  }
  return text.trim();
}
