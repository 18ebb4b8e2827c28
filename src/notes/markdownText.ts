import { stripMarkdown } from '@cuemark/domain';
import { truncateText } from '../utils/truncateText';

const PREVIEW_SOURCE_LENGTH = 300;
/** More than one line holds; text beyond it would be laid out and never shown. */
const MAX_PREVIEW_LENGTH = 120;

export function getBodyPreview(body: string): string {
  const lines = stripMarkdown(truncateText(body, PREVIEW_SOURCE_LENGTH)).split('\n');
  const preview = lines
    .map((line) => line.trim())
    .filter(Boolean)
    .join(' · ');
  return truncateText(preview, MAX_PREVIEW_LENGTH);
}
