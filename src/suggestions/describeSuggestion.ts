import {
  type Client,
  CLIENT_FIELD_LABELS,
  CUSTOM_FIELD_PREFIX,
  type FieldSpec,
  formatBudget,
} from '@cuemark/domain';
import { formatFieldValue } from '../clients';
import { capitalize } from '../utils/capitalize';
import { formatCalendarDate } from '../utils/format';
import type { Suggestion } from './createSuggestions';
import { getSuggestedValues } from './suggestionChanges';

interface SuggestionDescription {
  label: string;
  valueText: string;
  /** The current value that accepting would replace. */
  replacedText?: string | null;
}

export function describeSuggestion(
  suggestion: Suggestion,
  client: Client,
  fields: readonly FieldSpec[],
  currency: string,
): SuggestionDescription {
  const valueText = formatFieldValue('text', suggestion.value);
  switch (suggestion.fieldKey) {
    case 'budget':
      return {
        label: 'Budget',
        valueText: formatBudget({ ...client, ...getSuggestedValues(client, suggestion) }, currency) ?? '',
        replacedText: formatBudget(client, currency),
      };
    case 'preferredAreas':
      return { label: 'Add preferred area', valueText };
    case 'excludedArea':
      return { label: 'Remove preferred area', valueText };
    case 'needs':
      return { label: 'Add to needs', valueText: capitalize(valueText) };
    case 'nextFollowUpAt':
      return {
        label: CLIENT_FIELD_LABELS.nextFollowUpAt,
        valueText: formatCalendarDate(valueText),
        replacedText: client.nextFollowUpAt && formatCalendarDate(client.nextFollowUpAt),
      };
    case 'followUp':
      return { label: 'Log as a follow-up', valueText };
    default: {
      const key = suggestion.fieldKey.slice(CUSTOM_FIELD_PREFIX.length);
      const currentValue = client.customFields[key];
      const { label = '', type = 'text' } = fields.find((field) => field.key === key) ?? {};
      return {
        label,
        valueText: formatFieldValue(type, suggestion.value),
        replacedText: typeof currentValue === 'string' ? formatFieldValue(type, currentValue) : null,
      };
    }
  }
}
