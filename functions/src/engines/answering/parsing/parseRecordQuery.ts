import {
  createCondition,
  createQueryTable,
  findQueryField,
  getNoteTitle,
  mentionsPhrase,
  type QueryContext,
  type QueryEntity,
  type QueryTable,
  type RecordQuery,
  SCENARIO_LABELS,
  toCalendarDate,
} from '@cuemark/domain';
import {
  bindBareFields,
  bindMentions,
  bindNegations,
  combineConditions,
  isAccountedFor,
  joinPhrases,
} from './bindPhrases';
import {
  bindAggregate,
  bindAmounts,
  bindNames,
  bindOrder,
  bindPeriods,
  findHead,
  type ParserState,
} from './bindValues';
import { type Token, tokenizeQuestion } from './tokenize';
import { Vocabulary } from './vocabulary';

/** A question read as one about an entity. */
export interface Reading {
  query: RecordQuery;
  unknownPhrases: string[];
  tokens: Token[];
  head: Token | undefined;
  /** Has a figure or a superlative, whether or not it was understood. */
  hasComparison: boolean;
}

const BINDING_STEPS = [
  bindNames,
  bindOrder,
  bindAggregate,
  bindAmounts,
  bindPeriods,
  joinPhrases,
  bindMentions,
  bindBareFields,
  bindNegations,
];

/** "Three bedrooms or more" is read as "three or more bedrooms". */
const TRAILING_COMPARISON_PATTERN =
  /( [a-z]{3,}(?<!thousand|million|grand|hundred))( or (?:more|less|fewer))(?=\W*$|,| (?:in|and|with|for)\b)/i;

const ATTACHED_UNIT_PATTERN = /(?<=\d)(?=m[2²]|sq|bed|br\b|pcm)/gi;

function createVocabulary(context: QueryContext, table: QueryTable, entity: QueryEntity): Vocabulary {
  // Every client wants a product, so "Who wants a property in Riverside?" has one condition.
  const { nouns, pronouns } = createQueryTable(context, 'product');
  const vocabulary = new Vocabulary(
    context,
    table,
    entity === 'client' ? `${nouns}, ${pronouns}, after` : '',
  );
  const availability = vocabulary.get('available');
  if (availability && !vocabulary.has('for sale') && !vocabulary.has('to let'))
    vocabulary.set('for sale', availability);
  if (vocabulary.has('meeting')) {
    // Unless a title has the words, a team meeting is any meeting that is no visit.
    const condition = context.notes.some((note) => mentionsPhrase(getNoteTitle(note), 'team'))
      ? createCondition('title', { operator: 'mentions', values: ['team'] })
      : createCondition('scenario', { values: [SCENARIO_LABELS.meeting] });
    for (const determiner of ['', 'the ', 'our ', 'my '])
      vocabulary.set(`${determiner}team meeting`, { fields: [], namedFields: [], condition });
  }
  return vocabulary;
}

/** In "fit the Smiths", the known verb is unbound only because the name is unknown. */
function findUnknownPhrases(state: ParserState): string[] {
  const unboundTokens = state.tokens.filter((token) => !isAccountedFor(state, token));
  const unknownTokens = unboundTokens.filter(({ fields, role }) =>
    role ? role === 'unknown' : fields.length === 0,
  );
  return (unknownTokens.length > 0 ? unknownTokens : unboundTokens).map(({ text }) => text);
}

/** `previousQuery` supplies the fields that a follow-up omits: "And tomorrow?". */
export function parseRecordQuery(
  context: QueryContext,
  entity: QueryEntity,
  question: string,
  previousQuery?: RecordQuery,
): Reading {
  const table = createQueryTable(context, entity);
  const query: RecordQuery = { entity, conditions: [], sort: null, aggregate: null, select: [] };
  const text = question
    .replace(TRAILING_COMPARISON_PATTERN, '$2$1')
    .replace(ATTACHED_UNIT_PATTERN, ' ')
    .replace(/\babout\W*$/i, 'summary');
  const state = {
    context,
    table,
    query,
    today: toCalendarDate(context.now, context.timeZone),
    previousFields:
      previousQuery?.conditions.flatMap(({ field }) => findQueryField(table, field) ?? []) ?? [],
    ...tokenizeQuestion(context, table, createVocabulary(context, table, entity), text),
  };
  const hasComparison = state.tokens.some(({ order, amount }) => order ?? amount);
  for (const bindTokens of BINDING_STEPS) bindTokens(state);
  const { tokens } = state;
  const unknownPhrases = [...findUnknownPhrases(state), ...combineConditions(state)];
  const restoreCase = (phrase: string) => {
    const index = question.toLowerCase().indexOf(phrase);
    return index < 0 ? phrase : question.slice(index, index + phrase.length);
  };
  return {
    query,
    unknownPhrases: unknownPhrases.map(restoreCase),
    tokens,
    head: findHead(state),
    hasComparison,
  };
}
