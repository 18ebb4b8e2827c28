import { COMPARISON_PATTERN, getMarkdownParser } from './markdownParser';

const BLOCK_PREFIX_PATTERN = /^[ \t>]*(?:#{1,6} |[-*+] (?:\[[ xX]\](?: |$))?|(?:```\w*|[-*_]{3,})$)?/;
const INLINE_MARK_PATTERN = /[*_`\\]|~~|\]\(/;
const UNMARKED_TEXT_SOURCE = '(?!\\s)[^*_`\\\\~[\\]/]+(?<!\\s)';
/** Whole words in one pair of marks or in a web link. A single `*` beside a digit can be an operator. */
const SIMPLE_SPAN_PATTERN = new RegExp(
  String.raw`(^| )(?:(\*\*|~~|[_\x60]|\*(?![^*]*\d))(${UNMARKED_TEXT_SOURCE})\2|\[(${UNMARKED_TEXT_SOURCE})\]\(https?://[\w./?=&#%-]+\))(?=[.,:;!?]?(?: |$))`,
  'g',
);

function stripLine(line: string): string {
  const text = COMPARISON_PATTERN.test(line) ? line : line.replace(BLOCK_PREFIX_PATTERN, '');
  if (!INLINE_MARK_PATTERN.test(text)) return text;
  const strippedText = text.replace(SIMPLE_SPAN_PATTERN, '$1$3$4');
  if (!INLINE_MARK_PATTERN.test(strippedText)) return strippedText;
  const [inlineToken] = getMarkdownParser().parseInline(text, {});
  return (inlineToken?.children ?? []).map(({ content }) => content).join('');
}

/** Drops the marks for previews, snippets and passages. The parser, which is slow, gets only lines with other than simple spans. */
export function stripMarkdown(markdown: string): string {
  return markdown
    .split(/\r\n?|\n/)
    .map(stripLine)
    .join('\n');
}
