import type { Token } from 'markdown-it';
import { memoizeByText } from '../language/memoizeByText';
import { COMPARISON_PATTERN, getMarkdownParser } from './markdownParser';

const BLOCK_PREFIX_PATTERN = /^[ \t>]*(?:#{1,6} |[-*+] (?:\[[ xX]\](?: |$))?|(?:```\w*|[-*_]{3,})$)?/;
const INLINE_MARK_PATTERN = /[*_`\\]|~~|\]\(/;
/** The second group is a run of words without marks, outside any URL and its scheme. */
const WORD_RUN_PATTERN = /((?:^| )[*_~`[]*)(\p{L}(?:[\p{L}\d ,.'’-]*\p{L})?)(?![\p{L}:])/gu;
/** Like a word run, a placeholder starts and ends with a letter. */
const PLACEHOLDER_PATTERN = /a\uffff(\d+)a/g;

const stripTemplate = memoizeByText((template) => {
  const parser = getMarkdownParser();
  const tokens: Token[] = [];
  // Unlike `parseInline`, this skips the search for bare links, which changes no text.
  parser.inline.parse(template, parser, {}, tokens);
  return tokens.map(({ content }) => content).join('');
});

/** The parser is slow, so lines that differ only in their word runs share one parse. */
function stripLine(line: string): string {
  const text = COMPARISON_PATTERN.test(line) ? line : line.replace(BLOCK_PREFIX_PATTERN, '');
  if (!INLINE_MARK_PATTERN.test(text)) return text;
  const wordRuns: string[] = [];
  const template = text.replace(
    WORD_RUN_PATTERN,
    (_, prefix: string, wordRun: string) => `${prefix}a\uffff${wordRuns.push(wordRun) - 1}a`,
  );
  return stripTemplate(template).replace(
    PLACEHOLDER_PATTERN,
    (placeholder, index: string) => wordRuns[Number(index)] ?? placeholder,
  );
}

/** Drops the marks for previews, snippets and passages. */
export function stripMarkdown(markdown: string): string {
  return markdown
    .split(/\r\n?|\n/)
    .map(stripLine)
    .join('\n');
}
