import {
  type AssistantMessage,
  type AssistantSelection,
  type Client,
  isSameSelection,
  type Product,
  type TemplateId,
  TEMPLATES,
} from '@cuemark/domain';

interface SuggestionSources {
  templateId: TemplateId;
  clients: readonly Client[];
  products: readonly Product[];
}

function findLatestRecord<Row extends { updatedAt: number }>(rows: readonly Row[]): Row | undefined {
  return rows.reduce<Row | undefined>(
    (latest, row) => (latest && latest.updatedAt >= row.updatedAt ? latest : row),
    undefined,
  );
}

/** Questions that the records can answer, using the names that the user worked with last. */
export function suggestQuestions(
  { scope, focus }: AssistantSelection,
  { templateId, clients, products }: SuggestionSources,
): string[] {
  const { singular, plural } = TEMPLATES[templateId].productNoun;
  if (focus?.kind === 'note')
    return ['Summarise this note', 'What was decided?', 'What are the open to-dos?'];
  if (focus) return ['Summarise this client', `Which ${plural} fit?`, 'When was the last follow-up?'];

  const client = findLatestRecord(clients);
  const product = findLatestRecord(products);
  const questionsByScope = {
    notes: ['Summarise my last note', 'What are my open to-dos?', 'What did we decide recently?'],
    clients: [
      'Who is overdue for a follow-up?',
      'Which clients are at risk?',
      client ? `Which ${plural} fit ${client.name}?` : 'Who should I call this week?',
    ],
    products: [
      `Which ${plural} are available?`,
      `What is the cheapest ${singular}?`,
      ...(product ? [`Which clients match ${product.name}?`] : []),
    ],
    organization: ['What did we decide recently?', 'Which clients are at risk?', 'Which to-dos are overdue?'],
  };
  return questionsByScope[scope];
}

/** The next page of `answer`, or a search of the text for what it did not understand. */
export function suggestFollowUps(
  selection: AssistantSelection,
  answer: AssistantMessage | undefined,
): string[] {
  if (!answer || !isSameSelection(answer, selection)) return [];
  return answer.remainingCount > 0
    ? ['Show more']
    : answer.unknownPhrases.map((phrase) => `Find mentions of “${phrase}”`);
}
