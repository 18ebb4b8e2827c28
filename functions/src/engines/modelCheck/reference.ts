import path from 'node:path';
import type { TranscriptSegment } from '@cuemark/domain';

/** `CLIP_SEGMENTS`, spoken by the flite voices `slt` and `rms`. */
export const CLIP_PATH = path.join(__dirname, 'referenceClip.opus');

const TURNS: [startMs: number, endMs: number, text: string][] = [
  [0, 3480, 'So where are we with the new office? Did you hear anything?'],
  [3980, 8140, 'The landlord called back. Honestly, the rent is too high.'],
  [8640, 12_335, 'Then it is decided. We stay in this building until the spring.'],
  [12_835, 16_420, 'That makes sense. I will send him the letter on Friday.'],
  [17_000, 22_500, 'Good. Um, and the other thing was, the printer died again, right?'],
  [23_000, 30_500, 'Yeah, third time this month. We could repair it, or, I mean, just lease one.'],
  [31_000, 35_500, "No more repairs. Let's lease a printer. Agreed?"],
  [36_000, 39_500, 'Agreed. Can you, uh, ring the supplier?'],
  [40_000, 44_500, "Sure, I'll get a quote from the supplier tomorrow."],
  [45_000, 47_000, "Great, that's it then. Thanks."],
];

export const CONVERSATION: TranscriptSegment[] = TURNS.map(([startMs, endMs, text], index) => ({
  id: `s${index}`,
  speaker: `Speaker ${1 + (index % 2)}`,
  startMs,
  endMs,
  text,
}));

export const CLIP_SEGMENTS = CONVERSATION.slice(0, 4);

/** The two decisions and the two to-dos of `CONVERSATION`. */
export const EXPECTED_OUTCOMES = [/building|spring/i, /printer/i, /letter/i, /supplier|quote/i];
