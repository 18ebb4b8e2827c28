import {
  type AiOutput,
  type AiOutputOf,
  createId,
  createWorkspaceRecord,
  MAX_NAME_LENGTH,
  MAX_SKILL_PROMPT_LENGTH,
  type Skill,
  type SkillOutputFormat,
  skillOutputFormatSchema,
} from '@cuemark/domain';
import { z } from 'zod';
import type { LocalDatabase } from '../storage';
import { compareNames } from '../utils/compareText';
import { getChangedValues } from '../utils/getChangedValues';

export const SKILL_FORMAT_LABELS: Record<SkillOutputFormat, string> = {
  markdown: 'Markdown',
  list: 'List',
  table: 'Table',
};

export const skillFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name')
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`),
  prompt: z
    .string()
    .trim()
    .min(1, 'Describe what this Skill should do')
    .max(MAX_SKILL_PROMPT_LENGTH, `Use at most ${MAX_SKILL_PROMPT_LENGTH.toLocaleString('en')} characters`),
  outputFormat: skillOutputFormatSchema,
});
type SkillFormValues = z.infer<typeof skillFormSchema>;

/** Creates a private Skill, or writes the fields that differ from `skill`. */
export function saveSkill(
  database: LocalDatabase,
  skill: Skill | undefined,
  values: SkillFormValues,
  now: number,
): Promise<void> {
  return database.runTransaction((transaction) => {
    // Another device can remove the record while its form is open.
    if (skill && database.getTable('skills').get(skill.id))
      transaction.update('skills', skill.id, getChangedValues(skill, values));
    else
      transaction.create('skills', {
        ...createWorkspaceRecord(createId(), { userId: database.ownerId, orgId: null }, now),
        ...values,
      });
  });
}

export function removeSkill(database: LocalDatabase, skillId: string): Promise<void> {
  return database.runTransaction((transaction) => transaction.remove('skills', skillId));
}

export interface NoteSkill {
  id: string;
  name: string;
  /** Undefined when the Skill was deleted or is a teammate's. */
  skill?: Skill;
  output?: AiOutputOf<'skill'>;
}

/** Joins `skills` with a note's results by Skill id, keeping the unmatched entries of both. */
export function listNoteSkills(skills: readonly Skill[], outputs: readonly AiOutput[]): NoteSkill[] {
  const entryById = new Map<string, NoteSkill>(
    skills.map((skill) => [skill.id, { id: skill.id, name: skill.name, skill }]),
  );
  for (const output of outputs) {
    if (output.kind !== 'skill') continue;
    const id = output.skillId ?? output.id;
    entryById.set(id, { id, name: output.content.skillName, ...entryById.get(id), output });
  }
  return [...entryById.values()].sort(compareNames);
}
