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
  const { decisions, todoSentences } = extractOutcomes(sentences, input);
  // A sentence is never cut to fit its bubble.
  const fitsBubble = ({ text }: RankedSentence) => text.length <= MAX_COMIC_BUBBLE_LENGTH;
  const validSentences = sentences
    .filter((sentence) => !sentence.isWithdrawn && isReadable(sentence))
    .filter(fitsBubble);
  const statements = validSentences.filter(isKeyStatement);
  const openings = validSentences.filter((sentence) => sentence.index < 6 && findAnnouncedSubject(sentence));
  const concerns = statements.filter(({ text }) => CONCERN.test(text));
  const decisionSentences = decisions.map(({ sentence }) => sentence).filter(fitsBubble);
  const nextSteps = validSentences.filter((sentence) => todoSentences.has(sentence));

  const keyMoments = new Set([
    ...openings.slice(0, 1),
    ...selectSentences(concerns, 1),
    ...selectSentences(decisionSentences, 2),
    ...selectSentences(nextSteps, 1),
  ]);
  const scoreMoment = (sentence: RankedSentence) =>
    sentence.salience + (keyMoments.has(sentence) ? 8 : 0) + (isQuotable(sentence) ? 2 : 0);
  let moments = selectSentences([...keyMoments, ...statements], MAX_COMIC_PANEL_COUNT, scoreMoment);
  if (moments.length < MIN_COMIC_PANEL_COUNT) {
    moments = selectSentences(validSentences, MIN_COMIC_PANEL_COUNT, scoreMoment);
  }

  const getStyle = (sentence: RankedSentence): PanelStyle | undefined => {
    if (sentence === openings[0]) return ['Setting the scene', 'happy'];
    if (decisionSentences.includes(sentence)) return ['The decision', 'excited'];
    if (todoSentences.has(sentence)) return ['The next step', 'determined'];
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
