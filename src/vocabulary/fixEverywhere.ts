import {
  foldText,
  getTermId,
  PROFILE_ID,
  type ResolvedNote,
  type TranscriptSegment,
  type VocabularyChange,
} from '@cuemark/domain';
import { stageTextCorrections } from '../analysis';
import type { LocalDatabase } from '../storage';
import type { Clock } from '../types';
import { stageVocabularyChange } from '../workspaces';
import type { LineFix, Replacement } from './replacements';

/** Corrects the lines and adds the spellings to the user's own vocabulary, atomically. Resolves to its undo. */
export async function fixEverywhere(
  database: LocalDatabase,
  clock: Clock,
  resolvedNote: ResolvedNote,
  fixes: readonly Pick<LineFix, 'segment' | 'text'>[],
  replacements: readonly Replacement[],
): Promise<() => Promise<void>> {
  const writeChanges = (segments: TranscriptSegment[], change: VocabularyChange) =>
    database.runTransaction((transaction) => {
      stageTextCorrections(database, transaction, resolvedNote, segments, clock.now());
      stageVocabularyChange(database, transaction, clock, change);
    });
  const savedTerms = replacements.map(({ original, spelling }) => ({
    text: spelling,
    soundsLike: foldText(original) === foldText(spelling) ? null : original,
  }));
  const termIds = savedTerms.map(({ text }) => getTermId(text));
  const previousTerms = database.getTable('profiles').get(PROFILE_ID)?.vocabulary ?? [];
  await writeChanges(
    fixes.map(({ segment, text }) => ({ ...segment, text })),
    { savedTerms, removedIds: [] },
  );

  return () => {
    const corrections = database.getTable('corrections').findBy('noteId', resolvedNote.note.id);
    const textById = new Map(corrections.map(({ segmentId, text }) => [segmentId, text]));
    // A line that was edited again keeps that edit.
    const uneditedFixes = fixes.filter(({ segment, text }) => (textById.get(segment.id) ?? text) === text);
    return writeChanges(
      uneditedFixes.map(({ segment }) => segment),
      { savedTerms: previousTerms.filter(({ id }) => termIds.includes(id)), removedIds: termIds },
    );
  };
}
