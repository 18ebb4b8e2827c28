import MarkdownIt, { type StateInline } from 'markdown-it';

/** Marks that are arithmetic or a range rather than emphasis: `3*4`, `(a+b)*2`, `2**8`, `300~400k`. */
export const OPERATOR_PATTERN =
  /(?<=[\p{L}\p{N})\]%]|\d['"′″])\*(?=[\p{L}\p{N}\p{Sc}([])|(?<=\d ?)\*(?= ?\d)|(?<=\d)(?:\*\*|~~)(?=\d)|(?<![~\\])~(?!~)/u;
/** `>300k` is a comparison, not a quote. */
export const COMPARISON_PATTERN = /^\s*>[=\d\p{Sc}]/u;

const STICKY_OPERATOR_PATTERN = new RegExp(OPERATOR_PATTERN, 'uy');
const SAFE_URL_PATTERN = /^(https?|mailto|tel):/i;

function readOperator(state: StateInline, isSilent: boolean): boolean {
  STICKY_OPERATOR_PATTERN.lastIndex = state.pos;
  const [operator] = STICKY_OPERATOR_PATTERN.exec(state.src) ?? [];
  if (!operator) return false;
  if (!isSilent) state.pending += operator;
  state.pos += operator.length;
  return true;
}

function createParser() {
  // The two disabled rules would hide typed text such as `[Anna]: yes`.
  const markdownIt = new MarkdownIt({ linkify: true }).disable(['reference', 'entity']);
  markdownIt.inline.ruler.before('strikethrough', 'operator', readOperator);
  markdownIt.linkify.set({ fuzzyLink: true });
  markdownIt.validateLink = (url) => SAFE_URL_PATTERN.test(url);
  markdownIt.normalizeLinkText = (text) => text;
  return markdownIt;
}

let parser: ReturnType<typeof createParser> | undefined;

/** The parser of note bodies. Its time is linear in the length of the text, and HTML stays text. */
export function getMarkdownParser() {
  return (parser ??= createParser());
}
