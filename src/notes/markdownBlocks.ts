import { COMPARISON_PATTERN, getMarkdownParser, OPERATOR_PATTERN } from '@cuemark/domain';
import type { Token } from 'markdown-it';
import { type MarkdownSpan, readSpans } from './markdownSpans';

/** Deeper blocks have no width left on a phone. */
const MAX_DEPTH = 8;
const MAX_COLUMN_COUNT = 30;
/** The empty cells that the parser may add to short rows, in all tables of a text. */
const MAX_ADDED_CELL_COUNT = 1000;
const TASK_PATTERN = /^\[([ xX])\](?: |$)/;
const LINE_PATTERN = /[^\r\n]*(?:\r\n?|\n)?/g;
/** Code spans and URLs come first, so that an operator inside them does not match. */
const ESCAPE_PATTERN = new RegExp(`\`[^\`]*\`|://\\S*|(${OPERATOR_PATTERN.source})`, 'gu');

export interface MarkdownTask {
  label: string;
  isChecked: boolean;
  lineIndex: number;
}

export interface MarkdownListItem {
  task: MarkdownTask | null;
  blocks: MarkdownBlock[];
}

export interface MarkdownCell {
  spans: MarkdownSpan[];
  align: 'center' | 'right' | undefined;
}

export type MarkdownBlock =
  | { kind: 'paragraph'; spans: MarkdownSpan[] }
  | { kind: 'heading'; level: number; spans: MarkdownSpan[] }
  | { kind: 'code' | 'source'; text: string }
  | { kind: 'rule' }
  | { kind: 'quote'; blocks: MarkdownBlock[] }
  | { kind: 'list'; startNumber: number | null; items: MarkdownListItem[] }
  | { kind: 'table'; rows: MarkdownCell[][] };

interface TokenNode {
  token: Token;
  children: TokenNode[];
}

/** Each line keeps its terminator. */
const splitLines = (markdown: string): string[] => markdown.match(LINE_PATTERN) ?? [];
const tokenizeMarkdown = (markdown: string) =>
  getMarkdownParser().parse(markdown, { tableCellBudget: MAX_ADDED_CELL_COUNT });

function buildTree(tokens: readonly Token[]): TokenNode[] {
  const roots: TokenNode[] = [];
  const siblingStack = [roots];
  for (const token of tokens) {
    const node = { token, children: [] };
    if (token.nesting < 0) siblingStack.pop();
    else siblingStack.at(-1)?.push(node);
    if (token.nesting > 0) siblingStack.push(node.children);
  }
  return roots;
}

const readNodeSpans = ({ children }: TokenNode) => readSpans(children[0]?.token.children ?? []);

function readCell(node: TokenNode): MarkdownCell {
  const style = node.token.attrGet('style');
  const align = (['center', 'right'] as const).find((value) => style === `text-align:${value}`);
  return { spans: readNodeSpans(node), align };
}

function readListItem({ children }: TokenNode, lines: readonly string[], depth: number): MarkdownListItem {
  const blocks = children.map((child) => readBlock(child, lines, depth));
  const spans = blocks[0]?.kind === 'paragraph' ? blocks[0].spans : [];
  const inlineToken = children[0]?.children[0]?.token;
  const [, box] = TASK_PATTERN.exec(inlineToken?.content ?? '') ?? [];
  if (!box || !spans[0] || !inlineToken?.map) return { task: null, blocks };
  spans[0].text = spans[0].text.replace(TASK_PATTERN, '');
  const label = spans.map(({ text }) => text).join('');
  return { task: { label, isChecked: box !== ' ', lineIndex: inlineToken.map[0] }, blocks };
}

function readBlock(node: TokenNode, lines: readonly string[], depth: number): MarkdownBlock {
  const { token, children } = node;
  const [startIndex, endIndex] = token.map ?? [0, 0];
  const readSource = (): MarkdownBlock => ({
    kind: 'source',
    text: lines.slice(startIndex, endIndex).join('').trim(),
  });
  if (depth > MAX_DEPTH) return readSource();
  switch (token.type) {
    case 'paragraph_open':
      return { kind: 'paragraph', spans: readNodeSpans(node) };
    case 'heading_open':
      return { kind: 'heading', level: Number(token.tag.slice(1)), spans: readNodeSpans(node) };
    case 'fence':
    case 'code_block':
      return { kind: 'code', text: token.content.trimEnd() };
    case 'hr':
      return { kind: 'rule' };
    case 'blockquote_open':
      if (COMPARISON_PATTERN.test(lines[startIndex] ?? '')) return readSource();
      return { kind: 'quote', blocks: children.map((child) => readBlock(child, lines, depth + 1)) };
    case 'bullet_list_open':
    case 'ordered_list_open':
      return {
        kind: 'list',
        startNumber: token.tag === 'ol' ? Number(token.attrGet('start') ?? 1) : null,
        items: children.map((child) => readListItem(child, lines, depth + 1)),
      };
    case 'table_open': {
      const rows = children.flatMap((section) => section.children);
      if (rows.some((row) => row.children.length > MAX_COLUMN_COUNT)) return readSource();
      return { kind: 'table', rows: rows.map((row) => row.children.map(readCell)) };
    }
    default:
      return readSource();
  }
}

/** A block that exceeds a limit has kind `source`: its lines as typed. */
export function parseMarkdown(markdown: string): MarkdownBlock[] {
  const lines = splitLines(markdown);
  return buildTree(tokenizeMarkdown(markdown)).map((node) => readBlock(node, lines, 0));
}

/** Ticks or clears `task` in the `markdown` that it was parsed from. */
export function toggleTask(markdown: string, { isChecked, lineIndex }: MarkdownTask): string {
  return splitLines(markdown)
    .map((line, index) => (index === lineIndex ? line.replace(/\[[ xX]\]/, isChecked ? '[ ]' : '[x]') : line))
    .join('');
}

/** Escapes the marks that are text here but formatting in other Markdown readers. */
export function escapeOperators(markdown: string): string {
  if (!/[*~>]/.test(markdown)) return markdown;
  const lines = splitLines(markdown);
  const isCodeLine = lines.map(() => false);
  for (const { tag, map } of tokenizeMarkdown(markdown))
    if (tag === 'code' && map) isCodeLine.fill(true, ...map);
  const escapeLine = (line: string) =>
    line
      .replace(COMPARISON_PATTERN, (prefix) => prefix.replace('>', '\\>'))
      .replace(ESCAPE_PATTERN, (match, operator?: string) => operator?.replace(/./g, '\\$&') ?? match);
  return lines.map((line, index) => (isCodeLine[index] ? line : escapeLine(line))).join('');
}
