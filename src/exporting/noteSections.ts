import {
  findOutput,
  foldText,
  getItemWarning,
  getMarkerLabel,
  OUTDATED_LABEL,
  type ResolvedItem,
  type ResolvedNote,
  type ResolvedSection,
  type ResolvedTodo,
  type TranscriptSegment,
} from '@cuemark/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getTranslatedTranscript } from '../analysis';
import type { DocumentBlock, DocumentListItem } from '../documents';
import { formatOffset } from '../utils/format';
import { convertMarkdown } from './convertMarkdown';
import { OUTPUT_TITLES } from './outputMarkdown';
import { formatSkillMarkdown } from './skillFormats';

/** A longer turn continues in another paragraph, with its own time. */
const MAX_TURN_LENGTH = 600;

export interface NoteSection {
  id: string;
  title: string;
  blocks: DocumentBlock[];
}

const joinCaption = (...parts: (string | null | undefined)[]) => parts.filter(Boolean).join(' · ');
const createParagraph = (text = ''): DocumentBlock[] => (text ? [{ type: 'paragraph', text }] : []);
const createList = (items: DocumentListItem[]): DocumentBlock[] =>
  items.length > 0 ? [{ type: 'list', items }] : [];
const toListItem = (item: ResolvedItem) => ({
  text: item.text,
  caption: joinCaption(item.speaker, getItemWarning(item)),
});
const getComparisonKey = (text: string) => foldText(text).replace(/[\s"“”…]+|[.!。]["”]?$/g, '');

function addHeading(text: string, blocks: DocumentBlock[]): DocumentBlock[] {
  return text && blocks.length > 0 ? [{ type: 'heading', level: 2, text }, ...blocks] : blocks;
}

function toTodoItem(todo: ResolvedTodo): DocumentListItem {
  const dueLabel = todo.dueDate && `Due ${format(parseISO(todo.dueDate), 'EEE d MMM yyyy')}`;
  return {
    text: todo.text,
    isChecked: todo.done,
    caption: joinCaption(todo.assignee, dueLabel, getItemWarning(todo)),
  };
}

function createTurns(segments: readonly TranscriptSegment[]): DocumentBlock[] {
  const turns: TranscriptSegment[] = [];
  for (const segment of segments.filter(({ text }) => text.trim())) {
    const turn = turns.at(-1);
    if (turn?.speaker === segment.speaker && turn.text.length < MAX_TURN_LENGTH)
      turn.text += ` ${segment.text}`;
    else turns.push({ ...segment });
  }
  return turns.map(({ speaker, startMs, text }) => ({
    type: 'paragraph',
    caption: joinCaption(speaker, formatOffset(startMs)),
    text,
  }));
}

/** An item appears once: as an attendee or a to-do, else as a decision, else in the summary, else in the recap. */
function listMinutesSections({ speakers, summary, decisions, todos, outputs }: ResolvedNote): NoteSection[] {
  const listedKeys = new Set([...speakers, ...todos.map(({ text }) => text)].map(getComparisonKey));
  function listNewItems(items: readonly ResolvedItem[]): DocumentBlock[] {
    const newItems = items.filter(({ text }) => {
      const key = getComparisonKey(text);
      return !listedKeys.has(key) && listedKeys.add(key);
    });
    return createList(newItems.map(toListItem));
  }
  const isOwnItem = ({ target }: ResolvedItem) => target?.kind !== 'todo' && target?.kind !== 'decision';
  const listOwnItems = (sections: readonly ResolvedSection[] = []) =>
    sections.flatMap(({ heading, items }) => addHeading(heading, listNewItems(items.filter(isOwnItem))));

  const decisionBlocks = listNewItems(decisions);
  const recap = findOutput(outputs, 'recap')?.content;
  return [
    {
      id: 'summary',
      title: OUTPUT_TITLES.summary,
      blocks: [...createParagraph(summary.overview), ...listOwnItems(summary.sections)],
    },
    { id: 'decisions', title: OUTPUT_TITLES.decisions, blocks: decisionBlocks },
    { id: 'todos', title: OUTPUT_TITLES.todos, blocks: createList(todos.map(toTodoItem)) },
    {
      id: 'recap',
      title: OUTPUT_TITLES.recap,
      blocks: [...createParagraph(recap?.headline), ...listOwnItems(recap?.sections)],
    },
  ];
}

function listSkillSections({ outputs }: ResolvedNote): NoteSection[] {
  return outputs.flatMap(({ id, kind, content, isOutdated }) =>
    kind === 'skill'
      ? {
          id,
          title: isOutdated ? `${content.skillName} (${OUTDATED_LABEL})` : content.skillName,
          blocks: convertMarkdown(formatSkillMarkdown(content, { includesTimes: false })),
        }
      : [],
  );
}

function listTranscriptSections(resolvedNote: ResolvedNote): NoteSection[] {
  const transcript = { id: 'transcript', title: 'Transcript', blocks: createTurns(resolvedNote.segments) };
  const translation = getTranslatedTranscript(resolvedNote);
  if (!translation) return [transcript];
  return [
    transcript,
    { id: 'translation', title: translation.title, blocks: createTurns(translation.segments) },
  ];
}

/** The sections that have content, in document order. */
export function listNoteSections(resolvedNote: ResolvedNote): NoteSection[] {
  const { note, chapters } = resolvedNote;
  const sections: NoteSection[] = [
    ...listMinutesSections(resolvedNote),
    {
      id: 'chapters',
      title: OUTPUT_TITLES.chapters,
      blocks: chapters.map((chapter) => ({
        type: 'paragraph',
        caption: joinCaption(formatOffset(chapter.startMs), chapter.text, getItemWarning(chapter)),
        text: chapter.summary,
      })),
    },
    ...listSkillSections(resolvedNote),
    { id: 'body', title: 'Notes', blocks: convertMarkdown(note.body) },
    {
      id: 'markers',
      title: 'Markers',
      blocks: createList(
        note.markers.map((marker) => ({ text: getMarkerLabel(marker), caption: formatOffset(marker.atMs) })),
      ),
    },
    ...listTranscriptSections(resolvedNote),
  ];
  return sections.filter(({ blocks }) => blocks.length > 0);
}

/** Typed notes can be private remarks on a meeting, so they are preselected only without AI notes. */
export function getDefaultSectionIds(sections: readonly NoteSection[]): string[] {
  const ids = sections.map(({ id }) => id);
  const mainId = ['summary', 'decisions', 'body', 'transcript'].find((id) => ids.includes(id));
  return ids.filter((id) => [mainId, 'decisions', 'todos'].includes(id));
}
