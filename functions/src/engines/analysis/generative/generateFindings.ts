import { MINUTE_MS, sumBy } from '@cuemark/domain';
import { resolveDueDate } from '@cuemark/domain/src/language/dueDate';
import { countLineTokens, createLanguageModelError } from '../../languageModel';
import { type Findings, selectTopItems, sortByTime } from '../findings';
import { MARKERS_HEADING, SECTION_HEADINGS } from '../summarySections';
import { formatTitle } from '../text/formatting';
import { createEvidenceChecker } from './evidence';
import { type Candidate, extractCandidates } from './extractCandidates';
import { completeMarkedItems } from './markers';
import { reconcileCandidates } from './reconcileCandidates';
import type { Recording } from './recording';
import { reconcileNames, replaceSpeakerCodes } from './speakerNames';
import { verifyOutcomes } from './verifyOutcomes';
import { writeOutline } from './writeOutline';

/** A longer recording says something, so notes without items mean that the model failed. */
const MAX_TRIVIAL_TOKEN_COUNT = 60;
const MIN_SECTION_LENGTH = 8;
const MS_PER_FURTHER_ITEM = 20 * MINUTE_MS;

/** Extracts items from each chunk, verifies the outcomes, reconciles the whole recording, and introduces it. */
export async function generateFindings(recording: Recording): Promise<Findings> {
  const { input } = recording;
  const checker = createEvidenceChecker(recording);
  const { names, topics, candidates } = await extractCandidates(recording, checker);
  const tokenCount = sumBy(recording.lines, countLineTokens);
  if (tokenCount > MAX_TRIVIAL_TOKEN_COUNT && !candidates.some(({ isQuoted }) => isQuoted))
    throw createLanguageModelError(
      'language_model_invalid_output',
      `No item quotes the transcript of tokenCount ${tokenCount}`,
    );

  const nameByCode = reconcileNames(recording, names);
  const speakerByCode = new Map(
    [...recording.speakerByCode].map(([code, speaker]) => [code, nameByCode.get(code)?.text ?? speaker]),
  );
  const insertNames = (text: string) => replaceSpeakerCodes(text, speakerByCode);
  const verifiedItems = (await verifyOutcomes(recording, candidates, speakerByCode)).map((item) => ({
    ...item,
    text: insertNames(item.text),
    owner: insertNames(item.owner ?? '').trim() || null,
  }));
  const items = (await reconcileCandidates(recording, verifiedItems, new Set(speakerByCode.values()))).map(
    (item, rank) => ({ ...item, importance: -rank }),
  );
  const { title, overview, headline, recap, chapters } = await writeOutline(
    recording,
    topics.map((topic) => ({
      ...topic,
      text: insertNames(topic.text),
      summary: insertNames(checker.removeUnsupportedSentences(topic.summary)),
    })),
    items,
  );

  const getItems = (kind: Candidate['kind']) => items.filter((item) => item.kind === kind);
  const getPoints = (heading: string) => items.filter((item) => item.heading === heading);
  const sectionLength = MIN_SECTION_LENGTH + Math.floor((chapters.at(-1)?.endMs ?? 0) / MS_PER_FURTHER_ITEM);
  return {
    analyzer: 'languageModel',
    title: formatTitle(title) || null,
    overview: checker.removeUnsupportedSentences(overview),
    headline: checker.removeUnsupportedSentences(headline),
    sections: [
      ...SECTION_HEADINGS[input.scenario].map((heading) => ({
        heading,
        items: selectTopItems(getPoints(heading), sectionLength),
      })),
      { heading: MARKERS_HEADING, items: completeMarkedItems(recording, getPoints(MARKERS_HEADING)) },
    ],
    chapters,
    narrative: (recap.length > 0 ? recap : chapters.map((chapter) => ({ ...chapter, text: chapter.summary })))
      .map((step) => ({ ...step, text: checker.removeUnsupportedSentences(step.text) }))
      .filter(({ text }) => text !== ''),
    decisions: getItems('decision').filter(({ isMinor }) => !isMinor),
    minorDecisions: sortByTime(items.filter(({ isMinor }) => isMinor)),
    todos: getItems('todo').map((todo) => ({
      ...todo,
      owner: todo.owner ?? null,
      // Small models miscount days, so the model only names the day.
      dueDate: todo.due ? resolveDueDate(`by ${todo.due}`, input) : null,
    })),
    viewpoints: items.flatMap(({ stance, ...item }) => (stance ? { ...item, stance } : [])),
    openIssues: selectTopItems(getItems('question'), sectionLength),
    suggestedNameBySpeaker: new Map(
      [...nameByCode].map(([code, name]) => [recording.speakerByCode.get(code) ?? code, name]),
    ),
  };
}
