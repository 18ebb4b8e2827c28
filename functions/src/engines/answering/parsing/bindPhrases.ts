// These steps follow those of bindValues.ts, and read what is left: free text, bare fields and the logic between conditions.
import { type Condition, createCondition, getFieldValues, mentionsPhrase, splitWords } from '@cuemark/domain';
import { isContentWord } from '../../analysis/text/words';
import { bindCondition, getConditionField, type ParserState, selectField } from './bindValues';
import type { Token } from './tokenize';

const PHRASE_JOINER_PATTERN = /^(?:(?:of|for|to|from|on|the|an?|her|his|their) )*$/;
const POSSESSION_PATTERN = /\b(?:ha(?:ve|s)|with|got)\b/;
const DISJUNCTION_PATTERN = /\bn?or\b/;

export function isAccountedFor({ tokens, query }: ParserState, token: Token): boolean {
  if (token.isBound || token.condition || token.role === 'noun' || token.role === 'pronoun') return true;
  const parts = [query.sort, query.aggregate, ...tokens.map(({ condition }) => condition)];
  return token.fields.some(
    ({ key }) => query.select.includes(key) || parts.some((part) => part?.field === key),
  );
}

/** Joins "south-facing garden" and "parking for two cars" into one token each. */
export function joinPhrases(state: ParserState): void {
  const isFree = (token: Token) => !token.role && !isAccountedFor(state, token);
  const tokens: Token[] = [];
  for (const token of state.tokens) {
    const previous = tokens.at(-1);
    const hasFieldWord = [previous, token].some((other) => other?.fields.length);
    const sharesField = token.fields.some(
      (field) => previous?.fields.includes(field) || field.type === 'content',
    );
    const continuesPhrase = isFree(token)
      ? !sharesField && (hasFieldWord ? token.prefix === '' : PHRASE_JOINER_PATTERN.test(token.prefix))
      : token.prefix === '' && getConditionField(state, token)?.isMultiple;
    if (previous?.namedFields.length === 0 && isFree(previous) && continuesPhrase) {
      const { startIndex, prefix } = previous;
      const text = state.text.slice(startIndex, token.startIndex + token.text.length);
      tokens.splice(-1, 1, {
        text,
        startIndex,
        prefix,
        fields: [],
        namedFields: [],
      });
    } else tokens.push(token);
  }
  state.tokens = tokens;
}

/** A phrase becomes a condition only if some record's text has it; otherwise it may mean anything. */
export function bindMentions(state: ParserState): void {
  const { tokens, table } = state;
  const createMention = (phrase: string) => {
    // A lone conversational word matches by coincidence: "on time" and "first-time buyer".
    if (splitWords(phrase).length === 1 && !isContentWord(phrase)) return undefined;
    const field = table.fields.find(
      (candidate) =>
        candidate.type === 'text' &&
        table.rows.some((row) => getFieldValues(candidate, row).some((text) => mentionsPhrase(text, phrase))),
    );
    return field ? createCondition(field.key, { operator: 'mentions', values: [phrase] }) : undefined;
  };
  tokens.forEach((token, index) => {
    if (token.role || token.fields.length > 0 || token.order || isAccountedFor(state, token)) return;
    const previous = tokens[index - 1];
    // "No onward chain" asks for the records that say so.
    const denial = previous?.role === 'negation' ? createMention(`no ${token.text}`) : undefined;
    if (previous?.text !== 'outside') token.condition = denial ?? createMention(token.text);
    if (previous && token.condition && (denial || previous.role === 'proximity')) previous.isBound = true;
  });
}

/** A field without a value is either required ("have a phone number", "never contacted") or asked for. */
export function bindBareFields(state: ParserState): void {
  const { tokens, query, today, previousFields } = state;
  const isLookup = tokens.some(({ condition }) => condition?.field === 'name');
  tokens.forEach((token, index) => {
    if (isAccountedFor(state, token)) return;
    const namesRelation = token.fields.some(({ relation }) => relation);
    const candidates = token.fields.filter(
      (field) =>
        token.namedFields.includes(field) ||
        (isLookup ? !namesRelation : field.tense && (field.key !== 'createdAt' || query.entity === 'note')),
    );
    const field = selectField(state, candidates);
    if (!field) return;
    const isNegated = tokens[index - 1]?.role === 'negation';
    const isRequired =
      field.type === 'date'
        ? field.key !== 'createdAt' && previousFields.length === 0
        : POSSESSION_PATTERN.test(token.prefix);
    const isDue = field.tense === 'deadline' && /\b(?:should|needs?|due|to)\b(?! date)/.test(state.text);
    if (isLookup || field.type === 'content' || !(isNegated || isRequired)) query.select.push(field.key);
    else if (isDue && !isNegated) bindCondition(token, field, 'at_most', [today]);
    else bindCondition(token, field, 'has_value');
  });
}

/** A negation applies to the next condition, or to that of the next field: "not paying cash". */
export function bindNegations({ tokens }: ParserState): void {
  tokens.forEach((token, index) => {
    if (token.isBound || (token.role !== 'negation' && token.role !== 'trailingNegation')) return;
    const laterTokens = tokens.slice(index + 1).filter(({ role }) => role !== 'proximity');
    const [next] = token.role === 'negation' ? laterTokens : [tokens[index - 1]];
    const target = [...laterTokens, ...tokens].find(
      (other) =>
        other.condition &&
        (next?.condition ? other === next : next?.fields.some(({ key }) => key === other.condition?.field)),
    );
    if (!target?.condition) return;
    target.condition = { ...target.condition, isNegated: !target.condition.isNegated };
    token.isBound = true;
  });
}

/** Null unless one condition can state "`left` or `right`". */
function uniteConditions(left: Condition, right: Condition): Condition | null {
  if (left.field !== right.field || right.isNegated) return null;
  if (left.operator === right.operator && (left.operator === 'is' || left.operator === 'mentions'))
    return { ...left, values: [...new Set([...left.values, ...right.values])] };
  // "Overdue or due this week".
  const [earlier, later] = left.operator === 'under' ? [left, right] : [right, left];
  const isAdjacent =
    ['is', 'between'].includes(later.operator) &&
    Date.parse(later.values[0] ?? '') <= Date.parse(earlier.values[0] ?? '');
  return earlier.operator === 'under' && isAdjacent
    ? { ...left, operator: 'at_most', values: later.values.slice(-1) }
    : null;
}

/** Collects the conditions. Returns what a conjunction of conditions cannot express, such as "or" between two fields. */
export function combineConditions(state: ParserState): string[] {
  const { conditions } = state.query;
  const unknownPhrases: string[] = [];
  let connector = '';
  for (const token of state.tokens) {
    connector += token.prefix;
    const { condition } = token;
    if (!condition) continue;
    const previous = conditions.at(-1);
    const field = getConditionField(state, token);
    const isMultiple = field?.isMultiple || field?.type === 'text' || /\bboth\b/.test(state.text);
    const isDisjunction = DISJUNCTION_PATTERN.test(connector);
    const isListed = /^(?:, |and )+(?:(?:in|an?|the) )*$/.test(connector);
    const isAlternative =
      isListed &&
      (!isMultiple ||
        previous?.isNegated ||
        (!connector.includes('and') && DISJUNCTION_PATTERN.test(state.text)));
    const union = previous && (isDisjunction || isAlternative) && uniteConditions(previous, condition);
    const rival = conditions.find(
      (other) =>
        other.field === condition.field &&
        !isMultiple &&
        [other, condition].every(
          ({ operator, isNegated }) => !isNegated && ['is', 'between'].includes(operator),
        ),
    );
    const sharedValues =
      rival?.operator === 'is' ? rival.values.filter((value) => condition.values.includes(value)) : [];
    // "Only in Riverside" excludes a record's other values.
    if (
      /\bonly\b/.test(connector) &&
      field?.type === 'option' &&
      state.table.rows.some((row) => getFieldValues(field, row).length > 1)
    )
      unknownPhrases.push('only');
    if (union) conditions.splice(-1, 1, union);
    else if (isDisjunction || (rival && sharedValues.length === 0))
      unknownPhrases.push(`${isDisjunction ? 'or ' : ''}${token.text}`);
    else if (rival) conditions.splice(conditions.indexOf(rival), 1, { ...rival, values: sharedValues });
    else conditions.push(condition);
    connector = '';
  }
  return unknownPhrases;
}
