import {
  type CalendarDate,
  type Client,
  CUSTOM_FIELD_PREFIX,
  decodeBudget,
  deduplicateNames,
  createKeywordPredicate,
  extractKeywords,
  foldText,
  mergeBudgets,
  type SuggestionDecision,
} from '@cuemark/domain';
import { capitalize } from '../utils/capitalize';
import { getChangedValues } from '../utils/getChangedValues';
import { getSuggestionId, type Suggestion } from './createSuggestions';

function appendNeeds(currentNeeds: string, needs: readonly string[]): string {
  const isCurrentKeyword = createKeywordPredicate(currentNeeds);
  const missingNeeds = needs.filter((need) => !extractKeywords(need).every(isCurrentKeyword)).join(', ');
  if (!missingNeeds) return currentNeeds;
  return /[^.!?\s]$/.test(currentNeeds)
    ? `${currentNeeds}, ${missingNeeds}`
    : `${currentNeeds} ${capitalize(missingNeeds)}`.trim();
}

/** The client's fields after accepting. Lists and needs are extended; single values are replaced. */
export function getSuggestedValues(
  client: Client,
  { fieldKey, value }: Pick<Suggestion, 'fieldKey' | 'value'>,
): Partial<Client> {
  const text = String(value);
  if (fieldKey.startsWith(CUSTOM_FIELD_PREFIX)) {
    const key = fieldKey.slice(CUSTOM_FIELD_PREFIX.length);
    const mergedValue = Array.isArray(value)
      ? deduplicateNames([client.customFields[key] ?? [], value].flat())
      : value;
    return { customFields: { ...client.customFields, [key]: mergedValue } };
  }
  switch (fieldKey) {
    case 'budget':
      return mergeBudgets(client, decodeBudget(text));
    case 'preferredAreas':
      return { preferredAreas: deduplicateNames([...client.preferredAreas, text]) };
    case 'excludedArea':
      return {
        preferredAreas: client.preferredAreas.filter((area) => foldText(area) !== foldText(text)),
      };
    case 'needs':
      return { needs: appendNeeds(client.needs, [value].flat()) };
    case 'nextFollowUpAt':
      return { nextFollowUpAt: text };
    default:
      return {};
  }
}

/** Whether accepting would replace or remove a value that `client` has. */
export function overwritesValue(client: Client, suggestion: Suggestion): boolean {
  const listValues = ({ budgetMin, budgetMax, preferredAreas, nextFollowUpAt, customFields }: Client) =>
    [{ budgetMin, budgetMax, preferredAreas, nextFollowUpAt }, customFields].flatMap((values) =>
      Object.entries(values).flatMap(([key, value]) =>
        [value ?? []].flat().map((item) => `${key}=${foldText(item)}`),
      ),
    );
  const newValues = new Set(listValues({ ...client, ...getSuggestedValues(client, suggestion) }));
  return listValues(client).some((value) => !newValues.has(value));
}

export function isReflectedInClient(client: Client, suggestion: Suggestion): boolean {
  return Object.keys(getChangedValues(client, getSuggestedValues(client, suggestion))).length === 0;
}

/** Undecided suggestions that would change something. A follow-up date that has passed is no longer offered. */
export function getPendingSuggestions(
  suggestions: readonly Suggestion[],
  client: Client,
  decisions: readonly SuggestionDecision[],
  today: CalendarDate,
): Suggestion[] {
  // A merge changes a decision's `clientId`, and keeps the id that was derived from the former one.
  const decidedIds = new Set(decisions.flatMap((decision) => [decision.id, getSuggestionId(decision)]));
  return suggestions.filter((suggestion) => {
    const { id, fieldKey, value } = suggestion;
    if (decidedIds.has(id) || (fieldKey === 'nextFollowUpAt' && String(value) < today)) return false;
    return fieldKey === 'followUp' || !isReflectedInClient(client, suggestion);
  });
}

/** The accepted suggestions whose value the field still holds, one per moment of a recording. */
export function getFieldEvidence(
  client: Client,
  decisions: readonly SuggestionDecision[],
  fieldKey: string,
): SuggestionDecision[] {
  const evidence = decisions.filter(
    (decision) =>
      decision.decision === 'accepted' &&
      decision.fieldKey === fieldKey &&
      isReflectedInClient(client, decision),
  );
  return [
    ...new Map(evidence.map((decision) => [`${decision.noteId}/${decision.startMs}`, decision])).values(),
  ];
}
