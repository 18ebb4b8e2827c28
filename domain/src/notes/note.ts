import { z } from 'zod';
import {
  DAY_MS,
  HOUR_MS,
  idSchema,
  offsetMsSchema,
  shortTextSchema,
  timestampSchema,
  timeZoneSchema,
  workspaceRecordSchema,
} from '../common';
import { mediaFileSchema } from '../media';
import { scenarioSchema } from './scenario';

export const MAX_RECORDING_DURATION_MS = 4 * HOUR_MS;
export const TRASH_RETENTION_MS = 30 * DAY_MS;
export const MAX_NOTE_BODY_LENGTH = 200_000;
export const MAX_TAG_COUNT = 30;
export const MAX_TAG_LENGTH = 40;
export const MAX_LINKED_PRODUCT_COUNT = 20;
export const MAX_MARKER_COUNT = 300;
export const MAX_MARKER_LENGTH = 280;

const noteStatusSchema = z.enum([
  'recording',
  'local',
  'uploading',
  'queued',
  'processing',
  'processed',
  'failed',
]);
export type NoteStatus = z.infer<typeof noteStatusSchema>;

const noteSourceSchema = z.enum(['mic', 'card', 'watch', 'import']);

export const markerSchema = z.object({
  id: idSchema,
  kind: z.enum(['text', 'interruption']),
  atMs: offsetMsSchema,
  text: z.string().max(MAX_MARKER_LENGTH),
});
export type Marker = z.infer<typeof markerSchema>;

const audioAssetSchema = mediaFileSchema.extend({ chunkCount: z.int().nonnegative() });

export const noteSchema = workspaceRecordSchema.extend({
  /** Empty until the user types one; screens then show `suggestedTitle` or a default. */
  title: shortTextSchema,
  scenario: scenarioSchema,
  source: noteSourceSchema,
  /** The name of the card or watch that recorded the note. */
  deviceName: shortTextSchema.nullable().default(null),
  body: z.string().max(MAX_NOTE_BODY_LENGTH),
  clientId: idSchema.nullable(),
  productIds: z.array(idSchema).max(MAX_LINKED_PRODUCT_COUNT).default([]),
  durationMs: offsetMsSchema,
  deletedAt: timestampSchema.nullable(),
  /** Time zone of the device at creation; resolves spoken dates. */
  timeZone: timeZoneSchema,
  tags: z.array(z.string().min(1).max(MAX_TAG_LENGTH)).max(MAX_TAG_COUNT),
  markers: z.array(markerSchema).max(MAX_MARKER_COUNT),
  audio: audioAssetSchema.nullable(),
  /** No device backs up the audio and attachments of this private note. */
  isExcludedFromBackup: z.boolean().default(false),
  /** Transcript speaker label to display name. Labels with one name are one speaker. */
  speakerNames: z.record(shortTextSchema, shortTextSchema),
  /** ISO 639-1 code of the language that a language model writes in; null means the spoken one. */
  notesLanguage: z.string().max(2).nullable().default(null),
  status: noteStatusSchema,
  /** Set once the server has verified the uploaded audio. */
  remoteUrl: z.string().nullable(),
  suggestedTitle: shortTextSchema.nullable(),
  /** Incremented with each change of the transcript pages; 0 means none. */
  transcriptVersion: z.int().nonnegative(),
  /** Incremented with each change of the AI outputs; 0 means none. */
  outputsVersion: z.int().nonnegative(),
  /** Present once the server has given a former member's note to `ownerId`. */
  isHandedOver: z.literal(true).optional(),
});
export type Note = z.infer<typeof noteSchema>;

/** The server-owned fields with the values that a new note must have. */
export const NOTE_SERVER_FIELDS = {
  status: 'local',
  remoteUrl: null,
  suggestedTitle: null,
  transcriptVersion: 0,
  outputsVersion: 0,
} satisfies Partial<Note>;
