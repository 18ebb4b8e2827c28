import { sumBy } from '@cuemark/domain';
import { splitWords } from '../../analysis/text/words';
import type { Passage, Source } from '../knowledge';
import { computeInverseFrequency, saturateFrequency, SYNONYM_WEIGHT } from './bm25';
import type { Query, QueryTerm } from './query';
import { splitStems } from './stems';

export interface Hit {
  source: Source;
  passage: Passage;
  /** The speech that follows, which holds the answer when `passage` ends with a question. */
  reply: Passage | undefined;
  score: number;
  /** Whether enough of the question's subject occurs in or near the passage to quote it as an answer. */
  isSupported: boolean;
  /** Required words that the source lacks altogether. */
  missingWords: string[];
  /** Null when the question names none of the source's speakers. */
  isByNamedSpeaker: boolean | null;
}

interface Candidate {
  source: Source;
  rows: { passage: Passage; stems: string[] }[];
}

const AVERAGE_STEM_COUNT = 15;
const LENGTH_NORMALIZATION = 0.25;
/** A term's influence on other passages halves with each run of this many stems: about two minutes of speech. */
const CONTEXT_HALF_LIFE = 120;
const CONTEXT_WEIGHT = 1;
/** A term at most one half-life away counts towards a passage's coverage. */
const MIN_NEARBY_FREQUENCY = 0.5;
/** Weighted shares of the subject. Several terms together are less likely to be a coincidence than one. */
const MIN_SINGLE_TERM_COVERAGE = 0.55;
const MIN_MULTIPLE_TERM_COVERAGE = 0.35;
/** Above 1, a question's one rare word outweighs several common ones. */
const RARITY_EXPONENT = 1.5;
/** Speech with fewer stems, such as an echo of one word, ranks lower in proportion. */
const MIN_STATEMENT_STEM_COUNT = 3;
const PHRASE_WEIGHT = 0.5;
const HEADING_TERM_WEIGHT = 0.5;
const NAMED_SPEAKER_FACTOR = 1.5;
const VALUE_FACTOR = 1.3;
const DECISION_FACTOR = 1.2;
/** The speaker's own words rank above an AI output that restates them. */
const OUTPUT_FACTOR = 0.8;
const REPLY_SEARCH_LENGTH = 5;

function findNamedSpeakers({ rows }: Candidate, { question, person }: Query): string[] {
  const personWords = splitWords(person ?? '');
  const paddedQuestion = ` ${question.replace(/\p{P}/gu, ' ')} `;
  return [...new Set(rows.flatMap(({ passage }) => passage.speaker || []))].filter((speaker) => {
    if (paddedQuestion.includes(` ${speaker} `)) return true;
    if (person === null) return false;
    const words = splitWords(speaker);
    return (
      personWords.every((word) => words.includes(word)) || words.every((word) => personWords.includes(word))
    );
  });
}

function countTerm(stems: readonly string[], term: QueryTerm): number {
  return sumBy(stems, (stem) =>
    stem === term.stem ? 1 : Number(term.synonyms.includes(stem)) * SYNONYM_WEIGHT,
  );
}

/** Each row's frequency plus that of the other rows, decayed by their distance. */
function smoothFrequencies(frequencies: readonly number[], decays: readonly number[]): number[] {
  const smoothedFrequencies = [...frequencies];
  for (const indexes of [[...frequencies.keys()], [...frequencies.keys()].reverse()]) {
    let carriedFrequency = 0;
    for (const index of indexes) {
      smoothedFrequencies[index] = (smoothedFrequencies[index] ?? 0) + carriedFrequency;
      carriedFrequency = (carriedFrequency + (frequencies[index] ?? 0)) * (decays[index] ?? 0);
    }
  }
  return smoothedFrequencies;
}

function getPassageFactor(
  { kind, text }: Passage,
  stemCount: number,
  { valuePattern, isAboutDecision }: Query,
): number {
  const valueFactor = valuePattern?.test(text) ? VALUE_FACTOR : 1;
  if (kind === 'decisions' && isAboutDecision) return valueFactor * DECISION_FACTOR;
  if (kind === 'speech') return valueFactor * Math.min(1, stemCount / MIN_STATEMENT_STEM_COUNT);
  return kind === 'text' || kind === 'field' ? valueFactor : valueFactor * OUTPUT_FACTOR;
}

function rankCandidate(candidate: Candidate, query: Query): Hit[] {
  const { source, rows } = candidate;
  const speakers = findNamedSpeakers(candidate, query);
  const speakerStems = splitStems(speakers.length > 0 ? `${speakers.join(' ')} ${query.person ?? ''}` : '');
  const personStems = splitStems(query.person ?? '');
  const headingStems = splitStems(source.heading);
  const decays = rows.map(({ stems }) => 0.5 ** (stems.length / CONTEXT_HALF_LIFE));
  const terms = query.terms
    .filter(({ stem }) => !speakerStems.includes(stem))
    .map((term) => {
      const ownFrequencies = rows.map(({ stems }) => countTerm(stems, term));
      const nearbyFrequencies = smoothFrequencies(ownFrequencies, decays);
      // A decision rarely repeats its subject: "Let's go with the warehouse" concludes the talk about the venue.
      const frequencies = ownFrequencies.map((frequency, index) => {
        const inheritsSubject = query.isAboutDecision && rows[index]?.passage.kind === 'decisions';
        return (
          frequency || Number(inheritsSubject && (nearbyFrequencies[index] ?? 0) >= MIN_NEARBY_FREQUENCY)
        );
      });
      return {
        ...term,
        frequencies,
        nearbyFrequencies,
        isInHeading: headingStems.includes(term.stem),
      };
    });
  // The most specific terms that the question has decide whether a passage answers it.
  const topicTerms = terms.filter(({ stem }) => !personStems.includes(stem));
  const requiredTerms = topicTerms.filter(({ isRequired }) => isRequired);
  const subjectTerms =
    [requiredTerms.filter(({ isInHeading }) => !isInHeading), requiredTerms, topicTerms].find(
      ({ length }) => length > 0,
    ) ?? terms;
  const missingWords = requiredTerms
    .filter((term) => !term.isInHeading && !term.frequencies.some(Boolean))
    .map(({ word }) => word);

  return rows.flatMap(({ passage, stems }, index): Hit[] => {
    const isByNamedSpeaker = speakers.length > 0 ? speakers.includes(passage.speaker ?? '') : null;
    const isMatch =
      terms.length === 0 ? isByNamedSpeaker : subjectTerms.some(({ frequencies }) => frequencies[index]);
    if (!isMatch) return [];

    const lengthFactor =
      1 - LENGTH_NORMALIZATION + (LENGTH_NORMALIZATION * stems.length) / AVERAGE_STEM_COUNT;
    const termScore = sumBy(
      terms,
      ({ stem, weight, frequencies, nearbyFrequencies, isInHeading }, termIndex) => {
        const nextStem = terms[termIndex + 1]?.stem;
        const startsPhrase =
          nextStem !== undefined &&
          stems.some((other, stemIndex) => other === stem && stems[stemIndex + 1] === nextStem);
        const score =
          saturateFrequency(frequencies[index] ?? 0, lengthFactor) +
          CONTEXT_WEIGHT * saturateFrequency(nearbyFrequencies[index] ?? 0) +
          (startsPhrase ? PHRASE_WEIGHT : 0);
        return (
          weight ** RARITY_EXPONENT * (isInHeading ? 1 + CONTEXT_WEIGHT + HEADING_TERM_WEIGHT * score : score)
        );
      },
    );
    const nearbyTerms = subjectTerms.filter(
      (term) => term.isInHeading || (term.nearbyFrequencies[index] ?? 0) >= MIN_NEARBY_FREQUENCY,
    );
    const getTotalWeight = (selectedTerms: readonly QueryTerm[]) =>
      sumBy(selectedTerms, ({ weight }) => weight);
    const minCoverage = nearbyTerms.length > 1 ? MIN_MULTIPLE_TERM_COVERAGE : MIN_SINGLE_TERM_COVERAGE;
    return [
      {
        source,
        passage,
        reply: rows.slice(index + 1, index + REPLY_SEARCH_LENGTH).find((row) => row.passage.kind === 'speech')
          ?.passage,
        // "What did Maria say?" has no subject, so her fullest statements rank first.
        score:
          (terms.length === 0 ? Math.log1p(stems.length) : termScore) *
          getPassageFactor(passage, stems.length, query) *
          (isByNamedSpeaker ? NAMED_SPEAKER_FACTOR : 1),
        isSupported: getTotalWeight(nearbyTerms) >= minCoverage * getTotalWeight(subjectTerms),
        missingWords,
        isByNamedSpeaker,
      },
    ];
  });
}

/** BM25 over passages, plus the same terms in the surrounding text, since a subject spans several turns. */
export async function rankPassages(sources: readonly Source[], query: Query): Promise<Hit[]> {
  const candidates = await Promise.all(
    sources.map(async (source) => ({
      source,
      rows: (await source.readPassages()).map((passage) => ({ passage, stems: splitStems(passage.text) })),
    })),
  );
  const rows = candidates.flatMap((candidate) => candidate.rows);
  const terms = query.terms.map((term) => {
    const matchCount = rows.filter(({ stems }) => countTerm(stems, term) > 0).length;
    // The offsets keep a few short notes from making a term that occurs twice look common.
    return { ...term, weight: term.weight * computeInverseFrequency(matchCount + 1, rows.length + 100) };
  });
  return candidates
    .flatMap((candidate) => rankCandidate(candidate, { ...query, terms }))
    .sort((left, right) => right.score - left.score || right.source.createdAt - left.source.createdAt);
}
