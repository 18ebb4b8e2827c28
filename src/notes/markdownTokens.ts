import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import { logError } from '../utils/logError';

const TASK_PREFIX_PATTERN = /^[ \t>]*(?:(?:[-*+]|\d+[.)])[ \t]+)+\[(?=[ xX]\] )/gm;

/** Without extensions, the lexer produces only its own token types. */
export function narrowTokens(tokens: readonly Token[] = []): readonly MarkedToken[] {
  return tokens as MarkedToken[];
}

export function parseMarkdown(markdown: string): Token[] {
  try {
    return Lexer.lex(markdown, { gfm: true, breaks: true });
  } catch (error) {
    // Thousands of nested quotes overflow the lexer's stack.
    logError('Parsing Markdown', error);
    return [{ type: 'text', raw: markdown, text: markdown }];
  }
}

function listTasks(tokens: readonly Token[]): Tokens.ListItem[] {
  return narrowTokens(tokens).flatMap((token) => {
    if (token.type === 'blockquote') return listTasks(token.tokens);
    if (token.type !== 'list') return [];
    return token.items.flatMap((item) => [...(item.task ? [item] : []), ...listTasks(item.tokens)]);
  });
}

/** Ticks or clears `task`, an item of `tokens`, in the `markdown` that they were parsed from. */
export function toggleTask(markdown: string, tokens: readonly Token[], task: Tokens.ListItem): string {
  const taskIndex = listTasks(tokens).indexOf(task);
  // Tokens have no source offsets and code can contain lines that look like tasks, so each candidate is verified.
  for (const match of [...markdown.matchAll(TASK_PREFIX_PATTERN)].slice(taskIndex)) {
    const index = match.index + match[0].length;
    const candidate = markdown.slice(0, index) + (task.checked ? ' ' : 'x') + markdown.slice(index + 1);
    if (listTasks(parseMarkdown(candidate))[taskIndex]?.checked !== task.checked) return candidate;
  }
  return markdown;
}
