import { MINUTE_MS, toCalendarDate } from '@cuemark/domain';
import { formatList } from '../../analysis/text/formatting';
import { createRecordLine, type Findings } from '../answer';
import type { Knowledge, Passage, Source } from '../knowledge';
import { quotePassage } from '../retrieval/quoteHits';
import { formatAbsoluteDate } from './dateRange';
import { formatCountHeading } from './filters';
import { QuestionScanner } from './QuestionScanner';
import { consumeNoteSelection, NOTE_NOUN_PATTERN } from './selectNotes';

const MAX_NOTE_COUNT = 5;
const MAX_SUMMARY_LINE_COUNT = 5;
const DECISION_PATTERN = /\b(?:(?:key |main )?decisions?|decided?|agreed?|conclusions?|outcomes?)\b/;
const SUMMARY_PATTERN =
  /\b(?:summar\w+|sum up|recap|overview|(?:(?:key|main) )?(?:points|topics|takeaways)|happened|discuss(?:ed)?|cover(?:ed)?|talk(?:ed)? about|about\W*$)/;
/** "… about the venue" asks for a subject within the notes, even when a title has the same word. */
const TOPIC_PATTERN = /\b(?:about|regarding) (?!in\b|with\b|at\b|during\b|today|yesterday|last\b|this\b)\w/;

async function readOutputLines(source: Source, kind: Passage['kind'], maxCount: number) {
  const passages = await source.readPassages();
  const outputPassages = passages.filter((passage) => passage.kind === kind);
  // A note that has no summary is represented by its beginning.
  const selectedPassages =
    kind === 'summary' && outputPassages.length === 0 ? passages.slice(0, 1) : outputPassages;
  const step = Math.max(1, selectedPassages.length / maxCount);
  return selectedPassages
    .filter((_, index) => index % step < 1)
    .map((passage) => quotePassage(source, passage));
}

/** The summary or the decisions of whole notes: "Summarise my last meeting", "What did we decide yesterday?". */
export async function describeNotes(knowledge: Knowledge, question: string): Promise<Findings | null> {
  const scanner = new QuestionScanner(question);
  if (scanner.has(TOPIC_PATTERN)) return null;
  const isAboutDecisions = scanner.consume(DECISION_PATTERN) !== null;
  if (!scanner.consume(SUMMARY_PATTERN) && !isAboutDecisions) return null;
  scanner.consume(
    /\b(?:made?|make|taken|reached|recent(?:ly)?|so far|short|brief|quick|entire|discussion|team|group|this client)\b/,
  );
  const noteSources = consumeNoteSelection(scanner, knowledge)?.noteSources ?? [];
  const latestSources = noteSources.slice(0, MAX_NOTE_COUNT);
  const kind = isAboutDecisions ? 'decisions' : 'summary';
  const maxCount = isAboutDecisions ? Infinity : Math.ceil(MAX_SUMMARY_LINE_COUNT / latestSources.length);
  const lines = (
    await Promise.all(latestSources.map((source) => readOutputLines(source, kind, maxCount)))
  ).flat();
  const heading =
    noteSources.length > MAX_NOTE_COUNT
      ? `From the latest ${MAX_NOTE_COUNT} of ${noteSources.length} notes:`
      : null;
  return lines.length > 0 ? { heading, lines } : null;
}

async function readSpeakerList(source: Source): Promise<string> {
  const passages = await source.readPassages();
  return formatList([...new Set(passages.flatMap(({ speaker }) => speaker || []))]);
}

function formatNoteDuration({ notes }: Knowledge, { target }: Source): string {
  const note = notes.find(({ id }) => target.kind === 'note' && id === target.noteId);
  return note?.durationMs ? `${Math.max(1, Math.round(note.durationMs / MINUTE_MS))} min` : '';
}

/** "Who was in the festival meeting?", "How long was my last lecture?". */
export async function describeRecordings(knowledge: Knowledge, question: string): Promise<Findings | null> {
  const scanner = new QuestionScanner(question);
  const match = scanner.consume(
    /^(?:(how long)|who (?:spoke|attended|took part|was (?:there|present|in|at|on)))\b/,
  );
  const namesNote =
    scanner.has(NOTE_NOUN_PATTERN) ||
    (knowledge.focus?.kind === 'note' && scanner.getRemainingStems().length === 0);
  const selection = match && namesNote && consumeNoteSelection(scanner, knowledge);
  if (!selection) return null;
  const lineLists = selection.noteSources.slice(0, MAX_NOTE_COUNT).map(async (source) => {
    const detail = match[1] ? formatNoteDuration(knowledge, source) : await readSpeakerList(source);
    return detail ? [createRecordLine(source, [detail])] : [];
  });
  const lines = (await Promise.all(lineLists)).flat();
  return lines.length > 0 ? { heading: null, lines } : null;
}

/** "How many meetings did I record this week?", "When was my last visit with Maria?". */
export function listNotes(knowledge: Knowledge, question: string): Findings | null {
  const scanner = new QuestionScanner(question);
  const hasVerb = scanner.consume(/\brecord(?:ed)?\b/) !== null;
  if (knowledge.scope === 'products' || !(hasVerb || scanner.has(NOTE_NOUN_PATTERN))) return null;
  if (
    !scanner.has(
      /^(?:how many|which|list|show|find|when|any|what (?:did (?:i|we)|\w+s\b(?<!does))|do (?:i|we) have)/,
    )
  )
    return null;
  scanner.consume(/\b(?:made?|make|take|took|linked|tagged|this client|(?<!most )recent)\b/);
  const selection = consumeNoteSelection(scanner, knowledge);
  if (!selection) return null;
  const { noun, filters, isLatest, noteSources } = selection;
  return {
    heading:
      isLatest && noteSources.length > 0
        ? null
        : formatCountHeading(noteSources.length, { singular: noun, plural: `${noun}s` }, filters),
    lines: noteSources.map((source) =>
      createRecordLine(source, [formatAbsoluteDate(toCalendarDate(source.createdAt, knowledge.timeZone))]),
    ),
  };
}
