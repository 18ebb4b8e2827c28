import { applyGains, filterLevels, getQuantile, measureLevels } from './levels';

/** Pauses of up to twice this length keep the gain of the speech around them. */
const CLOSING_RADIUS_MS = 500;
/** The weak sounds that start and end a loud word keep its gain. */
const HOLD_MS = 150;
/** Speech within this range of the loudest is unchanged. */
const KNEE_DB = 12;
/** The noise floor stays this far below the amplified speech. */
const MIN_SIGNAL_TO_NOISE_DB = 20;

/** Automatic gain control: raises a quiet speaker, whom the models would miss beside a loud one. */
export function levelSpeech(samples: Float32Array): Float32Array {
  const levels = measureLevels(samples);
  const targetDb = getQuantile(levels, 0.99) - KNEE_DB;
  const minEnvelopeDb = getQuantile(levels, 0.05) + MIN_SIGNAL_TO_NOISE_DB;
  // A morphological closing, which unlike smoothing keeps the step at a change of speaker.
  const envelope = filterLevels(
    filterLevels(levels, CLOSING_RADIUS_MS, Math.max),
    CLOSING_RADIUS_MS - HOLD_MS,
    Math.min,
  );
  return applyGains(
    samples,
    envelope.map((levelDb) => 10 ** (Math.max(0, targetDb - Math.max(levelDb, minEnvelopeDb)) / 20)),
  );
}
