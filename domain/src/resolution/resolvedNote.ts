import { type AiItem, type AiOutput, type Chapter, type DecisionItem, DOUBT_LABEL } from '../analysis';
import type { Correction, Note, OutputEdit, OutputEditKind, Todo, TranscriptSegment } from '../notes';

/** What is stored about a note: the server's results, and the owner's records that change them. */
export interface NoteRecords {
  note: Note;
  /** As transcribed, with speaker labels. */
  originalSegments: readonly TranscriptSegment[];
  /** As generated. */
  originalOutputs: readonly AiOutput[];
  corrections: readonly Correction[];
  edits: readonly OutputEdit[];
  todos: readonly Todo[];
}

/** What an `OutputEdit` of a line needs. `id` is set once the line has one. */
export type EditTarget = Pick<OutputEdit, 'originalText' | 'startMs' | 'heading'> & {
  kind: OutputEditKind;
  id?: string;
};

export const OUTDATED_LABEL = 'Out of date';

export function getItemWarning(item: { isDoubtful?: boolean; isOutdated?: boolean }): string | null {
  if (item.isOutdated) return OUTDATED_LABEL;
  return item.isDoubtful ? DOUBT_LABEL : null;
}

export interface ResolvedItem extends AiItem {
  speaker?: string;
  /** A line that it cites was corrected after it was generated. */
  isOutdated?: boolean;
  /** The record that a change of this line is written to. A copy has the target of its original. */
  target?: EditTarget | { kind: 'todo'; id: string };
}

export interface ResolvedSection {
  heading: string;
  items: ResolvedItem[];
}

/** `assignee` is a display name, and `isDoubtful` is false once the doubt is settled. */
export interface ResolvedTodo extends Todo {
  /** The lines that a generated to-do cites; empty for an added one. */
  segmentIds: string[];
  isOutdated: boolean;
}

/** `isOutdated`: generating it again can give another result. */
export type ResolvedOutput = AiOutput & { isOutdated?: boolean };

/** A note as every screen, export and answer shows it. */
export interface ResolvedNote extends Pick<NoteRecords, 'note' | 'originalSegments' | 'originalOutputs'> {
  /** Corrected, with display names in `speaker`. */
  segments: readonly TranscriptSegment[];
  /** In order of first appearance, which also assigns the speaker colours. */
  speakers: string[];
  outputs: ResolvedOutput[];
  /** In recording order. */
  todos: ResolvedTodo[];
  /** The contents of the `outputs` that the user can edit. */
  summary: { overview: string; overviewTarget: EditTarget; sections: ResolvedSection[] };
  decisions: (DecisionItem & ResolvedItem)[];
  chapters: (Chapter & ResolvedItem)[];
}

/** A generated line and what has become of it; `current` is null once it is deleted. */
export interface Revision {
  original: AiItem & { owner?: string | null };
  current: ResolvedItem | null;
}
