export interface TextSelection {
  start: number;
  end: number;
}

export interface EditorText {
  text: string;
  selection: TextSelection;
}

const LINE_PREFIX_PATTERN = /^( *)(#{1,6} |> |[-*+] (?:\[[ xX]\] )?|\d+[.)] )?/;

const CLOSING_MARKS_PATTERN = /^[*_~]*$/;

/** Whitespace and the marks that the formatting bar inserts. */
const BLANK_BODY_PATTERN = /^[\s*_#>[\]-]*$/;

export const isBlankBody = (body: string) => BLANK_BODY_PATTERN.test(body);

const createCursor = (index: number): TextSelection => ({ start: index, end: index });
const getLineStart = (text: string, index: number) => text.slice(0, index).lastIndexOf('\n') + 1;

/** The text between the pair of `mark` that contains `index` or ends at it. */
function findMarkedRange(text: string, index: number, mark: string): TextSelection | null {
  const markPattern = mark.replaceAll('*', '\\*');
  const pairPattern = new RegExp(`(?<![\\p{L}\\p{N}](?=_))${markPattern}.*?${markPattern}`, 'gu');
  for (const match of text.matchAll(pairPattern)) {
    const endIndex = match.index + match[0].length;
    if (match.index < index && index <= endIndex)
      return { start: match.index + mark.length, end: endIndex - mark.length };
  }
  return null;
}

/** Without a selection, a mark starts formatted text at the cursor, or ends it. */
export function toggleInlineMark({ text, selection }: EditorText, mark: string): EditorText {
  const cursorIndex = selection.end;
  const range = selection.start === cursorIndex ? findMarkedRange(text, cursorIndex, mark) : null;
  if (!range) return toggleMarkPair({ text, selection }, mark);
  if (cursorIndex > range.end) return { text, selection: createCursor(range.end) };

  const before = text.slice(0, range.start - mark.length);
  const content = text.slice(range.start, range.end);
  const after = text.slice(range.end + mark.length);
  const words = content.trim();
  if (words === '' || !CLOSING_MARKS_PATTERN.test(text.slice(cursorIndex, range.end))) {
    return {
      text: before + content + after,
      selection: createCursor(Math.max(range.start, cursorIndex) - mark.length),
    };
  }
  const head = before + content.replace(words, () => mark + words + mark);
  return { text: head + after, selection: createCursor(head.length) };
}

/** Wraps the selection in `mark`, or unwraps it. Markdown does not allow a space just inside a mark. */
function toggleMarkPair({ text, selection }: EditorText, mark: string): EditorText {
  const selectedText = text.slice(selection.start, selection.end);
  const content = selectedText.trim();
  const start = selection.start + selectedText.indexOf(content);
  const before = text.slice(0, start);
  const after = text.slice(start + content.length);
  const isWrapped = before.endsWith(mark) && after.startsWith(mark);
  const head = isWrapped ? before.slice(0, -mark.length) : before + mark;
  const tail = isWrapped ? after.slice(mark.length) : mark + after;
  return {
    text: head + content + tail,
    selection: { start: head.length, end: head.length + content.length },
  };
}

/** Gives each selected line `prefix` in place of its current one, or removes it when all of them have it. */
export function toggleLinePrefix({ text, selection }: EditorText, prefix: string): EditorText {
  const startIndex = getLineStart(text, selection.start);
  const endIndex = `${text}\n`.indexOf('\n', Math.min(selection.end, text.length));
  const lines = text.slice(startIndex, endIndex).split('\n');
  const hasPrefix = lines.every((line) => LINE_PREFIX_PATTERN.exec(line)?.[2] === prefix);
  const block = lines
    .map((line) => line.replace(LINE_PREFIX_PATTERN, hasPrefix ? '$1' : `$1${prefix}`))
    .join('\n');
  return {
    text: text.slice(0, startIndex) + block + text.slice(endIndex),
    selection: createCursor(startIndex + block.length),
  };
}

/**
 * When `typedText` is `text` after Enter, continues the line's list or quote, or ends it at an empty item.
 * Null for any other edit.
 */
export function continueLinePrefix({ text, selection }: EditorText, typedText: string): EditorText | null {
  const before = text.slice(0, selection.start);
  const after = text.slice(selection.end);
  if (typedText !== `${before}\n${after}`) return null;
  const lineStart = getLineStart(text, selection.start);
  const [, indent = '', prefix] = LINE_PREFIX_PATTERN.exec(before.slice(lineStart)) ?? [];
  if (!prefix || prefix.startsWith('#')) return null;

  const isEmptyItem =
    before.slice(lineStart + indent.length + prefix.length).trim() === '' && /^(\n|$)/.test(after);
  const nextPrefix = prefix.replace(/\[[xX]\]/, '[ ]').replace(/\d+/, (number) => String(Number(number) + 1));
  const head = isEmptyItem ? `${before.slice(0, lineStart)}\n` : `${before}\n${indent}${nextPrefix}`;
  return { text: head + after, selection: createCursor(head.length) };
}
