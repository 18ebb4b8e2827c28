import type { Token } from 'markdown-it';

/** Text with uniform formatting. Spans do not nest, so no text can make rendering recurse. */
export interface MarkdownSpan {
  text: string;
  isBold: boolean;
  isItalic: boolean;
  isStruck: boolean;
  isCode: boolean;
  url: string | null;
}

export function readSpans(inlineTokens: readonly Token[]): MarkdownSpan[] {
  const spans: MarkdownSpan[] = [];
  const depthByTag: Record<string, number> = {};
  let linkUrl: string | null = null;
  for (const token of inlineTokens) {
    const { type, tag, nesting, content } = token;
    depthByTag[tag] = (depthByTag[tag] ?? 0) + nesting;
    if (tag === 'a') linkUrl = nesting > 0 ? String(token.attrGet('href')) : null;
    // An image is a link too: fetching it would tell its host that the note was opened.
    const imageUrl = type === 'image' ? String(token.attrGet('src')) : null;
    const text = tag === 'br' ? '\n' : content || imageUrl;
    if (!text) continue;
    spans.push({
      text,
      isBold: Boolean(depthByTag.strong),
      isItalic: Boolean(depthByTag.em),
      isStruck: Boolean(depthByTag.s),
      isCode: type === 'code_inline',
      url: linkUrl ?? imageUrl,
    });
  }
  return spans;
}
