import { stripMarkdown } from '@cuemark/domain';
import { truncateText } from '../utils/truncateText';

const PREVIEW_SOURCE_LENGTH = 300;

export function getBodyPreview(body: string): string {
  const lines = stripMarkdown(truncateText(body, PREVIEW_SOURCE_LENGTH)).split('\n');
  return lines
    .map((line) => line.trim())
    .filter(Boolean)
    .join(' · ');
}
