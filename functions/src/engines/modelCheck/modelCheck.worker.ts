import { createAnalyzer } from '../analysis';
import type { LanguageModelConfiguration } from '../languageModel';
import { createTranscriptionEngine } from '../transcription';
import { findModelFiles } from '../transcription/sherpa/modelFiles';
import { readModelLanguages } from '../transcription/sherpa/modelLanguages';
import type { CheckResult, Measurement, ModelCandidate } from './messages';
import { CLIP_PATH, CLIP_SEGMENTS, CONVERSATION, EXPECTED_OUTCOMES } from './reference';
import { countSpeakerErrors, countWordErrors } from './speechMetrics';

const joinTexts = (items: { text: string }[]) => items.map(({ text }) => text).join(' ');

/** Runs the candidate with the built-in model of the other role, so that a failure is the candidate's own. */
async function measureOnClip({
  role,
  modelPath,
  ffmpegPath,
}: Exclude<ModelCandidate, { role: 'writing' }>): Promise<Measurement> {
  const directory = role === 'speech' ? modelPath : null;
  const engine = createTranscriptionEngine({
    ffmpegPath,
    speechModels: directory ? [{ directory }] : [],
    speakerModelPath: role === 'speakers' ? modelPath : null,
  });
  const hasEnglish = !directory || (await readModelLanguages(await findModelFiles(directory))).includes('en');
  const span = { index: 0, startMs: 0, endMs: CLIP_SEGMENTS.at(-1)!.endMs };
  const transcribeClip = () =>
    engine.transcribeSpan({ filePath: CLIP_PATH }, span, { language: hasEnglish ? 'en' : null });

  // The first run loads the model.
  await transcribeClip();
  const startedAt = performance.now();
  const checkpoint = await transcribeClip();
  const usage = {
    realTimeFactor: span.endMs / (performance.now() - startedAt),
    peakMemoryBytes: process.resourceUsage().maxRSS * 1024,
  };
  if (!hasEnglish) return { ...usage, accuracy: null };

  const segments = await engine.mergeCheckpoints([checkpoint]);
  const { errorCount, totalCount } =
    role === 'speech'
      ? countWordErrors(joinTexts(CLIP_SEGMENTS), joinTexts(segments))
      : countSpeakerErrors(CLIP_SEGMENTS, segments);
  return { ...usage, accuracy: Math.max(0, 1 - errorCount / totalCount) };
}

async function measureOnConversation(languageModel: LanguageModelConfiguration): Promise<Measurement> {
  const startedAt = performance.now();
  const { outputs } = await createAnalyzer({ languageModel }).analyzeTranscript({
    scenario: 'meeting',
    segments: CONVERSATION,
    markers: [],
    recordedAt: Date.now(),
    timeZone: 'UTC',
  });
  const outcomeText = joinTexts([...outputs.decisions.items, ...outputs.todos.items]);
  return {
    accuracy:
      EXPECTED_OUTCOMES.filter((pattern) => pattern.test(outcomeText)).length / EXPECTED_OUTCOMES.length,
    realTimeFactor: CONVERSATION.at(-1)!.endMs / (performance.now() - startedAt),
    peakMemoryBytes: null,
  };
}

async function runCheck(candidate: ModelCandidate): Promise<CheckResult> {
  try {
    return {
      measurement: await (candidate.role === 'writing'
        ? measureOnConversation(candidate.configuration)
        : measureOnClip(candidate)),
    };
  } catch (error) {
    return { failure: error instanceof Error ? error.message : String(error) };
  }
}

process.once(
  'message',
  (candidate: ModelCandidate) => void runCheck(candidate).then((result) => process.send?.(result)),
);
process.once('disconnect', () => process.exit());
