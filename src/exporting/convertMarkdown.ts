import type { DocumentBlock, DocumentListItem } from '../documents';
import { type MarkdownBlock, type MarkdownSpan, parseMarkdown } from '../notes';

/** A document has no inline formatting, so what changes the meaning is written out. */
function joinSpans(spans: readonly MarkdownSpan[]): string {
  return spans
    .map(({ text, url, isStruck }, index) => {
      const hasHiddenUrl = url && url !== spans[index + 1]?.url && !url.endsWith(text);
      return (isStruck && text.trim() ? `[crossed out: ${text}]` : text) + (hasHiddenUrl ? ` (${url})` : '');
    })
    .join('');
}

function convertList(
  { startNumber, items }: Extract<MarkdownBlock, { kind: 'list' }>,
  depth: number,
): DocumentBlock[] {
  return items.flatMap(({ task, blocks }, index) => {
    const firstParagraph = blocks[0]?.kind === 'paragraph' ? blocks[0] : null;
    const item: DocumentListItem = {
      text: joinSpans(firstParagraph?.spans ?? []),
      depth,
      isChecked: task?.isChecked,
      number: startNumber === null ? undefined : startNumber + index,
    };
    return [
      { type: 'list', items: [item] },
      ...blocks.slice(firstParagraph ? 1 : 0).flatMap((block) => convertBlock(block, depth + 1)),
    ];
  });
}

function convertBlock(block: MarkdownBlock, depth: number): DocumentBlock[] {
  switch (block.kind) {
    case 'paragraph':
      return [{ type: 'paragraph', text: joinSpans(block.spans) }];
    case 'heading':
      return [{ type: 'heading', level: 2, text: joinSpans(block.spans) }];
    case 'code':
    case 'source':
      return [{ type: 'paragraph', text: block.text }];
    case 'rule':
      return [];
    case 'quote':
      return block.blocks.flatMap((child) => convertBlock(child, depth));
    case 'list':
      return convertList(block, depth);
    case 'table': {
      const [header = [], ...rows] = block.rows;
      return [
        {
          type: 'table',
          columns: header.map(({ spans, align }) => ({
            title: joinSpans(spans),
            alignment: align === 'right' ? 'end' : undefined,
          })),
          rows: rows.map((cells) => cells.map(({ spans }) => joinSpans(spans))),
        },
      ];
    }
  }
}

export function convertMarkdown(markdown: string): DocumentBlock[] {
  const blocks: DocumentBlock[] = [];
  let openItems: DocumentListItem[] | null = null;
  for (const block of parseMarkdown(markdown).flatMap((source) => convertBlock(source, 0))) {
    if (block.type !== 'list') {
      openItems = null;
      blocks.push(block);
      continue;
    }
    if (!openItems) blocks.push({ type: 'list', items: (openItems = []) });
    openItems.push(...block.items);
  }
  return blocks;
}
