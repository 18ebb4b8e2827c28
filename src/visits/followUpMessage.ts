import { type CalendarDate, type Client, createId, type Product } from '@cuemark/domain';
import { type AgendaItem, formatSchedule, stageFollowUp, stageProductProgress } from '../clients';
import { formatProductFacts } from '../products';
import type { LocalDatabase } from '../storage';
import type { Workspace } from '../workspaces';
import type { Promises } from './promises';

export const MAX_SENT_PRODUCT_COUNT = 20;

export interface MessageParts {
  client: Client;
  workspace: Workspace;
  senderName: string;
  recap: readonly string[];
  promises: Promises;
  appointments: readonly AgendaItem[];
}

const PERSONAL_PRONOUN_PATTERN = /\b(?:I|me|my|we|us|our|you|your)\b/i;

const formatItem = (item: AgendaItem, text = item.title.replace(/\.$/, '')) =>
  item.dueDate ? `${text} (${formatSchedule(item)})` : text;

/** The client's "my broker" must not read as the sender's. */
const formatClientItem = (item: AgendaItem) =>
  formatItem(item, PERSONAL_PRONOUN_PATTERN.test(item.title) ? `“${item.title}”` : undefined);

const formatList = (heading: string, lines: readonly string[]) =>
  lines.length > 0 && [heading, ...lines.map((line) => `- ${line}`)].join('\n');

export function formatFollowUpMessage(parts: MessageParts, products: readonly Product[]): string {
  const { client, workspace, senderName, recap, promises, appointments } = parts;
  return [
    `Hello ${client.name},`,
    'Thank you for your time.',
    formatList('To recap:', recap),
    formatList(
      'My next steps:',
      promises.user.map((item) => formatItem(item)),
    ),
    formatList('Your next steps:', promises.client.map(formatClientItem)),
    formatList('We meet next on:', appointments.map(formatSchedule)),
    formatList(
      'These could suit you:',
      products.map((product) =>
        [product.name, formatProductFacts(product, workspace)].filter(Boolean).join(': '),
      ),
    ),
    `Kind regards${senderName && `,\n${senderName}`}`,
  ]
    .filter(Boolean)
    .join('\n\n');
}

interface SentFollowUp {
  clientId: string;
  products: readonly Product[];
  nextAt: CalendarDate | null;
}

/** The timeline gets the products' names and not the message, which can quote a private note. */
export function logSentFollowUp(
  database: LocalDatabase,
  workspace: Workspace,
  { clientId, products, nextAt }: SentFollowUp,
  now: number,
): Promise<void> {
  const summary = `Sent ${products.map(({ name }) => name).join(', ') || 'a follow-up message'}`;
  return database.runTransaction((transaction) => {
    const draft = { id: createId(), clientId, noteId: null, summary, at: now, nextAt };
    stageFollowUp(transaction, database, workspace, { ...draft, kind: 'message', outcome: 'replied' }, now);
    stageProductProgress(
      transaction,
      database,
      clientId,
      products.map(({ id }) => id),
      'sent',
      now,
    );
  });
}
