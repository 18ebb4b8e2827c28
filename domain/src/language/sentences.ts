const DEFAULT_MAX_SENTENCE_LENGTH = 400;
/** Only this much text on each side decides a boundary, which keeps splitting linear. */
const CONTEXT_LENGTH = 16;

const CANDIDATE_PATTERN = /\n|[。？！]["”』」）]*(?![。？！])|[.?!।؟]["'”’)]{0,2}(?=\s|[\u3041-\u9fff])/g;
const TERMINATOR_PATTERN = /[.?!।؟。？！]["'”’)』」）]{0,2}$/;
const ABBREVIATION_PATTERN = /\b(?:Mrs?|Ms|Dr|Prof|St|vs|approx|e\.g|i\.e)\.$/;
/** "J.", "a.m.", "U.S.", "etc." and an ellipsis occur both inside and at the end of a sentence. */
const AMBIGUOUS_END_PATTERN =
  /(?:(?:^|[\s(])[A-Z]|\b[A-Za-z]\.[A-Za-z]|\b(?:etc|Inc|Ltd|Co|Ave|Rd|sq|ft))\.$/;
/** German and Danish write the day as an ordinal: "am 3. März". */
const ORDINAL_DATE_PATTERN =
  /\b\d{1,2}\.\n(?:januar|februar|märz|marts|april|ma[ij]|ju[nl]i|august|september|oktober|november|de[cz]ember)\b/i;
const SENTENCE_START_PATTERN =
  /^(?:I|We|You|He|She|It|They|The|This|That|There|Then|And|But|So|Or|If|Is|Are|Do|Does|Can|Could|Would|What|Wh(?:en|ere|o|y|ich)|How|Let|Please|Okay|Yes|Yeah|No|Our|My|An?|Thanks?)\b(?!\.)/;

/** Whether `text` ends a sentence. `nextText`, where it is known, settles "9:30 a.m." before "to 5:00 p.m.". */
export function endsSentence(text: string, nextText?: string): boolean {
  const tail = text.trimEnd().slice(-CONTEXT_LENGTH);
  if (!TERMINATOR_PATTERN.test(tail) || ABBREVIATION_PATTERN.test(tail)) return false;
  const head = nextText?.trimStart().slice(0, CONTEXT_LENGTH);
  if (!head) return true;
  if (AMBIGUOUS_END_PATTERN.test(tail)) return SENTENCE_START_PATTERN.test(head);
  if (ORDINAL_DATE_PATTERN.test(`${tail.slice(-4)}\n${head}`)) return false;
  if (/\bNo\.$/.test(tail)) return !/^\d{1,3}(?![\d,.])/.test(head);
  // Some recognisers write no capitals, so only an ellipsis or a quotation continues in lower case.
  return !/^\p{Ll}/u.test(head) || !/(?:\.\.|["'”’)])$/.test(tail);
}

/** Cuts at the last space, or else the last comma, that keeps each piece within `maxLength`. */
export function splitAtLength(text: string, maxLength: number): string[] {
  const pieces: string[] = [];
  let startIndex = 0;
  while (text.length - startIndex > maxLength) {
    const window = text.slice(startIndex, startIndex + maxLength).replace(/[\ud800-\udbff]$/, '');
    const length = Math.max(...[' ', '，', '、'].map((separator) => window.lastIndexOf(separator))) + 1;
    pieces.push(text.slice(startIndex, (startIndex += length || window.length || maxLength)));
  }
  return [...pieces, text.slice(startIndex)].map((piece) => piece.trim()).filter(Boolean);
}

/** The trimmed sentences of `text`; a line break also ends one. `maxLength` bounds text without punctuation. */
export function splitSentences(text: string, maxLength = DEFAULT_MAX_SENTENCE_LENGTH): string[] {
  const sentences: string[] = [];
  let startIndex = 0;
  for (const { 0: terminator, index } of text.matchAll(CANDIDATE_PATTERN)) {
    const endIndex = index + terminator.length;
    const tail = text.slice(Math.max(startIndex, endIndex - CONTEXT_LENGTH), endIndex);
    if (terminator !== '\n' && !endsSentence(tail, text.slice(endIndex, endIndex + CONTEXT_LENGTH))) continue;
    sentences.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  sentences.push(text.slice(startIndex));
  return sentences.flatMap((sentence) => splitAtLength(sentence, maxLength));
}
