import type { AiItem, SkillContent } from '@cuemark/domain';
import MiniSearch from 'minisearch';
import type { AnalysisInput, SkillDefinition } from '../analyzer';
import { groupByHeading, sortByTime, toItem } from '../findings';
import { hasTag } from '../text/tokens';
import { extractStems } from '../text/words';
import { CONCERN, MONEY, NEED, OPINION, SPENDING_LIMIT, TIMING } from './cues';
import { extractOutcomes } from './outcomes';
import { isQuotable, selectSentences, type RankedSentence } from './salience';
import { DEFINITION, EXAMPLE } from './summary';

interface Intent {
  heading: string;
  /** Words of a prompt that ask for this kind of passage. */
  request: RegExp;
  findPassages(sentences: RankedSentence[], input: AnalysisInput): RankedSentence[];
}

const MAX_PASSAGES_PER_SECTION = 8;
const MIN_PASSAGE_CLARITY = 0.2;
const MIN_RELATIVE_SEARCH_SCORE = 0.3;
const INSTRUCTION_WORDS =
  /\b(?:list|extract|identify|write|create|table|bullets?|markdown|columns?|mention\w*|raised?|transcript|recording|conversation|speakers?|clients?|customers?|include|quotes?|short|brief)\b/gi;

const matchCue = (cue: RegExp) => (sentences: RankedSentence[]) =>
  sentences.filter(({ text, isQuestion }) => !isQuestion && cue.test(text));
const matchTags =
  (...tags: string[]) =>
  (sentences: RankedSentence[]) =>
    sentences.filter(({ tokens }) => tokens.some((token) => token.word !== 'one' && hasTag(token, ...tags)));

const INTENTS: Intent[] = [
  {
    heading: 'Decisions',
    request: /\b(?:decisions?|decided|agreed|agreements?|outcomes?)\b/gi,
    findPassages: (sentences, input) =>
      extractOutcomes(sentences, input).decisions.map(({ sentence }) => sentence),
  },
  {
    heading: 'Next steps',
    request:
      /\b(?:actions?|to-?dos?|tasks?|next steps?|follow[- ]?ups?|commitments?|promise[sd]?|homework|assignments?)\b/gi,
    findPassages: (sentences, input) =>
      extractOutcomes(sentences, input).todos.map(({ sentence }) => sentence),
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
    request: /\b(?:dates?|deadlines?|timelines?|timing)\b/gi,
    findPassages: matchCue(TIMING),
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
  const unusedSentences = new Set(
    sentences.filter(({ clarity, salience }) => clarity >= MIN_PASSAGE_CLARITY && salience > 0),
  );
  const passages: (AiItem & { heading: string; speaker: string })[] = [];
  const addPassages = (heading: string, selection: RankedSentence[]) => {
    for (const sentence of selection) {
      unusedSentences.delete(sentence);
      passages.push({ ...toItem(sentence), heading, speaker: sentence.speaker });
    }
  };
  const keywordMatches = searchPassages([...unusedSentences], query);
  for (const intent of intents) {
    const candidates = intent
      .findPassages(sentences, input)
      .filter((sentence) => unusedSentences.has(sentence));
    addPassages(
      intent.heading,
      selectSentences(
        candidates,
        MAX_PASSAGES_PER_SECTION,
        (sentence) => sentence.salience + Number(keywordMatches.includes(sentence)),
      ),
    );
  }
  addPassages(
    'Matching passages',
    keywordMatches.filter((sentence) => unusedSentences.has(sentence)),
  );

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
