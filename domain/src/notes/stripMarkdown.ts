import { COMPARISON_PATTERN, getMarkdownParser } from './markdownParser';

const BLOCK_PREFIX_PATTERN = /^[ \t>]*(?:#{1,6} |[-*+] (?:\[[ xX]\](?: |$))?|(?:```\w*|[-*_]{3,})$)?/;
const INLINE_MARK_PATTERN = /[*_`\\]|~~|\]\(/;

function stripLine(line: string): string {
  const text = COMPARISON_PATTERN.test(line) ? line : line.replace(BLOCK_PREFIX_PATTERN, '');
  if (!INLINE_MARK_PATTERN.test(text)) return text;
  const [inlineToken] = getMarkdownParser().parseInline(text, {});
  return (inlineToken?.children ?? []).map(({ content }) => content).join('');
}

/** Drops the marks for previews, snippets and passages. Only lines with inline marks are parsed. */
export function stripMarkdown(markdown: string): string {
  return markdown
    .split(/\r\n?|\n/)
    .map(stripLine)
    .join('\n');
}
