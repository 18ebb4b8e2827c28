import { clampValue, hasErrorCode, type SkillContent, sumBy, type SummaryContent } from '@cuemark/domain';
import {
  countLineTokens,
  estimateTokenCount,
  formatLine,
  getDataTokenLimit,
  mapChunks,
  splitChunks,
  truncateToTokens,
} from '../../languageModel';
import type { SkillDefinition } from '../analyzer';
import { parseSkillReply } from './parseSkillReply';
import { createSkillInstructions, SKILL_EXTRACTION_INSTRUCTIONS } from './prompts';
import type { Recording } from './recording';
import { replaceSpeakerCodes } from './speakerNames';

// Shares of the context window.
const REPLY_SHARE = 0.22;
const SUMMARY_SHARE = 0.15;

const MAX_REPLY_TOKEN_COUNT = 4000;
const MAX_EXTRACT_TOKEN_COUNT = 1000;
const MIN_EXTRACT_TOKEN_COUNT = 24;

/** The summary as Markdown with line citations, which the model can carry over into its result. */
function formatSummary(
  { lines, contextTokenCount }: Recording,
  { overview, sections }: SummaryContent,
): string {
  const numberBySegmentId = new Map(
    lines.flatMap(({ number, parts }) => parts.map(({ segment }) => [segment.id, number])),
  );
  const blocks = sections.flatMap(({ heading, items }) => [
    `## ${heading}`,
    ...items.map(({ text, segmentIds, isDoubtful }) => {
      const number = numberBySegmentId.get(segmentIds[0] ?? '');
      return `- ${text}${isDoubtful ? ' (unconfirmed)' : ''}${number ? ` [${number}]` : ''}`;
    }),
  ]);
  return truncateToTokens([overview, ...blocks].join('\n'), contextTokenCount * SUMMARY_SHARE);
}

/** What `request` needs from each chunk of a transcript that does not fit, in `totalTokenCount` together. */
function extractMaterial(
  { model, contextTokenCount, description, lines }: Recording,
  request: string,
  totalTokenCount: number,
) {
  const instructions = SKILL_EXTRACTION_INSTRUCTIONS;
  const chunkTokenCount =
    getDataTokenLimit(contextTokenCount, { instructions, maxTokenCount: MAX_EXTRACT_TOKEN_COUNT }) -
    estimateTokenCount({ ...description, request });
  const transcriptTokenCount = sumBy(lines, countLineTokens);
  return mapChunks(model, splitChunks(lines, chunkTokenCount, countLineTokens), async (chunk) => {
    const allottedTokenCount = Math.floor(
      (totalTokenCount * sumBy(chunk, countLineTokens)) / transcriptTokenCount,
    );
    const { text, isTruncated } = await model.generateText({
      instructions,
      data: { ...description, transcript: chunk.map(formatLine), request },
      maxTokenCount: clampValue(allottedTokenCount, MIN_EXTRACT_TOKEN_COUNT, MAX_EXTRACT_TOKEN_COUNT),
    });
    // A line that is cut off can end inside a figure.
    return isTruncated ? text.replace(/\n.*$/, '') : text;
  });
}

/** One request writes the whole result, so that an e-mail or a quiz is never joined from parts. */
export async function generateSkillContent(
  recording: Recording,
  { name, prompt, outputFormat }: SkillDefinition,
): Promise<SkillContent> {
  const { model, contextTokenCount, input, lines } = recording;
  const request = {
    instructions: createSkillInstructions(input, outputFormat),
    maxTokenCount: Math.min(MAX_REPLY_TOKEN_COUNT, Math.floor(contextTokenCount * REPLY_SHARE)),
  };
  const background = {
    ...recording.describeBackground(lines),
    author: input.authorName || undefined,
    summary: input.summary && formatSummary(recording, input.summary),
  };
  const materialTokenCount =
    getDataTokenLimit(contextTokenCount, request) - estimateTokenCount({ ...background, prompt });
  // The request comes last, where a small model attends to it most.
  const writeResult = (material: object) =>
    model.generateText({ ...request, data: { ...background, ...material, request: prompt } });
  const writeFromExtracts = async () =>
    writeResult({ extracts: await extractMaterial(recording, prompt, materialTokenCount) });

  const { text, isTruncated } = await (sumBy(lines, countLineTokens) > materialTokenCount
    ? writeFromExtracts()
    : writeResult({ transcript: lines.map(formatLine) }).catch((error: unknown) =>
        hasErrorCode(error, 'language_model_token_limit') ? writeFromExtracts() : Promise.reject(error),
      ));
  return {
    skillName: name,
    analyzer: 'languageModel',
    ...(isTruncated && { isTruncated }),
    ...parseSkillReply(replaceSpeakerCodes(text, recording.speakerByCode), outputFormat, recording),
  };
}
