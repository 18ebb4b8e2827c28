import { splitStems, sumBy } from '@cuemark/domain';
import { z } from 'zod';
import {
  countLineTokens,
  estimateTokenCount,
  formatLine,
  getDataTokenLimit,
  getLineText,
  mapChunks,
  splitChunks,
  type TranscriptLine,
} from '../../languageModel';
import { getSurroundingLines } from './evidence';
import { type Candidate, isOutcome } from './extractCandidates';
import { createNumberedSchema, numberValues } from './numberedValues';
import { ignoreUnusableReply } from './optionalRequests';
import { VERIFICATION_INSTRUCTIONS } from './prompts';
import type { Recording } from './recording';

const verdictSchema = z.enum(['confirmed', 'not_agreed', 'contradicted', 'wrong_detail', 'not_said']);

const VERDICT_TOKEN_COUNT = 16;
// Consent, refusal and correction follow the quoted words.
const PRECEDING_LINE_COUNT = 3;
const FOLLOWING_LINE_COUNT = 4;
/** One deadline or owner is often stated for a whole list of to-dos. */
const DETAIL_LINE_RADIUS = 30;

const describeClaim = ({ kind, text, owner, due, lineNumbers }: Candidate) => ({
  line: lineNumbers[0],
  [kind]: text,
  ...(owner && { owner }),
  ...(due && { due }),
});

/** The lines around a claim, and for its owner and its deadline the nearest line that states more of it than they do. */
function selectExcerpt(recording: Recording, { lineNumbers, owner, due }: Candidate): TranscriptLine[] {
  const excerpt = getSurroundingLines(recording, lineNumbers, PRECEDING_LINE_COUNT, FOLLOWING_LINE_COUNT);
  const getDistance = (line: TranscriptLine) =>
    excerpt.includes(line) ? 0 : Math.abs(line.number - lineNumbers[0]);
  const detailLines = [owner, due].flatMap((detail) => {
    if (!detail || recording.speakerByCode.has(detail)) return [];
    const detailStems = new Set(splitStems(detail));
    const [bestMatch] = getSurroundingLines(recording, lineNumbers, DETAIL_LINE_RADIUS)
      .map((line) => ({
        line,
        score: new Set(splitStems(getLineText(line)).filter((stem) => detailStems.has(stem))).size,
      }))
      .sort((left, right) => right.score - left.score || getDistance(left.line) - getDistance(right.line));
    return bestMatch?.line ?? [];
  });
  return [...excerpt, ...detailLines];
}

/**
 * Checks every decision and to-do in one request, or in as few as fit. One that is not confirmed becomes
 * doubtful; it is removed only when its quotation does not occur either.
 */
export async function verifyOutcomes(
  recording: Recording,
  candidates: readonly Candidate[],
  speakerByCode: ReadonlyMap<string, string>,
): Promise<Candidate[]> {
  const { model, contextTokenCount, description } = recording;
  const instructions = VERIFICATION_INSTRUCTIONS;
  const background = { ...description, speakers: Object.fromEntries(speakerByCode) };
  const getExcerpts = (claims: Candidate[]) =>
    [...new Set(claims.flatMap((claim) => selectExcerpt(recording, claim)))].sort(
      (left, right) => left.number - right.number,
    );

  const countedLines = new Set<TranscriptLine>();
  const batches = splitChunks(
    candidates.filter(isOutcome),
    getDataTokenLimit(contextTokenCount, { instructions, maxTokenCount: 0 }) - estimateTokenCount(background),
    (claim) => {
      const newLines = getExcerpts([claim]).filter((line) => !countedLines.has(line));
      newLines.forEach((line) => countedLines.add(line));
      return (
        sumBy(newLines, countLineTokens) + estimateTokenCount(describeClaim(claim)) + VERDICT_TOKEN_COUNT
      );
    },
  );
  const confirmedClaims = await mapChunks(model, batches, async (claims) => {
    const verdicts = await model.generateJson({
      instructions,
      data: {
        ...background,
        transcript: getExcerpts(claims).map(formatLine),
        claims: numberValues(claims.map(describeClaim)),
      },
      schema: createNumberedSchema(claims.map(() => verdictSchema)),
      maxTokenCount: (claims.length + 1) * VERDICT_TOKEN_COUNT,
    });
    return claims.filter((_, index) => verdicts[index + 1] === 'confirmed');
  }).catch(ignoreUnusableReply);

  const confirmedSet = new Set(confirmedClaims?.flat());
  return candidates.flatMap((candidate) => {
    if (!isOutcome(candidate) || confirmedSet.has(candidate)) return candidate;
    return candidate.isQuoted ? { ...candidate, isDoubtful: true as const } : [];
  });
}
