import { stripMarkdown } from '@cuemark/domain';
import { truncateText } from '../utils/truncateText';

const PREVIEW_SOURCE_LENGTH = 300;
/** More than one line holds; text beyond it would be laid out and never shown. */
const MAX_PREVIEW_LENGTH = 120;
/** Bounds the views that one render creates for a very long text. */
const PAGE_LENGTH = 12_000;

/** The first `pageCount` pages, to the end of a line unless that is more than a page further. */
export function getLeadingPages(markdown: string, pageCount: number): string {
  const text = truncateText(markdown, (pageCount + 1) * PAGE_LENGTH);
  const lineEndIndex = text.indexOf('\n', pageCount * PAGE_LENGTH);
  return lineEndIndex < 0 ? text : text.slice(0, lineEndIndex + 1);
}

export function getBodyPreview(body: string): string {
  const lines = stripMarkdown(truncateText(body, PREVIEW_SOURCE_LENGTH)).split('\n');
  const preview = lines
    .map((line) => line.trim())
    .filter(Boolean)
    .join(' · ');
  return truncateText(preview, MAX_PREVIEW_LENGTH);
}

/** The body as plain text, without its empty lines. */
export function listBodyLines(body: string): string[] {
  return stripMarkdown(body).split('\n').filter(Boolean);
}
