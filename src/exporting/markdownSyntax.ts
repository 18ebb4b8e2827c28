import { type AiItem, type AiSection, getItemWarning } from '@cuemark/domain';
import { formatOffset } from '../utils/format';

/** Plain `text` as one line of Markdown that renders literally. */
export function escapeMarkdown(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/[\\`*_[\]<>|~#]|&(?=\w+;)|^[-+=]/g, '\\$&')
    .replace(/^(\d+)([.)])(?= |$)/, '$1\\$2');
}

export function joinBlocks(blocks: readonly string[]): string {
  return blocks.filter(Boolean).join('\n\n');
}

/** Empty when `content` is. */
export function formatSection(headingLevel: number, title: string, content: string): string {
  return content && joinBlocks([title && `${'#'.repeat(headingLevel)} ${escapeMarkdown(title)}`, content]);
}

export function formatItem(
  item: Pick<AiItem, 'text' | 'startMs' | 'speaker'> & { isDoubtful?: boolean; isOutdated?: boolean },
): string {
  const warning = getItemWarning(item);
  return [
    `${escapeMarkdown(item.text)} (${formatOffset(item.startMs)})`,
    escapeMarkdown(item.speaker ?? ''),
    warning && `*${warning}*`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function formatList(items: readonly Pick<AiItem, 'text' | 'startMs'>[]): string {
  return items.map((item) => `- ${formatItem(item)}`).join('\n');
}

export function formatListSections(sections: readonly AiSection[]): string {
  return joinBlocks(sections.map(({ heading, items }) => formatSection(3, heading, formatList(items))));
}

export function formatTable(columns: readonly string[], rows: readonly string[][]): string {
  const formatRow = (cells: readonly string[]) => `| ${cells.map(escapeMarkdown).join(' | ')} |`;
  return [formatRow(columns), `|${' --- |'.repeat(columns.length)}`, ...rows.map(formatRow)].join('\n');
}
