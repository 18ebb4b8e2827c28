import { type Client, getProductState, type Note, type Product, PRODUCT_STATE_LABELS } from '@cuemark/domain';
import type { DocumentModel } from '../documents';
import { formatProductFacts } from '../products';
import { formatDate } from '../utils/format';
import { getOptions } from '../utils/getOptions';
import type { Workspace } from '../workspaces';
import { listFeedback, SENTIMENT_LABELS, type Visit } from './readVisit';
import { removeNames } from './removeNames';

interface ReportSources {
  product: Product;
  workspace: Workspace;
  clients: readonly Client[];
  /** The notes that link to the product. */
  notes: readonly Note[];
  visits: readonly Visit[];
}

/** A product's activity and feedback, without note titles or anybody's name. */
export function createOwnerReport(
  { product, workspace, clients, notes, visits }: ReportSources,
  now: number,
): DocumentModel {
  const visitorIds = new Set(notes.map(({ clientId }) => clientId));
  const involvedClients = clients.filter(
    (client) => visitorIds.has(client.id) || getProductState(client, product.id),
  );
  const names = [
    ...involvedClients.map(({ name }) => name),
    ...notes.flatMap(({ speakerNames }) => Object.values(speakerNames)),
  ];
  const publicText = [product.name, product.area, product.description].join(' ');
  const viewingBlocks = notes.flatMap((note): DocumentModel['blocks'] => {
    const items = listFeedback(visits.filter(({ noteId }) => noteId === note.id)).map(
      ({ quote, sentiment }) => ({
        text: `“${removeNames(quote, names, publicText)}”`,
        caption: SENTIMENT_LABELS[sentiment],
      }),
    );
    return [
      { type: 'heading', level: 2, text: `Viewing on ${formatDate(note.createdAt, now)}` },
      items.length > 0 ? { type: 'list', items } : { type: 'paragraph', text: 'No feedback was recorded.' },
    ];
  });
  const facts = formatProductFacts(product, workspace);
  return {
    label: 'Report for the owner',
    title: product.name,
    details: [
      { label: 'Date', value: formatDate(now, 0) },
      ...(facts ? [{ label: 'Listing', value: facts }] : []),
    ],
    blocks: [
      { type: 'heading', level: 1, text: 'Interest' },
      {
        type: 'table',
        columns: [{ title: 'Latest step' }, { title: 'Clients', alignment: 'end' }],
        rows: getOptions(PRODUCT_STATE_LABELS).map(({ value, label }) => [
          label,
          String(involvedClients.filter((client) => getProductState(client, product.id) === value).length),
        ]),
      },
      ...(notes.length > 0 ? [{ type: 'heading', level: 1, text: 'Feedback' } as const] : []),
      ...viewingBlocks,
    ],
  };
}
