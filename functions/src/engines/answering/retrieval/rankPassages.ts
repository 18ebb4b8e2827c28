import { splitStems, sumBy } from '@cuemark/domain';
import type { Passage, Source } from '../knowledge';
import { selectCompletion } from './answerTypes';
import { computeInverseFrequency, saturateFrequency } from './bm25';
import type { Query } from './query';
import { isNamedSpeaker } from './restrictSources';
import { assessCoverage } from './subjectCoverage';
import { countTerm, locateTerms, type PassageRow, type SourceTerm } from './termFrequencies';

export interface Hit {
  source: Source;
  passage: Passage;
  /** The later speech that is quoted with `passage`, because it holds the answer. */
  completion: Passage[];
  score: number;
  /** Whether enough of the question's subject occurs in or near the passage to quote it, and any named speaker has a part in it. */
  isSupported: boolean;
  /** Required words that the source lacks altogether. */
  missingWords: string[];
}

const AVERAGE_STEM_COUNT = 15;
const LENGTH_NORMALIZATION = 0.25;
/** Above 1, a question's one rare word outweighs several common ones. */
const RARITY_EXPONENT = 1.5;
/** A term in the heading counts for every passage as much as one occurrence in it. */
const HEADING_SCORE = 3;
const HEADING_TERM_WEIGHT = 0.5;
const NAMED_SPEAKER_FACTOR = 1.5;
const VALUE_FACTOR = 1.3;
const DECISION_FACTOR = 1.2;
/** The speaker's own words rank above an AI output that restates them. */
const OUTPUT_FACTOR = 0.8;
const REPLY_SEARCH_LENGTH = 5;

function findNamedSpeakers(rows: PassageRow[], { question, subjects }: Query): string[] {
  const paddedQuestion = ` ${question.replace(/\p{P}/gu, ' ')} `;
  const speakers = [...new Set(rows.flatMap(({ passage }) => passage.speaker || []))];
  const fullyNamedSpeakers = speakers.filter((speaker) => paddedQuestion.includes(` ${speaker} `));
  return fullyNamedSpeakers.length > 0
    ? fullyNamedSpeakers
    : speakers.filter((speaker) => subjects.some((subject) => isNamedSpeaker(speaker, subject)));
}

function getPassageFactor({ kind }: Passage, hasValue: boolean, { isAboutDecision }: Query): number {
  const valueFactor = hasValue ? VALUE_FACTOR : 1;
  if (kind === 'decisions' && isAboutDecision) return valueFactor * DECISION_FACTOR;
  return kind === 'text' || kind === 'field' || kind === 'speech' ? valueFactor : OUTPUT_FACTOR;
}

function scoreTerms(terms: readonly SourceTerm[], stems: readonly string[], rowIndex: number): number {
  const lengthFactor = 1 - LENGTH_NORMALIZATION + (LENGTH_NORMALIZATION * stems.length) / AVERAGE_STEM_COUNT;
  return sumBy(terms, (term) => {
    const score =
      saturateFrequency(term.frequencies[rowIndex] ?? 0, lengthFactor) +
      saturateFrequency(term.localFrequencies[rowIndex] ?? 0) +
      saturateFrequency(term.nearbyFrequencies[rowIndex] ?? 0);
    return (
      term.weight ** RARITY_EXPONENT *
      (term.isInHeading ? HEADING_SCORE + HEADING_TERM_WEIGHT * score : score)
    );
  });
}

function rankSource(source: Source, rows: PassageRow[], query: Query): Hit[] {
  const speakers = findNamedSpeakers(rows, query);
  const speakerNames = query.subjects.flatMap((subject) =>
    speakers.some((speaker) => isNamedSpeaker(speaker, subject)) ? subject.name : [],
  );
  const speakerStems = [...speakers, ...speakerNames].flatMap(splitStems);
  const terms = locateTerms(rows, source.heading, {
    ...query,
    terms: query.terms.filter(({ stem }) => !speakerStems.includes(stem)),
  });
  const { isMatch, isSupported, missingWords } = assessCoverage(terms, query);

  return rows.flatMap(({ passage, stems }, index): Hit[] => {
    const namesSpeaker = !query.isAboutSpeech && speakerStems.some((stem) => stems.includes(stem));
    const isByNamedSpeaker = speakers.includes(passage.speaker ?? '') || namesSpeaker;
    if (!(terms.length === 0 ? isByNamedSpeaker : isMatch(index))) return [];

    const followingSpeech = rows
      .slice(index + 1, index + REPLY_SEARCH_LENGTH)
      .flatMap((next) => (next.passage.kind === 'speech' ? next.passage : []));
    const completion = selectCompletion(passage, followingSpeech, query.valuePattern);
    const hasValue = [passage, ...completion].some(({ text }) => query.valuePattern?.test(text));
    const factor = getPassageFactor(passage, hasValue, query) * (isByNamedSpeaker ? NAMED_SPEAKER_FACTOR : 1);
    // "What did Maria say?" has no subject, so her fullest statements rank first.
    const score = factor * (terms.length === 0 ? Math.log1p(stems.length) : scoreTerms(terms, stems, index));
    const hasSpeaker =
      speakers.length === 0 ||
      isByNamedSpeaker ||
      completion.some(({ speaker = '' }) => speakers.includes(speaker));
    return [
      { source, passage, completion, score, isSupported: hasSpeaker && isSupported(index), missingWords },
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
    const matchCount = rows.filter(({ passage, stems }) => countTerm(passage.text, stems, term) > 0).length;
    // The offsets keep a few short notes from making a term that occurs twice look common.
    return { ...term, weight: term.weight * computeInverseFrequency(matchCount + 1, rows.length + 100) };
  });
  return candidates
    .flatMap((candidate) => rankSource(candidate.source, candidate.rows, { ...query, terms }))
    .sort((left, right) => right.score - left.score || right.source.createdAt - left.source.createdAt);
}
