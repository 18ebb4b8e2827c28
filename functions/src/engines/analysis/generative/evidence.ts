import {
  type AiItem,
  CARDINAL_WORD_SOURCE,
  MONTH_SOURCE,
  splitWords,
  type TranscriptSegment,
  WEEKDAY_SOURCE,
} from '@cuemark/domain';
import { AGREEMENT, NEGATION } from '../extractive/cues';
import { removeLeadIn } from '../text/disfluencies';
import { countSharedStems, extractStems } from '../text/words';
import type { Chunk } from './chunks';

interface Claim {
  text: string;
  segments: number[];
}

export interface GroundedItem extends AiItem {
  speaker: string;
  evidence: TranscriptSegment[];
}

// Below 1, because a written sentence paraphrases.
const MIN_SUPPORTED_STEM_SHARE = 0.5;
const EXACT_WORD = new RegExp(
  String.raw`\d|^(?:${WEEKDAY_SOURCE}|(?!may)${MONTH_SOURCE}|${CARDINAL_WORD_SOURCE})$`,
);

function joinEvidence(evidence: TranscriptSegment[]): string {
  return [...evidence.map(({ text }) => text), ...new Set(evidence.map(({ speaker }) => speaker))].join(' ');
}

export function containsWords(evidence: TranscriptSegment[], words: string[]): boolean {
  const spokenWords = new Set(splitWords(joinEvidence(evidence)).map((word) => word.replace(/'.*/, '')));
  return words.every((word) => spokenWords.has(word.replace(/'.*/, '')));
}

/** Whether `evidence` has at least half of the content words in `text`, and all its numbers and dates. */
export function isSupported(text: string, evidence: TranscriptSegment[]): boolean {
  const stems = extractStems(text);
  return (
    countSharedStems(stems, extractStems(joinEvidence(evidence))) >=
      Math.max(1, stems.size * MIN_SUPPORTED_STEM_SHARE) &&
    containsWords(
      evidence,
      splitWords(text).filter((word) => EXACT_WORD.test(word)),
    )
  );
}

/** False when the closest evidence negates an affirmative item, or is a question that nobody accepts. */
export function isAffirmed({ text, evidence }: GroundedItem): boolean {
  const stems = extractStems(text);
  const countMatches = (clause: string) => countSharedStems(stems, extractStems(clause));
  const clauses = evidence
    .map((segment) => segment.text)
    .join(' ')
    .split(/(?<=[.?!]) |,? (?=but |because |so )|, (?=not )/);
  const maxMatchCount = Math.max(...clauses.map(countMatches));
  const isAccepted = clauses.some(
    (clause) =>
      AGREEMENT.test(clause) || /^(?:yes|yeah|sure|okay|of course|will do|I'll|I will)\b/i.test(clause),
  );
  return clauses
    .filter((clause) => countMatches(clause) === maxMatchCount)
    .some((clause) =>
      clause.endsWith('?')
        ? isAccepted || /\b(?:can|could|would|will) you\b/i.test(clause)
        : NEGATION.test(text) || !NEGATION.test(removeLeadIn(clause)),
    );
}

/** Keeps the claims that their cited segments support, and takes time and speaker from those segments. */
export function groundClaims<Item extends Claim>(claims: Item[], chunk: Chunk): (Item & GroundedItem)[] {
  return claims.flatMap((claim) => {
    const evidence = chunk.filter((_, index) => claim.segments.includes(index));
    const [firstSegment] = evidence;
    if (!firstSegment || !isSupported(claim.text, evidence)) return [];
    const { startMs, speaker } = firstSegment;
    return {
      ...claim,
      text: claim.text.trim(),
      startMs,
      speaker,
      segmentIds: evidence.map(({ id }) => id),
      evidence,
    };
  });
}
