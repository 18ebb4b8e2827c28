import {
  type Client,
  CLIENT_FIELD_LABELS,
  completeStages,
  getClientStage,
  hasCustomStages,
  isOpenClient,
} from '../clients';
import type { QueryContext, QueryField } from './queryField';

const WORDS_BY_KEY = {
  dealValue: {
    type: 'money',
    nouns: 'value, worth, deal size, pipeline value',
    verbs: 'deal',
    superlatives: ['smallest deal, least valuable', 'biggest deal, largest deal, most valuable'],
    impliedOperator: 'at_least',
  },
  expectedCloseDate: {
    type: 'date',
    tense: 'deadline',
    nouns: 'close date, closing date',
    verbs: 'close, expected, expect, expected to close, due to close',
    getValue: (client) => (isOpenClient(client) ? client.expectedCloseDate : null),
  },
  closedOn: { type: 'date', tense: 'past', verbs: 'closed, won, win, lost, lose' },
  closeReason: { type: 'text', nouns: 'reason, why, loss reason, win reason' },
} satisfies Partial<Record<keyof Client, Omit<QueryField<Client>, 'key' | 'label'>>>;

/** Only the fields that the workspace uses, so that their words keep their other meanings elsewhere. */
export function createDealQueryFields({ clients, stages: storedStages }: QueryContext): QueryField<Client>[] {
  const stages = completeStages(storedStages);
  const fields = (Object.keys(WORDS_BY_KEY) as (keyof typeof WORDS_BY_KEY)[])
    .filter((key) => clients.some((client) => client[key]))
    .map((key): QueryField<Client> => ({
      key,
      label: CLIENT_FIELD_LABELS[key],
      getValue: (client) => client[key],
      ...WORDS_BY_KEY[key],
    }));
  if (!hasCustomStages(stages)) return fields;
  return [
    {
      key: 'stageId',
      label: CLIENT_FIELD_LABELS.stageId,
      type: 'option',
      options: stages.map(({ name }) => name),
      getValue: (client) => getClientStage(client, stages).name,
    },
    ...fields,
  ];
}
