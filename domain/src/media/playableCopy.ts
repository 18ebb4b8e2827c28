import { z } from 'zod';
import { defineCallable, idSchema, MINUTE_MS } from '../common';

export const PLAYABLE_PART_DURATION_MS = 5 * MINUTE_MS;
const MAX_PART_COUNT = 144;

/** Converts one part of a note's uploaded audio to AAC, which every phone plays. The parts can be concatenated. */
export const convertAudioPartContract = defineCallable({
  name: 'convertAudioPart',
  input: z.object({ noteId: idSchema, partIndex: z.int().nonnegative().lt(MAX_PART_COUNT) }),
  output: z.object({ adtsBase64: z.string() }),
});
