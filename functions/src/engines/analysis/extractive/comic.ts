import {
  MAX_COMIC_BUBBLE_LENGTH,
  MAX_COMIC_PANEL_COUNT,
  MIN_COMIC_PANEL_COUNT,
  type ComicMood,
  type ComicPanel,
} from '@cuemark/domain';
import type { AnalysisInput } from '../analyzer';
import { toItem } from '../findings';
import { capitalizeFirst } from '../text/formatting';
import { findAnnouncedSubject } from './announcements';
import { AGREEMENT, CONCERN, DEFERRAL, NEED, OPINION } from './cues';
import { extractOutcomes } from './outcomes';
import { isKeyStatement, isQuotable, isReadable, selectSentences, type RankedSentence } from './salience';
import { DEFINITION, EXAMPLE } from './summary';

type PanelStyle = [caption: string, mood: ComicMood];

const CUE_STYLES: [RegExp, PanelStyle][] = [
  [/\?$/, ['A question comes up', 'curious']],
  [CONCERN, ['There is a catch', 'worried']],
  [DEFERRAL, ['Still open', 'curious']],
  [AGREEMENT, ['Common ground', 'happy']],
  [EXAMPLE, ['Picture this', 'curious']],
  [NEED, ['What matters', 'determined']],
  [OPINION, ['An idea lands', 'excited']],
];

/** Selects an opening, a concern, decisions and a next step, then adds key statements from each part. */
export function extractComicPanels(sentences: RankedSentence[], input: AnalysisInput): ComicPanel[] {
  const { decisions, todos } = extractOutcomes(sentences, input);
  const validSentences = sentences.filter((sentence) => !sentence.isWithdrawn);
  const statements = validSentences.filter(isKeyStatement);
  const openings = sentences.slice(0, 6).filter(findAnnouncedSubject).filter(isReadable).slice(0, 1);
  const decisionSentences = decisions.map(({ sentence }) => sentence);
  const todoSentences = todos.map(({ sentence }) => sentence).filter(isReadable);
  const scoreBubble = ({ salience, text }: RankedSentence) =>
    salience * (text.length <= MAX_COMIC_BUBBLE_LENGTH ? 1 : 0.2);

  const partLength = Math.ceil(statements.length / 3);
  const keyMoments = new Set([
    ...openings,
    ...selectSentences(
      statements.filter(({ text }) => CONCERN.test(text)),
      1,
      scoreBubble,
    ),
    ...selectSentences(decisionSentences, 2, scoreBubble),
    ...selectSentences(todoSentences, 1, scoreBubble),
  ]);
  const partLeaders = [0, 1, 2].flatMap((part) =>
    selectSentences(statements.slice(part * partLength, (part + 1) * partLength), 1, scoreBubble),
  );
  const scoreMoment = (sentence: RankedSentence) =>
    scoreBubble(sentence) +
    (keyMoments.has(sentence) ? 8 : 0) +
    (partLeaders.includes(sentence) ? 2 : 0) +
    (isQuotable(sentence) ? 2 : 0);
  let moments = selectSentences([...keyMoments, ...statements], MAX_COMIC_PANEL_COUNT, scoreMoment);
  if (moments.length < MIN_COMIC_PANEL_COUNT) {
    moments = selectSentences(validSentences.filter(isReadable), MIN_COMIC_PANEL_COUNT, scoreMoment);
  }

  const getStyle = (sentence: RankedSentence): PanelStyle | undefined => {
    if (openings.includes(sentence)) return ['Setting the scene', 'happy'];
    if (decisionSentences.includes(sentence)) return ['The decision', 'excited'];
    if (todoSentences.includes(sentence)) return ['The next step', 'determined'];
    if (input.scenario === 'lecture' && DEFINITION.test(sentence.text)) return ['The key idea', 'excited'];
    return CUE_STYLES.find(([cue]) => cue.test(sentence.text))?.[1];
  };
  const usedCaptions = new Set<string>();
  return moments.map((sentence, index) => {
    const [styleCaption, mood = 'neutral'] = getStyle(sentence) ?? [];
    // A plural before another word is usually a subject or verb that the tagger misread: "policy covers theft".
    const phraseCaptions = sentence.phrases
      .filter(({ text }) => !/[^su]s /.test(text))
      .sort((left, right) => right.stems.length - left.stems.length)
      .map(({ text }) => capitalizeFirst(text));
    const caption =
      [styleCaption, ...phraseCaptions].find((text) => text && !usedCaptions.has(text)) ??
      (index === 0 ? 'To begin' : 'And then');
    usedCaptions.add(caption);
    return { ...toItem(sentence), speaker: sentence.speaker, mood, caption };
  });
}
