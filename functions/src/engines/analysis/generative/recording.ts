import { maskDoubtfulText, splitAtLength, splitStems, sumBy, toCalendarDate } from '@cuemark/domain';
import {
  createTranscriptLines,
  estimateTokenCount,
  getLineText,
  type LanguageModel,
  type NumberedTranscript,
  type TranscriptLine,
} from '../../languageModel';
import type { AnalysisInput } from '../analyzer';

/** A transcript prepared for one model, with what every request says about it. */
export interface Recording extends NumberedTranscript {
  model: LanguageModel;
  contextTokenCount: number;
  input: AnalysisInput;
  /** The date, the scenario and the people. */
  description: { type: string; date: string; client?: string; speakers?: Record<string, string> };
  /** `description`, with the typed notes and slide text that fit and concern `lines` most. */
  describeBackground(lines: readonly TranscriptLine[]): object;
  maxBackgroundTokenCount: number;
}

const UNNAMED_SPEAKER_PATTERN = /^Speaker \d+$/;
/** Of the context window, for the typed notes and again for the slides. */
const MAX_SOURCE_SHARE = 0.08;
const MAX_PASSAGE_LENGTH = 300;

function prepareSource(texts: readonly string[], maxTokenCount: number) {
  const passages = texts
    .flatMap((text) => splitAtLength(text, MAX_PASSAGE_LENGTH))
    .map((text) => ({ text, stems: [...new Set(splitStems(text))], tokenCount: estimateTokenCount([text]) }));

  function selectPassages(lines: readonly TranscriptLine[]): string[] | undefined {
    if (passages.length === 0) return undefined;
    const spokenStems = new Set(lines.flatMap((line) => splitStems(getLineText(line))));
    let tokenCount = 0;
    return passages
      .map((passage, index) => ({
        ...passage,
        index,
        score: passage.stems.filter((stem) => spokenStems.has(stem)).length,
      }))
      .sort((left, right) => right.score - left.score)
      .filter((passage) => (tokenCount += passage.tokenCount) <= maxTokenCount)
      .sort((left, right) => left.index - right.index)
      .map(({ text }) => text);
  }
  return {
    selectPassages,
    maxTokenCount: Math.min(
      maxTokenCount,
      sumBy(passages, ({ tokenCount }) => tokenCount),
    ),
  };
}

export async function prepareRecording(model: LanguageModel, input: AnalysisInput): Promise<Recording> {
  const { scenario, recordedAt, timeZone, client } = input;
  const contextTokenCount = await model.getContextTokenCount();
  const transcript = createTranscriptLines(input.segments.map(maskDoubtfulText));
  const namedSpeakers = [...transcript.speakerByCode].filter(
    ([, speaker]) => !UNNAMED_SPEAKER_PATTERN.test(speaker),
  );
  const weekday = new Date(recordedAt).toLocaleDateString('en', { weekday: 'long', timeZone });
  const description = {
    type: { visit: 'client visit', imported: 'recording' }[scenario as string] ?? scenario,
    date: `${weekday} ${toCalendarDate(recordedAt, timeZone)}`,
    ...(client && { client: [client.name, client.company].filter(Boolean).join(', ') }),
    ...(namedSpeakers.length > 0 && { speakers: Object.fromEntries(namedSpeakers) }),
  };
  const typedNotes = prepareSource([input.typedNotes ?? ''], contextTokenCount * MAX_SOURCE_SHARE);
  const slides = prepareSource(input.slides ?? [], contextTokenCount * MAX_SOURCE_SHARE);
  return {
    ...transcript,
    model,
    contextTokenCount,
    input,
    description,
    describeBackground: (lines) => ({
      ...description,
      typedNotes: typedNotes.selectPassages(lines),
      slides: slides.selectPassages(lines),
    }),
    maxBackgroundTokenCount:
      estimateTokenCount(description) + typedNotes.maxTokenCount + slides.maxTokenCount,
  };
}
