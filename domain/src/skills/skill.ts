import { z } from 'zod';
import { skillOutputFormatSchema } from '../analysis';
import { nameSchema, workspaceRecordSchema } from '../common';

export const MAX_SKILL_PROMPT_LENGTH = 2000;

export const skillSchema = workspaceRecordSchema.extend({
  name: nameSchema,
  prompt: z.string().min(1).max(MAX_SKILL_PROMPT_LENGTH),
  outputFormat: skillOutputFormatSchema,
});
export type Skill = z.infer<typeof skillSchema>;

export type SkillTopic =
  | 'decisions'
  | 'todos'
  | 'names'
  | 'concerns'
  | 'likes'
  | 'needs'
  | 'money'
  | 'dates'
  | 'deadlines'
  | 'figures'
  | 'questions'
  | 'examples'
  | 'definitions'
  | 'opinions'
  | 'keyPoints';

/** Part of a result without a language model: the items of `topic`, or the passages with any of `keywords`. */
export interface SkillSection {
  heading: string;
  topic?: SkillTopic;
  keywords?: string;
}
