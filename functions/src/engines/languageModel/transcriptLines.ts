import {
  CARDINAL_WORD_SOURCE,
  endsSentence,
  isFunctionWord,
  isUnspacedText,
  splitWords,
  type TranscriptSegment,
} from '@cuemark/domain';
import { isEnglishTranscript } from '../common/isEnglishTranscript';
import { estimateTokenCount } from './tokens';

interface LinePart {
  segment: TranscriptSegment;
  /** The segment's text as the model reads it. */
  text: string;
  /** A listener's "Okay." with their code. It can be consent, and takes half the tokens of a line. */
  acknowledgement?: string;
}

/** Consecutive segments of one speaker. A model cites a line by its `number`, which counts from 1. */
export interface TranscriptLine {
  number: number;
  speakerCode: string;
  parts: LinePart[];
}

export interface NumberedTranscript {
  lines: TranscriptLine[];
  /** `S1`, `S2`, ... to the display name. The prefix is longer where the speech has such a word. */
  speakerByCode: Map<string, string>;
  isEnglish: boolean;
}

/** Keeps a citation without a quotation within about 30 seconds of its words. */
const MAX_LINE_LENGTH = 500;
const MAX_FALSE_START_LENGTH = 20;

const HESITATION_PATTERN = /(?<![\p{L}\d'-])(?:[Uu][hm]+|[Ee]rm?|[Ee]h|[Aa]h)(?![\p{L}'-]),? ?/gu;
/** A parenthetical phrase, or the first letter of an abandoned word. */
const FILLER_PATTERN =
  /(?<=^|, |\b(?:and|but|so|like) )(?:I mean|[Yy]ou know(?=,| I | we | it)),? |(?<=^|\D )([b-df-hj-tvw]) (?=\1)/g;
const STUTTER_PATTERN = new RegExp(
  String.raw`(?<![\w'])(?!(?:oh|one|${CARDINAL_WORD_SOURCE})\b)([a-z']{2,}(?: [a-z']+){0,2}|I(?: [a-z']+)?)(?: \1(?![\w']))+`,
  'gi',
);
const BACKCHANNEL_PATTERN =
  /^(?:(?:[hm]+m|uh|huh|oh|yeah|yep|yes|ok(?:ay)?|sure|(?:al)?right|so|well|and|but)\b\W*){1,4}$/i;
const CONSENT_PATTERN = /ye|ok|right|sure/i;

function removeHesitations(text: string): string {
  return text
    .replace(HESITATION_PATTERN, '')
    .replace(FILLER_PATTERN, '')
    .replace(STUTTER_PATTERN, '$1')
    .replace(/^[ ,.]+(?!\d)|[ ,]+(?=[.?!](?!\d))/g, '');
}

/** An interruption that ends before its first content word: "But if we". */
function isFalseStart(text: string): boolean {
  return (
    text.length <= MAX_FALSE_START_LENGTH &&
    !/[.?!]$|\b(?:no|not|never)\b|n't/i.test(text) &&
    splitWords(text).every(isFunctionWord)
  );
}

export function getLineText({ parts }: TranscriptLine): string {
  return parts
    .map(({ text, acknowledgement }) => (acknowledgement ? `${text} (${acknowledgement})` : text))
    .reduce((lineText, text) => (isUnspacedText(text) ? lineText + text : `${lineText} ${text}`));
}

export function formatLine(line: TranscriptLine): string {
  return `${line.number} ${line.speakerCode}: ${getLineText(line)}`;
}

/** Includes the separator of a JSON array. */
export function countLineTokens(line: TranscriptLine): number {
  return estimateTokenCount(formatLine(line)) + 1;
}

/** The transcript in few tokens: short speaker codes, joined turns and, in English, no hesitations. */
export function createTranscriptLines(segments: readonly TranscriptSegment[]): NumberedTranscript {
  const isEnglish = isEnglishTranscript(segments);
  const codePrefix = segments.some(({ text }) => /\bS ?\d/.test(text)) ? 'SPK' : 'S';
  // Without punctuation, the end of a sentence is unknown.
  const compactsTurns = isEnglish && segments.some(({ text }) => endsSentence(text));
  const codeBySpeaker = new Map<string, string>();
  const lines: TranscriptLine[] = [];
  for (const segment of [...segments].sort((left, right) => left.startMs - right.startMs)) {
    const text = (isEnglish ? removeHesitations(segment.text) : segment.text).replace(/\s+/g, ' ').trim();
    if (!/[\p{L}\p{N}]/u.test(text)) continue;
    const speakerCode = codeBySpeaker.get(segment.speaker) ?? `${codePrefix}${codeBySpeaker.size + 1}`;
    codeBySpeaker.set(segment.speaker, speakerCode);
    const line = lines.at(-1);
    const lastPart = line?.parts.at(-1);
    const isSameSpeaker = line?.speakerCode === speakerCode;
    if (compactsTurns && lastPart && !lastPart.text.endsWith('?')) {
      if (BACKCHANNEL_PATTERN.test(text)) {
        if (!isSameSpeaker && endsSentence(lastPart.text) && CONSENT_PATTERN.test(text))
          lastPart.acknowledgement ??= `${speakerCode}: ${text}`;
        continue;
      }
      if (!isSameSpeaker && isFalseStart(text)) continue;
    }
    if (isSameSpeaker && Buffer.byteLength(getLineText(line) + text) <= MAX_LINE_LENGTH)
      line.parts.push({ segment, text });
    else lines.push({ number: lines.length + 1, speakerCode, parts: [{ segment, text }] });
  }
  const speakerByCode = new Map([...codeBySpeaker].map(([speaker, code]) => [code, speaker]));
  return { lines, speakerByCode, isEnglish };
}
