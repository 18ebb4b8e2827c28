import {
  getMarkdownParser,
  groupBy,
  MAX_NAME_LENGTH,
  SECOND_MS,
  type TranscriptSegment,
} from '@cuemark/domain';
import { truncateText } from '../utils/truncateText';
import { createImportError } from './importErrors';

const MAX_CUE_COUNT = 20_000;
/** Cues that split a sentence are joined within these bounds. */
const MAX_GAP_MS = 1.5 * SECOND_MS;
const MAX_SEGMENT_DURATION_MS = 20 * SECOND_MS;
const DEFAULT_SPEAKER = 'Speaker 1';

const TIME_SOURCE = String.raw`(?:\d{1,3}:)?\d{1,2}:\d{1,2}(?:[.,]\d{1,9})?`;
const TIMING_PATTERN = new RegExp(String.raw`^(${TIME_SOURCE})\s*-->\s*(${TIME_SOURCE})(?:\s|$)`);
const BROKEN_TIMING_PATTERN = /^-?\d[\d:.,]*\s*(?:-+|[–—])>/;
const FILE_START_PATTERN = /^(?:WEBVTT\b|(?:\d+\s+)?\d+:[\d:.,]+\s*-->)/i;
const VOICE_PATTERN = /<v(?:\.[\w.-]+)?\s([^<>]*)>/;
/** The tags and style overrides of both formats. Other text in angle brackets was said or typed. */
const MARKUP_PATTERN = /<\/?(?:[bciuv]|font|lang|ruby|rt)(?:[\s.][^<>]*)?>|<\d[\d:.]*>|\{\\[^{}]*\}/gi;
const WORD_TIMING_PATTERN = /<\d[\d:.]*><c>/;
const SPEAKER_PREFIX_PATTERN = /^(?:(?:-|>>) ?)?\[?(\p{L}[^:：?![\]]{0,49})\]?(?:: |：)/u;
const SENTENCE_END_PATTERN = /[.!?…。！？؟।]["”’)]?$|\]$/;

type Utterance = Omit<TranscriptSegment, 'id'>;
type Cue = Pick<Utterance, 'startMs' | 'endMs'> & { lines: string[] };

function parseTime(text: string): number {
  const [clockTime = '', fraction = '0'] = text.split(/[.,]/);
  const seconds = clockTime.split(':').reduce((total, part) => total * 60 + Number(part), 0);
  return Math.round((seconds + Number(`0.${fraction}`)) * SECOND_MS);
}

/** Timing lines delimit the cues, because edited files lack blank lines or have extra ones. */
function readCues(text: string): Cue[] {
  const lines = text.split(/\r\n?|\n/).map((line) => line.trim());
  const isVtt = /^WEBVTT/i.test(text.trimStart());
  const cues: Cue[] = [];
  let isInComment = false;
  for (const [index, line] of lines.entries()) {
    const [, start, end] = TIMING_PATTERN.exec(line) ?? [];
    const previousLines = cues.at(-1)?.lines ?? [];
    if (start && end) {
      const hasIdentifier = isVtt
        ? lines[index - 1] && !lines[index - 2]
        : /^\d+$/.test(previousLines.at(-1) ?? '');
      if (hasIdentifier) previousLines.pop();
      cues.push({ startMs: parseTime(start), endMs: Math.max(parseTime(start), parseTime(end)), lines: [] });
      if (cues.length > MAX_CUE_COUNT)
        throw createImportError('import_subtitles_too_long', `cueCount exceeds ${MAX_CUE_COUNT}`);
    } else if (BROKEN_TIMING_PATTERN.test(line)) {
      throw createImportError('import_damaged', `The timing at lineIndex ${index} is invalid`);
    } else {
      if (!lines[index - 1]) isInComment = isVtt && /^NOTE(?:\s|$)/.test(line);
      if (line && !isInComment) previousLines.push(line);
    }
  }
  return cues;
}

/** Word-timed automatic captions scroll: each cue begins with the last line of the one before. */
function removeScrolledLines(cues: readonly Cue[]): Cue[] {
  return cues.map((cue, index) => {
    const previousLine = cues[index - 1]?.lines.at(-1)?.replace(MARKUP_PATTERN, '');
    return cue.lines[0] === previousLine ? { ...cue, lines: cue.lines.slice(1) } : cue;
  });
}

function toPlainText(payload: string): string {
  return payload
    .replace(MARKUP_PATTERN, '')
    .replace(/&#?\w+;/g, (entity) => getMarkdownParser().utils.unescapeAll(entity))
    .replace(/\s+/g, ' ')
    .trim();
}

/** `speaker` is empty without a voice tag. */
function splitVoices({ lines, ...times }: Cue): Utterance[] {
  const parts = ['', ...lines.join(' ').split(VOICE_PATTERN)].map(toPlainText);
  return parts.flatMap((text, index) =>
    index % 2 === 1 && text
      ? { speaker: truncateText(parts[index - 1] ?? '', MAX_NAME_LENGTH), ...times, text }
      : [],
  );
}

/** "Name: " names a speaker when it recurs or when most cues have such a prefix; "Step one: " does not. */
function assignSpeakers(utterances: readonly Utterance[]): Utterance[] {
  const prefixes = utterances.map(({ speaker, text }) =>
    speaker ? null : SPEAKER_PREFIX_PATTERN.exec(text),
  );
  const names = prefixes.flatMap((prefix) => prefix?.[1] ?? []);
  const occurrencesByName = groupBy(names, (name) => name);
  const isLabelled = names.length > Math.max(1, utterances.length / 2);
  let speaker = DEFAULT_SPEAKER;
  return utterances.map((utterance, index) => {
    const [prefix = '', name = ''] = prefixes[index] ?? [];
    const isSpeaker = name !== '' && (isLabelled || (occurrencesByName.get(name)?.length ?? 0) > 1);
    speaker = isSpeaker ? name.trim() : utterance.speaker || speaker;
    return { ...utterance, speaker, text: utterance.text.slice(isSpeaker ? prefix.length : 0).trim() };
  });
}

function joinSentences(utterances: readonly Utterance[]): TranscriptSegment[] {
  const segments: TranscriptSegment[] = [];
  let isSentenceOpen = false;
  for (const utterance of utterances) {
    const { speaker, startMs, endMs, text } = utterance;
    const segment = segments.at(-1);
    if (
      isSentenceOpen &&
      segment?.speaker === speaker &&
      startMs - segment.endMs <= MAX_GAP_MS &&
      endMs - segment.startMs <= MAX_SEGMENT_DURATION_MS
    )
      Object.assign(segment, { endMs: Math.max(endMs, segment.endMs), text: `${segment.text} ${text}` });
    else segments.push({ id: `cue-${segments.length}`, ...utterance });
    isSentenceOpen = !SENTENCE_END_PATTERN.test(text);
  }
  return segments;
}

export const isSubtitleText = (text: string) => FILE_START_PATTERN.test(text.trimStart());

/** Reads SubRip or WebVTT. */
export function parseSubtitles(text: string): TranscriptSegment[] {
  const cues = readCues(text).sort((left, right) => left.startMs - right.startMs);
  const utterances = (WORD_TIMING_PATTERN.test(text) ? removeScrolledLines(cues) : cues).flatMap(splitVoices);
  if (utterances.length === 0) throw createImportError('import_damaged', 'text has no cue with a payload');
  return joinSentences(assignSpeakers(utterances));
}
