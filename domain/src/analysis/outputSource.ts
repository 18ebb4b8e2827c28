import { z } from 'zod';
import { memoizeByRecord } from '../common/memoizeByRecord';
import { idSchema } from '../common/primitives';
import type { Correction, Note, OutputEdit, Todo } from '../notes';
import { isEffectiveEdit } from '../notes/outputEdit';
import { getSourceChecksum } from './aiContent';

/** The user's changes that an output was generated from. Any device can compare them with the current ones. */
export const outputSourceSchema = z.object({
  scenario: z.string(),
  notesLanguage: z.string().nullable(),
  speakerNames: z.record(z.string(), z.string()),
  corrections: z.array(
    z.object({ segmentId: idSchema, textChecksum: z.string().nullable(), speaker: z.string().nullable() }),
  ),
  /** Present for a Skill's result, which also builds on the edited notes and to-dos. */
  editChecksum: z.string().optional(),
});
export type OutputSource = z.infer<typeof outputSourceSchema>;

const summarizeCorrection = memoizeByRecord(({ segmentId, text, speaker }: Correction) => ({
  segmentId,
  textChecksum: text === null ? null : getSourceChecksum(text),
  speaker,
}));

export function createOutputSource(
  { scenario, notesLanguage, speakerNames }: Pick<Note, 'scenario' | 'notesLanguage' | 'speakerNames'>,
  corrections: readonly Correction[],
): OutputSource {
  return {
    scenario,
    notesLanguage,
    speakerNames,
    corrections: corrections.map(summarizeCorrection),
  };
}

/** Changes when a line or a to-do is edited, deleted or added, but not when a to-do is ticked. */
export function getEditChecksum(edits: readonly OutputEdit[], todos: readonly Todo[]): string {
  const values = [
    ...edits
      .filter(isEffectiveEdit)
      .map(({ kind, heading, text, isDeleted }) => [kind, heading, text, isDeleted]),
    ...todos.map(({ text, assignee, dueDate }) => [text, assignee, dueDate]),
  ].map((value) => JSON.stringify(value));
  return values.length > 0 ? getSourceChecksum(values.sort().join()) : '';
}
