import {
  type Attachment,
  getMarkerLabel,
  getNoteTitle,
  type ResolvedNote,
  SCENARIO_LABELS,
  toCalendarDate,
  type TranscriptSegment,
} from '@cuemark/domain';
import { getTranslatedTranscript } from '../analysis';
import { escapeOperators } from '../notes';
import { formatDuration, formatOffset } from '../utils/format';
import { escapeMarkdown, formatList, formatSection, joinBlocks } from './markdownSyntax';
import { formatOutputMarkdown, formatTodoList, OUTPUT_TITLES } from './outputMarkdown';

export interface NoteDocument extends ResolvedNote {
  clientName?: string;
  attachments?: readonly Attachment[];
}

function formatDetails({ note, clientName }: NoteDocument): string {
  const details = {
    Date: toCalendarDate(note.createdAt, note.timeZone),
    Type: SCENARIO_LABELS[note.scenario],
    Length: note.audio && formatDuration(note.durationMs),
    Client: clientName,
    Tags: note.tags.join(', '),
  };
  return Object.entries(details)
    .flatMap(([label, value]) => (value ? `- ${label}: ${escapeMarkdown(value)}` : []))
    .join('\n');
}

function formatOutputs({ outputs, todos }: NoteDocument): string[] {
  // The to-do records also hold the ticks, and exist without an output.
  return Object.entries(OUTPUT_TITLES).flatMap(([kind, title]) =>
    kind === 'todos'
      ? formatSection(2, title, formatTodoList(todos))
      : outputs.filter((output) => output.kind === kind).map(formatOutputMarkdown),
  );
}

function formatSegment({ speaker, startMs, text }: TranscriptSegment): string {
  return `**${escapeMarkdown(speaker)}** (${formatOffset(startMs)}): ${escapeMarkdown(text)}`;
}

function formatTranslation(noteDocument: NoteDocument): string {
  const translation = getTranslatedTranscript(noteDocument);
  if (!translation) return '';
  return formatSection(2, translation.title, joinBlocks(translation.segments.map(formatSegment)));
}

export function formatNoteMarkdown(noteDocument: NoteDocument): string {
  const { note, segments, attachments = [] } = noteDocument;
  const markers = note.markers.map((marker) => ({ text: getMarkerLabel(marker), startMs: marker.atMs }));
  const blocks = [
    `# ${escapeMarkdown(getNoteTitle(note))}`,
    formatDetails(noteDocument),
    formatSection(2, 'Notes', escapeOperators(note.body.trimEnd())),
    ...formatOutputs(noteDocument),
    formatSection(2, 'Markers', formatList(markers)),
    formatSection(
      2,
      'Attachments',
      attachments.map(({ fileName }) => `- ${escapeMarkdown(fileName)}`).join('\n'),
    ),
    formatSection(2, 'Transcript', joinBlocks(segments.map(formatSegment))),
    formatTranslation(noteDocument),
  ];
  return `${joinBlocks(blocks)}\n`;
}
