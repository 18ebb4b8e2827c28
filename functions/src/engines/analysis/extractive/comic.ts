import {
  MAX_COMIC_BUBBLE_LENGTH,
  MAX_COMIC_PANEL_COUNT,
  MIN_COMIC_PANEL_COUNT,
  type ComicMood,
  type ComicPanel,
} from '@cuemark/domain';
import type { AnalysisInput } from '../analyzer';
import { toItem } from '../findings';
import { findAnnouncedSubject } from './announcements';
import { AGREEMENT, CONCERN, DEFERRAL, DEFINITION, EXAMPLE, NEED, OPINION } from './cues';
import { extractOutcomes } from './outcomes';
import { isKeyStatement, isQuotable, isReadable, selectSentences, type RankedSentence } from './salience';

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
  // A sentence is never cut to fit its bubble.
  const fitsBubble = ({ text }: RankedSentence) => text.length <= MAX_COMIC_BUBBLE_LENGTH;
  const validSentences = sentences.filter((sentence) => !sentence.isWithdrawn && fitsBubble(sentence));
  const statements = validSentences.filter(isKeyStatement);
  const openings = validSentences.slice(0, 6).filter(findAnnouncedSubject).filter(isReadable).slice(0, 1);
  const decisionSentences = decisions.map(({ sentence }) => sentence).filter(fitsBubble);
  const todoSentences = todos
    .map(({ sentence }) => sentence)
    .filter(isReadable)
    .filter(fitsBubble);

  const keyMoments = new Set([
    ...openings,
    ...selectSentences(
      statements.filter(({ text }) => CONCERN.test(text)),
      1,
    ),
    ...selectSentences(decisionSentences, 2),
    ...selectSentences(todoSentences, 1),
  ]);
  const scoreMoment = (sentence: RankedSentence) =>
    sentence.salience + (keyMoments.has(sentence) ? 8 : 0) + (isQuotable(sentence) ? 2 : 0);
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
    const linkingCaption = index === 0 ? 'To begin' : 'And then';
    const caption = styleCaption && !usedCaptions.has(styleCaption) ? styleCaption : linkingCaption;
    usedCaptions.add(caption);
    return { ...toItem(sentence), speaker: sentence.speaker, mood, caption };
  });
}
