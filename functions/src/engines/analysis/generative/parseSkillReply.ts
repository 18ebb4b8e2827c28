import {
  getMarkdownParser,
  type SkillItem,
  type SkillOutputFormat,
  splitStems,
  stripMarkdown,
} from '@cuemark/domain';
import type { Recording } from './recording';

type Token = ReturnType<ReturnType<typeof getMarkdownParser>['parse']>[number];

/** `[12]`, `[12, 15]`, `[12-15]` or `[line 12]`, unless it is the text of a link. */
const CITATION_PATTERN = /[ \t]?[[【](?:lines? )?\d{1,5}(?: ?[,;，、–-] ?\d{1,5})*[\]】](?!\()/gi;
/** Markdown would discard a citation after a row's last cell. */
const CITATION_AFTER_ROW_PATTERN = /\| ?(\[[\d, -]+\]) *$/gm;
/** Models often put a whole Markdown reply in a code fence. */
const FENCE_PATTERN = /^```(?:markdown|md)?\n([^]*?)(?:\n```)?$/;

const removeCitations = (markdown: string) => markdown.replace(CITATION_PATTERN, '').trim();
const toPlainText = (markdown: string) => stripMarkdown(removeCitations(markdown));

/** Plays from the cited segment that has most words in common with the text; in a translation, from the first. */
function createItem(markdown: string, { lines, input }: Recording): SkillItem {
  const text = toPlainText(markdown);
  const stems = new Set(splitStems(text));
  const citedNumbers = new Set(markdown.match(CITATION_PATTERN)?.join().match(/\d+/g));
  const [closestPart] = [...citedNumbers]
    .flatMap((number) => lines[Number(number) - 1]?.parts ?? [])
    .map((part) => ({
      ...part,
      score: new Set(splitStems(part.text).filter((stem) => stems.has(stem))).size,
    }))
    .sort((left, right) => right.score - left.score);
  const segment = closestPart?.segment ?? input.segments[0];
  if (!segment) throw new RangeError('segments must contain at least 1 segment, received 0');
  return {
    text,
    startMs: segment.startMs,
    segmentIds: [segment.id],
    ...(!closestPart && { isUncited: true }),
  };
}

function createTable(tokens: readonly Token[], recording: Recording) {
  const allRows: string[][] = [];
  for (const { type, content } of tokens) {
    if (type === 'table_close') break;
    if (type === 'tr_open') allRows.push([]);
    if (type === 'inline') allRows.at(-1)?.push(content.replace(/<br ?\/?>/g, '\n'));
  }
  const [header = [], ...rows] = allRows;
  // A column that held only citations is now empty.
  const hasText = header.map((_, index) => rows.some((row) => toPlainText(row[index] ?? '')));
  const getCells = (row: string[]) => row.filter((_, index) => hasText[index]).map(toPlainText);
  return {
    columns: getCells(header),
    rows: rows.map((row) => {
      const cells = getCells(row);
      return { ...createItem(row.join(' '), recording), text: cells.filter(Boolean).join(' – '), cells };
    }),
  };
}

/** Divides a Markdown reply into items with timestamps. A reply that is not the one requested table stays a document. */
export function parseSkillReply(reply: string, format: SkillOutputFormat, recording: Recording) {
  const markdown = (FENCE_PATTERN.exec(reply.trim())?.[1] ?? reply).replace(
    CITATION_AFTER_ROW_PATTERN,
    '$1 |',
  );
  const sourceLines = markdown.split(/\r\n?|\n/);
  const tokens = getMarkdownParser().parse(markdown, {});

  const [table, ...otherTables] = tokens.filter(({ type }) => type === 'table_open');
  if (format === 'table' && table?.map && otherTables.length === 0) {
    const footnote = removeCitations(sourceLines.slice(table.map[1]).join('\n'));
    return { format, ...createTable(tokens, recording), ...(footnote && { footnote }) };
  }
  // Each item of a list has its own citation, so it is a block of its own.
  const items = tokens
    .filter(({ type, level }) =>
      type === 'list_item_open' ? level === 1 : level === 0 && !type.includes('_list_'),
    )
    .flatMap(({ map }) => (map ? sourceLines.slice(...map).join('\n') : []))
    .filter(removeCitations)
    .map((source) => ({ ...createItem(source, recording), markdown: removeCitations(source) }));
  return format === 'list'
    ? { format, entries: items }
    : { format: 'markdown' as const, sections: [{ heading: '', items }] };
}
