import type { Note } from '@cuemark/domain';
import type { Opinion, VisitFacts } from '@cuemark/domain/src/suggestions/findVisitFacts';
import { type NoteResultReader, readCorrectedTranscript } from '../notes';
import type { LocalDatabase } from '../storage';
import { capitalize } from '../utils/capitalize';
import { TimeSlicer } from '../utils/TimeSlicer';

/** Derived on this device and never stored, so a private note's quotations reach nobody else. */
export interface Visit extends VisitFacts {
  noteId: string;
}

export type Feedback = Opinion & Pick<Visit, 'noteId'>;

export const SENTIMENT_LABELS: Record<Feedback['sentiment'], string> = {
  liked: 'Liked',
  objected: 'Objected to',
};

export async function readVisit(
  database: LocalDatabase,
  noteResults: NoteResultReader,
  note: Note,
): Promise<Visit> {
  const segments = await readCorrectedTranscript(database, noteResults, note);
  // Imported on demand, which keeps the rules and the date parser out of start-up.
  const { findVisitFacts } = await import('@cuemark/domain/src/suggestions/findVisitFacts');
  const slicer = new TimeSlicer();
  const recording = { recordedAt: note.createdAt, timeZone: note.timeZone };
  return { noteId: note.id, ...(await findVisitFacts(segments, recording, () => slicer.yieldIfDue())) };
}

export function listFeedback(visits: readonly Visit[]): Feedback[] {
  return visits.flatMap(({ noteId, opinions }) =>
    opinions.map((opinion) => ({ ...opinion, noteId, quote: capitalize(opinion.quote) })),
  );
}
