import { z } from 'zod';
import { SPEECH_MODEL_KINDS } from '../recognizer';

const timeRangeSchema = z.object({ startMs: z.int().nonnegative(), endMs: z.int().nonnegative() });
const spanSchema = timeRangeSchema.extend({ index: z.int().nonnegative() });

/** A few consecutive words: the unit that receives a speaker label. */
const phraseSchema = z.object({
  words: z
    .array(
      timeRangeSchema.extend({
        text: z.string(),
        confidence: z.number().optional(),
      }),
    )
    .min(1),
  /** `Recognition.confidence` of the utterance that holds the phrase. */
  confidence: z.number().nullable(),
  /** Base64 of signed bytes: cepstral frames, or one embedding from a speaker model. */
  speakerFeatures: z.string(),
  /** Base64 of the cepstral frames' pitches. Release 1.1 stored none. */
  pitches: z.string().optional(),
  /** Present when the recording's channels or tracks were transcribed separately. */
  channel: z.int().nonnegative().optional(),
});

export const spanCheckpointSchema = z.object({
  span: spanSchema,
  speechModelKind: z.enum(SPEECH_MODEL_KINDS).default('moonshine'),
  speakerFeatureKind: z.enum(['cepstra', 'embedding']),
  /** Times are relative to the recording and extend into the neighbouring spans. */
  phrases: z.array(phraseSchema),
});

export type Span = z.infer<typeof spanSchema>;
export type Phrase = z.infer<typeof phraseSchema>;
export type SpanCheckpoint = z.infer<typeof spanCheckpointSchema>;
export type SpeakerFeatureKind = SpanCheckpoint['speakerFeatureKind'];
