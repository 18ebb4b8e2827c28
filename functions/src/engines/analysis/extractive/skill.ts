import type { AiItem, SkillContent } from '@cuemark/domain';
import MiniSearch from 'minisearch';
import type { AnalysisInput, SkillDefinition } from '../analyzer';
import { groupByHeading, mergeSegmentIds, sortByTime, toItem } from '../findings';
import { startsWithPronoun } from '../text/clarity';
import { hasTag } from '../text/tokens';
import { extractStems } from '../text/words';
import { CONCERN, MONEY, NEED, OPINION, SPENDING_LIMIT, TIMING } from './cues';
import { extractOutcomes } from './outcomes';
import { isQuotable, isReadable, isStatement, selectSentences, type RankedSentence } from './salience';
import { DEFINITION, EXAMPLE } from './summary';

interface Intent {
  heading: string;
  /** Words of a prompt that ask for this kind of passage. */
  request: RegExp;
  /** Decisions and to-dos have passed their own readability checks, so `isPassage` does not apply. */
  isOutcome?: boolean;
  findPassages(sentences: RankedSentence[], input: AnalysisInput): RankedSentence[];
}

const MAX_PASSAGES_PER_SECTION = 8;
const MIN_RELATIVE_SEARCH_SCORE = 0.3;
const INSTRUCTION_WORDS =
  /\b(?:list|extract|identify|write|create|table|bullets?|markdown|columns?|mention\w*|raised?|transcript|recording|conversation|speakers?|clients?|customers?|include|quotes?|short|brief)\b/gi;

const matchCue = (cue: RegExp) => (sentences: RankedSentence[]) =>
  sentences.filter(({ text, isQuestion }) => !isQuestion && cue.test(text));
const matchTags =
  (...tags: string[]) =>
  (sentences: RankedSentence[]) =>
    sentences.filter(({ tokens }) => tokens.some((token) => token.word !== 'one' && hasTag(token, ...tags)));

/** The sentence as spoken, or the item's own wording where that sentence is not well formed. */
function quoteOutcome({ sentence, text }: { sentence: RankedSentence; text: string }): RankedSentence {
  return isReadable(sentence) ? sentence : { ...sentence, text };
}

function isPastEvent({ tokens }: RankedSentence): boolean {
  return (
    hasTag(
      tokens.find((token) => hasTag(token, 'Verb')),
      'PastTense',
    ) && !tokens.some(({ word }) => /^(?:by|until|due|deadline)$/.test(word))
  );
}

/** The sentence that an initial pronoun refers to. In spontaneous speech it is seldom the previous one. */
function findContext(sentences: RankedSentence[], sentence: RankedSentence): RankedSentence | undefined {
  const previous = sentences[sentence.index - 1];
  return previous?.speaker === sentence.speaker &&
    sentence.style.isFluent &&
    startsWithPronoun(sentence.text) &&
    isStatement(previous)
    ? previous
    : undefined;
}

function isPassage(sentence: RankedSentence): boolean {
  if (sentence.isQuestion) return isReadable(sentence) && sentence.salience > 0;
  return sentence.style.isFluent ? isStatement(sentence) : isQuotable(sentence);
}

const INTENTS: Intent[] = [
  {
    heading: 'Decisions',
    request: /\b(?:decisions?|decided|agreed|agreements?|outcomes?)\b/gi,
    isOutcome: true,
    findPassages: (sentences, input) => extractOutcomes(sentences, input).decisions.map(quoteOutcome),
  },
  {
    heading: 'Next steps',
    request:
      /\b(?:actions?|to-?dos?|tasks?|next steps?|follow[- ]?ups?|commitments?|promise[sd]?|homework|assignments?)\b/gi,
    isOutcome: true,
    findPassages: (sentences, input) => extractOutcomes(sentences, input).todos.map(quoteOutcome),
  },
  {
    heading: 'Dates',
    request: /\b(?:dates?|deadlines?|timelines?|timing)\b/gi,
    isOutcome: true,
    findPassages: (sentences, input) =>
      extractOutcomes(sentences, input)
        .todos.filter(({ dueDate }) => dueDate)
        .map(quoteOutcome),
  },
  {
    heading: 'Concerns',
    request: /\b(?:concerns?|risks?|objections?|problems?|issues?|blockers?|worr\w+|pain|complaints?)\b/gi,
    findPassages: matchCue(CONCERN),
  },
  {
    heading: 'Money',
    request: /\b(?:budgets?|prices?|pricing|costs?|money|financ\w+)\b/gi,
    findPassages: matchCue(new RegExp(`${MONEY.source}|${SPENDING_LIMIT.source}`, 'i')),
  },
  {
    heading: 'Dates',
    request: /\b(?:dates?|timelines?|timing)\b/gi,
    findPassages: matchCue(TIMING),
  },
  {
    heading: 'Dates',
    request: /\bdeadlines?\b/gi,
    findPassages: (sentences) => matchCue(TIMING)(sentences).filter((sentence) => !isPastEvent(sentence)),
  },
  {
    heading: 'Needs',
    request: /(?<!\bI )\b(?:needs?|requirements?|wants?|preferences?|wishes)\b/gi,
    findPassages: matchCue(NEED),
  },
  {
    heading: 'Questions',
    request: /\bquestions?\b/gi,
    findPassages: (sentences) => sentences.filter(({ isQuestion }) => isQuestion),
  },
  { heading: 'Examples', request: /\bexamples\b/gi, findPassages: matchCue(EXAMPLE) },
  {
    heading: 'Concepts',
    request: /\b(?:definitions?|concepts?|key terms|glossary|flash ?cards?)\b/gi,
    findPassages: matchCue(DEFINITION),
  },
  {
    heading: 'Opinions',
    request: /\b(?:ideas|opinions?|suggestions?|proposals|feedback)\b/gi,
    findPassages: matchCue(OPINION),
  },
  {
    heading: 'Figures',
    request: /\b(?:numbers|figures|metrics|amounts|statistics)\b/gi,
    findPassages: matchTags('Cardinal', 'Money'),
  },
  {
    heading: 'Names',
    request: /\b(?:names|people|companies|stakeholders)\b/gi,
    findPassages: matchTags('Person', 'Organization'),
  },
  {
    heading: 'Key points',
    request: /\b(?:summar\w+|recap|overview|highlights?|takeaways?|(?:key|main) points?)\b/gi,
    findPassages: (sentences) => sentences.filter(isQuotable),
  },
];

function searchPassages(sentences: RankedSentence[], query: string): RankedSentence[] {
  const index = new MiniSearch<RankedSentence>({
    idField: 'index',
    fields: ['text'],
    tokenize: (text) => [...extractStems(text)],
  });
  index.addAll(sentences);
  const results = index.search(query);
  const minScore = (results[0]?.score ?? 0) * MIN_RELATIVE_SEARCH_SCORE;
  const scores = new Map<unknown, number>(
    results.filter(({ score }) => score >= minScore).map(({ id, score }) => [id, score]),
  );
  const matches = sentences.filter((sentence) => scores.has(sentence.index));
  return selectSentences(
    matches,
    MAX_PASSAGES_PER_SECTION,
    (sentence) => (scores.get(sentence.index) ?? 0) * sentence.salience,
  );
}

/** The passages that answer a Skill's prompt: those of each kind that it names, then keyword matches. */
export function extractSkillContent(
  sentences: RankedSentence[],
  input: AnalysisInput,
  skill: SkillDefinition,
): SkillContent {
  const intents = INTENTS.filter(({ request }) => skill.prompt.search(request) >= 0);
  const query = intents
    .reduce((text, { request }) => text.replace(request, ' '), skill.prompt)
    .replace(INSTRUCTION_WORDS, ' ');
  const selections = new Map<number, { heading: string; sentence: RankedSentence }>();
  const isUnused = ({ index }: RankedSentence) => !selections.has(index);
  const addPassages = (heading: string, selection: RankedSentence[]) => {
    for (const sentence of selection) selections.set(sentence.index, { heading, sentence });
  };
  const keywordMatches = searchPassages(sentences.filter(isPassage), query);
  for (const intent of intents) {
    const candidates = intent
      .findPassages(sentences, input)
      .filter((sentence) => isUnused(sentence) && (intent.isOutcome ?? isPassage(sentence)));
    addPassages(
      intent.heading,
      selectSentences(
        candidates,
        MAX_PASSAGES_PER_SECTION,
        (sentence) => sentence.salience + Number(keywordMatches.includes(sentence)),
      ),
    );
  }
  addPassages('Matching passages', keywordMatches.filter(isUnused));
  const passages = [...selections.values()].map(({ heading, sentence }) => {
    const context = findContext(sentences, sentence);
    const item: AiItem =
      context && isUnused(context)
        ? {
            text: `${context.text} ${sentence.text}`,
            startMs: context.startMs,
            segmentIds: mergeSegmentIds(context, sentence),
          }
        : toItem(sentence);
    return { ...item, heading, speaker: sentence.speaker };
  });

  const result = { skillName: skill.name, analyzer: 'extractive' } as const;
  switch (skill.outputFormat) {
    case 'list':
      return { ...result, format: 'list', entries: sortByTime(passages).map(toItem) };
    case 'table': {
      const rows = passages.map((passage) => ({
        ...toItem(passage),
        cells: [passage.heading, passage.speaker, passage.text],
      }));
      return { ...result, format: 'table', columns: ['Topic', 'Speaker', 'What was said'], rows };
    }
    case 'markdown':
      return { ...result, format: 'markdown', sections: groupByHeading(passages) };
  }
}
