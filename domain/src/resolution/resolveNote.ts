import { type AiOutput, createOutputSource, findOutput, getEditChecksum } from '../analysis';
import { applyCorrections, isEffectiveEdit } from '../notes';
import { applyEdits, citeMoment, resolveChapters } from './applyEdits';
import { reviseChapterSummary } from './copies';
import { compareByStart } from './matchItems';
import type { NoteRecords, ResolvedNote } from './resolvedNote';
import { resolveOutput } from './resolveOutput';
import { resolveSummary } from './resolveSummary';
import { resolveTodos, toTodoLine } from './resolveTodos';
import { compareSources, inferSource, type SourceChanges } from './sourceChanges';

const EMPTY_SUMMARY = { overview: '', sections: [] };

/** Applies the owner's corrections, speaker names, edits and to-dos to the server's transcript and outputs. */
export function resolveNote(records: NoteRecords): ResolvedNote {
  const { note, originalSegments, originalOutputs, corrections } = records;
  const edits = records.edits.filter(isEffectiveEdit);
  const segments = applyCorrections(originalSegments, corrections, note.speakerNames);
  const currentSource = createOutputSource(note, corrections);

  // The outputs of one generation share their source, and comparing it visits every segment.
  const changesBySource = new Map<string, SourceChanges>();
  function getChanges(output: AiOutput | undefined): SourceChanges {
    const source = output ? (output.source ?? inferSource(output, records)) : currentSource;
    const key = JSON.stringify(source);
    const changes =
      changesBySource.get(key) ?? compareSources(source, currentSource, originalSegments, segments);
    changesBySource.set(key, changes);
    return changes;
  }
  const createContext = (output: AiOutput | undefined) => ({ edits, segments, changes: getChanges(output) });

  const todoOutput = findOutput(originalOutputs, 'todos');
  const { todos, revisions: todoRevisions } = resolveTodos(
    records,
    todoOutput?.content.todos ?? [],
    getChanges(todoOutput),
  );

  const decisionOutput = findOutput(originalOutputs, 'decisions');
  const decisionLines = applyEdits(
    'decision',
    decisionOutput?.content.decisions ?? [],
    createContext(decisionOutput),
  );
  const decisions = [...decisionLines.keptLines, ...decisionLines.addedLines].sort(compareByStart);

  const chapterOutput = findOutput(originalOutputs, 'chapters');
  const { chapters: titledChapters, revisions: chapterRevisions } = resolveChapters(
    chapterOutput?.content.chapters ?? [],
    createContext(chapterOutput),
  );

  const summaryOutput = findOutput(originalOutputs, 'summary');
  const outcomes = {
    scenario: note.scenario,
    revisions: [...decisionLines.revisions, ...todoRevisions],
    addedDecisions: decisionLines.addedLines,
    addedTodos: todos
      .filter(({ segmentIds }) => segmentIds.length === 0)
      .map((todo) => toTodoLine({ ...todo, segmentIds: citeMoment(segments, todo.startMs).segmentIds })),
  };
  const { summary, revisions: summaryRevisions } = resolveSummary(
    summaryOutput?.content ?? EMPTY_SUMMARY,
    outcomes,
    createContext(summaryOutput),
  );

  const revisions = [...outcomes.revisions, ...summaryRevisions];
  const { resolveText } = getChanges(chapterOutput);
  const chapters = titledChapters.map((chapter) => ({
    ...chapter,
    summary: resolveText(reviseChapterSummary(chapter, revisions)),
  }));
  const view = { note, segments, todos, decisions, chapters, summary };
  const outputs = originalOutputs.map((output) => {
    const changes = getChanges(output);
    const editChecksum = output.source?.editChecksum;
    const hasNewEdits = editChecksum !== undefined && editChecksum !== getEditChecksum(edits, records.todos);
    return {
      ...resolveOutput(output, { ...view, revisions, chapterRevisions, changes }),
      isOutdated: changes.isOutdated || hasNewEdits,
    };
  });
  const speakers = [...new Set(segments.map(({ speaker }) => speaker))];
  return { ...view, originalSegments, originalOutputs, speakers, outputs };
}
