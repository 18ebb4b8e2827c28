import {
  type DocumentBlock,
  type DocumentListItem,
  type DocumentModel,
  getListMarker,
  getSenderLines,
} from './documentModel';

const joinLines = (lines: readonly (string | undefined)[]) => lines.filter(Boolean).join('\n');

function formatListItem(item: DocumentListItem): string {
  const { text, caption, depth = 0 } = item;
  return `${'  '.repeat(depth)}${getListMarker(item)} ${text}${caption ? ` (${caption})` : ''}`;
}

function formatBlock(block: DocumentBlock): string {
  switch (block.type) {
    case 'heading':
      return block.level === 1 ? `\n${block.text}` : block.text;
    case 'paragraph':
      return joinLines([block.caption, block.text]);
    case 'list':
      return joinLines(block.items.map(formatListItem));
    case 'table':
      // Columns do not align in the proportional font of a message.
      return block.rows
        .map((row) =>
          joinLines(block.columns.map(({ title }, index) => row[index] && `${title}: ${row[index]}`)),
        )
        .join('\n\n');
  }
}

/** Text without markup, ready to paste into an e-mail or a message. */
export function formatPlainText({ title, details = [], blocks, sender }: DocumentModel): string {
  const parts = [
    joinLines([title, ...details.map(({ label, value }) => `${label}: ${value}`)]),
    ...blocks.map(formatBlock),
    sender && `\n${joinLines([sender.name, ...getSenderLines(sender)])}`,
  ];
  return `${parts.filter(Boolean).join('\n\n')}\n`;
}
