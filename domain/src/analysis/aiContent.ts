import { z } from 'zod';
import { deriveId } from '../common/ids';
import { calendarDateSchema, idSchema, offsetMsSchema } from '../common/primitives';
import { aiItemSchema, aiSectionSchema, type AiItem } from './aiItem';

const analyzerKindSchema = z.enum(['extractive', 'languageModel']);
export type AnalyzerKind = z.infer<typeof analyzerKindSchema>;

/** Section headings depend on the scenario, and a section without items is omitted. */
export const summaryContentSchema = z.object({
  /** One or two sentences that name the subject; empty when the transcript is too short for one. */
  overview: z.string(),
  sections: z.array(aiSectionSchema),
  analyzer: analyzerKindSchema,
  /** Present when the language model failed and the extractive analyzer took its place. */
  isFallback: z.literal(true).optional(),
  /** For notes in another language, from each English heading to the one that `sections` use. */
  translationByHeading: z.record(z.string(), z.string()).optional(),
});
export type SummaryContent = z.infer<typeof summaryContentSchema>;

/** `text` is the title. */
export const chapterSchema = aiItemSchema.extend({ summary: z.string(), endMs: offsetMsSchema });
export type Chapter = z.infer<typeof chapterSchema>;

export const decisionItemSchema = aiItemSchema.extend({ speaker: z.string() });
export type DecisionItem = z.infer<typeof decisionItemSchema>;

export const todoItemSchema = aiItemSchema.extend({
  /** A speaker's display name, or a name or role that was said. */
  owner: z.string().nullable(),
  dueDate: calendarDateSchema.nullable(),
});
export type TodoItem = z.infer<typeof todoItemSchema>;

/** A short brief for someone who was absent: how the conversation went, and what remains open. */
export const recapContentSchema = z.object({ headline: z.string(), sections: z.array(aiSectionSchema) });
export type RecapContent = z.infer<typeof recapContentSchema>;

export interface MindMapNode extends AiItem {
  children: MindMapNode[];
}
export const mindMapNodeSchema: z.ZodType<MindMapNode> = aiItemSchema.extend({
  children: z.lazy(() => z.array(mindMapNodeSchema)),
});

export const speakerViewpointSchema = z.object({
  speaker: z.string(),
  /** Start of this speaker's first segment. */
  startMs: offsetMsSchema,
  talkMs: offsetMsSchema,
  /** Fraction of all speaking time. */
  talkShare: z.number().min(0).max(1),
  positions: z.array(aiItemSchema),
  agreements: z.array(aiItemSchema),
  concerns: z.array(aiItemSchema),
  /** The name of an unnamed speaker, at the moment when it was said. */
  suggestedName: aiItemSchema.optional(),
});
export type SpeakerViewpoint = z.infer<typeof speakerViewpointSchema>;

export const comicMoodSchema = z.enum(['neutral', 'happy', 'excited', 'curious', 'worried', 'determined']);
export type ComicMood = z.infer<typeof comicMoodSchema>;

/** `text` is the speech bubble. */
const comicPanelSchema = aiItemSchema.extend({
  speaker: z.string(),
  mood: comicMoodSchema,
  caption: z.string(),
});
export type ComicPanel = z.infer<typeof comicPanelSchema>;

export const MIN_COMIC_PANEL_COUNT = 4;
export const MAX_COMIC_PANEL_COUNT = 6;
export const MAX_COMIC_BUBBLE_LENGTH = 110;
export const MAX_COMIC_CAPTION_LENGTH = 40;

export const comicContentSchema = z.object({
  title: z.string(),
  panels: z.array(comicPanelSchema).min(MIN_COMIC_PANEL_COUNT).max(MAX_COMIC_PANEL_COUNT),
});
export type ComicContent = z.infer<typeof comicContentSchema>;

export const skillOutputFormatSchema = z.enum(['markdown', 'list', 'table']);
export type SkillOutputFormat = z.infer<typeof skillOutputFormatSchema>;

/** A paragraph, list item or table row of a Skill's result. */
const skillItemSchema = aiItemSchema.extend({
  /** As a language model wrote it; `text` is then its plain form. */
  markdown: z.string().optional(),
  /** Present when the item, such as a greeting, refers to no moment. `startMs` is then the recording's start. */
  isUncited: z.literal(true).optional(),
  /** In a quiz, the words that fill the gap in `text`. */
  answer: z.string().optional(),
});
export type SkillItem = z.infer<typeof skillItemSchema>;

/** `cells` has one entry per column; `text` is the row as one line. */
const skillRowSchema = skillItemSchema.extend({ cells: z.array(z.string()) });
export type SkillRow = z.infer<typeof skillRowSchema>;

/** With `analyzer: 'extractive'` the items are passages of the transcript, not written answers. */
const skillResultSchema = z.object({
  skillName: z.string(),
  analyzer: analyzerKindSchema,
  /** Present when the result ends at the language model's token limit. */
  isTruncated: z.literal(true).optional(),
});

export const skillContentSchema = z.discriminatedUnion('format', [
  // A document: each section is a heading and each item a paragraph, so that it keeps its timestamp.
  skillResultSchema.extend({
    format: z.literal('markdown'),
    sections: z.array(aiSectionSchema.extend({ items: z.array(skillItemSchema) })),
  }),
  skillResultSchema.extend({ format: z.literal('list'), entries: z.array(skillItemSchema) }),
  skillResultSchema.extend({
    format: z.literal('table'),
    columns: z.array(z.string()),
    rows: z.array(skillRowSchema),
    /** Markdown that a language model wrote after the table. */
    footnote: z.string().optional(),
  }),
]);
export type SkillContent = z.infer<typeof skillContentSchema>;

/** One page of a translated transcript. */
export const translationContentSchema = z.object({
  language: z.string(),
  lines: z.array(z.object({ segmentId: idSchema, sourceChecksum: z.string(), text: z.string() })),
});

/** A translated line is current while this value of its segment's text is unchanged. */
export function getSourceChecksum(text: string): string {
  return deriveId(text).slice(0, 8);
}
