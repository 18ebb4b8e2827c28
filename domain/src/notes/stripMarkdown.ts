const BLOCK_PREFIX_PATTERN = /^[ \t>]*(?:#{1,6} |(?:[-*+]|\d+[.)]) (?:\[[ xX]\] )?)?/gm;
const INLINE_MARK_PATTERN = /\*{1,3}(?=\S)|(?<=\S)\*{1,3}|\b_{1,2}|_{1,2}\b|~~|`/g;

/** Drops the common marks for previews and snippets, line by line and far faster than parsing. */
export function stripMarkdown(markdown: string): string {
  return markdown.replace(BLOCK_PREFIX_PATTERN, '').replace(INLINE_MARK_PATTERN, '');
}
