import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/primitives';
import {
  chapterSchema,
  comicContentSchema,
  decisionItemSchema,
  mindMapNodeSchema,
  recapContentSchema,
  skillContentSchema,
  speakerViewpointSchema,
  summaryContentSchema,
  todoItemSchema,
  translationContentSchema,
} from './aiContent';
import { aiItemSchema } from './aiItem';
import { clientFieldsContentSchema } from './clientFields';
import { outputSourceSchema } from './outputSource';

function createOutputSchema<Kind extends string, Content extends z.ZodType>(kind: Kind, content: Content) {
  return z.object({
    id: idSchema,
    noteId: idSchema,
    kind: z.literal(kind),
    skillId: idSchema.nullable(),
    content,
    /** The statements in `content` as one flat list, the same shape for every kind. */
    items: z.array(aiItemSchema),
    /** Absent in the outputs of release 1.0. */
    source: outputSourceSchema.optional(),
    createdAt: timestampSchema,
  });
}

export const aiOutputSchema = z.discriminatedUnion('kind', [
  createOutputSchema('summary', summaryContentSchema),
  createOutputSchema('chapters', z.object({ chapters: z.array(chapterSchema) })),
  createOutputSchema('decisions', z.object({ decisions: z.array(decisionItemSchema) })),
  createOutputSchema('todos', z.object({ todos: z.array(todoItemSchema) })),
  createOutputSchema('recap', recapContentSchema),
  createOutputSchema('mindmap', z.object({ root: mindMapNodeSchema })),
  createOutputSchema('speakers', z.object({ speakers: z.array(speakerViewpointSchema) })),
  createOutputSchema('comic', comicContentSchema),
  createOutputSchema('skill', skillContentSchema),
  createOutputSchema('clientFields', clientFieldsContentSchema),
  createOutputSchema('translation', translationContentSchema),
]);
export type AiOutput = z.infer<typeof aiOutputSchema>;
export type AiOutputKind = AiOutput['kind'];
export type AiOutputOf<Kind extends AiOutputKind> = Extract<AiOutput, { kind: Kind }>;

export function findOutput<Output extends AiOutput, Kind extends AiOutputKind>(
  outputs: readonly Output[],
  kind: Kind,
): Extract<Output, { kind: Kind }> | undefined {
  return outputs.find((output): output is Extract<Output, { kind: Kind }> => output.kind === kind);
}

/** The title of a mind map or a comic when the analyzer found no subject. */
export const UNTITLED = 'Recording';

const FORMAT_1_KINDS: readonly AiOutputKind[] = [
  'summary',
  'chapters',
  'decisions',
  'todos',
  'recap',
  'mindmap',
  'speakers',
  'comic',
  'skill',
];

export const AI_OUTPUT_COLLECTIONS = ['aiOutputs', 'extendedAiOutputs'] as const;

/** Release 1.0 downloads none of a note's `aiOutputs` when one has an unknown kind, so later kinds are apart. */
export function getOutputCollection(kind: AiOutputKind): (typeof AI_OUTPUT_COLLECTIONS)[number] {
  return FORMAT_1_KINDS.includes(kind) ? 'aiOutputs' : 'extendedAiOutputs';
}

/** What an analyzer produces; the caller adds `id`, `noteId`, `skillId` and `createdAt`. */
export type AiOutputDraft<Kind extends AiOutputKind = AiOutputKind> = {
  [Key in Kind]: Pick<AiOutputOf<Key>, 'kind' | 'content' | 'items' | 'source'>;
}[Kind];
