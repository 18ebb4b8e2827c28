export interface TextSelection {
  start: number;
  end: number;
}

export interface EditorText {
  text: string;
  selection: TextSelection;
}

const LINE_PREFIX_PATTERN = /^( *)(#{1,6} |> |[-*+] (?:\[[ xX]\] )?|\d+[.)] )?/;

/** Wraps the selection in `mark`, or unwraps it. Markdown does not allow a space just inside a mark. */
export function toggleInlineMark({ text, selection }: EditorText, mark: string): EditorText {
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
  const startIndex = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const endIndex = `${text}\n`.indexOf('\n', Math.min(selection.end, text.length));
  const lines = text.slice(startIndex, endIndex).split('\n');
  const hasPrefix = lines.every((line) => LINE_PREFIX_PATTERN.exec(line)?.[2] === prefix);
  const block = lines
    .map((line) => line.replace(LINE_PREFIX_PATTERN, hasPrefix ? '$1' : `$1${prefix}`))
    .join('\n');
  const cursorIndex = startIndex + block.length;
  return {
    text: text.slice(0, startIndex) + block + text.slice(endIndex),
    selection: { start: cursorIndex, end: cursorIndex },
  };
}
