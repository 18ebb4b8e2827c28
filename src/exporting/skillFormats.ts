import { type SkillContent, type SkillItem, stripMarkdown } from '@cuemark/domain';
import { formatOffset } from '../utils/format';
import { escapeMarkdown, formatSection, formatTable, joinBlocks } from './markdownSyntax';

const LIST_MARK_PATTERN = /^(?:[-*+]|\d+[.)]) /;
/** Text after the end of a table row or of a code fence would break it. */
const CLOSED_BLOCK_PATTERN = /(?:\||```)$/;

function formatItems(items: readonly SkillItem[], listMark: string, includesTimes: boolean): string {
  const blocks = items.map(({ markdown, text, startMs, isUncited }) => {
    // A model can copy markup from the recording: other readers would run its HTML and fetch its images.
    const block = markdown?.replace(/\\*(<|!(?=\[))/g, '\\$1') ?? listMark + escapeMarkdown(text);
    const hasTime = includesTimes && !isUncited && !CLOSED_BLOCK_PATTERN.test(block);
    return hasTime ? `${block} (${formatOffset(startMs)})` : block;
  });
  return blocks
    .map((block, index) =>
      [block, blocks[index - 1] ?? ''].every((text) => LIST_MARK_PATTERN.test(text)) ? block : `\n${block}`,
    )
    .join('\n')
    .trim();
}

function formatQuiz(items: readonly SkillItem[]): string {
  const formatColumn = (key: 'text' | 'answer') =>
    items.map((item, index) => `- (${index + 1}) ${escapeMarkdown(item[key] ?? '')}`).join('\n');
  return joinBlocks([formatColumn('text'), formatSection(3, 'Answers', formatColumn('answer'))]);
}

export function formatSkillMarkdown(content: SkillContent, { includesTimes = true } = {}): string {
  switch (content.format) {
    case 'list':
      return content.entries.some(({ answer }) => answer)
        ? formatQuiz(content.entries)
        : formatItems(content.entries, '- ', includesTimes);
    case 'table':
      return joinBlocks([
        formatTable(
          content.columns,
          content.rows.map((row) => row.cells),
        ),
        escapeMarkdown(stripMarkdown(content.footnote ?? '')),
      ]);
    case 'markdown':
      return joinBlocks(
        content.sections.map(({ heading, items }) =>
          formatSection(3, heading, formatItems(items, '', includesTimes)),
        ),
      );
  }
}

/** Plain text without times, ready to paste into an e-mail or a message. */
export function formatSkillText(content: SkillContent): string {
  if (content.format === 'table')
    return joinBlocks(
      content.rows.map(({ cells }) =>
        cells.map((cell, index) => `${content.columns[index]}: ${cell}`).join('\n'),
      ),
    );
  return stripMarkdown(
    formatSkillMarkdown(content, { includesTimes: false }).replace(/^( *)[-*+] /gm, '$1• '),
  );
}
