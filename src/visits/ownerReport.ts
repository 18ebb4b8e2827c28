import {
  type Client,
  getProductState,
  isFunctionWord,
  type Note,
  type Product,
  PRODUCT_STATE_LABELS,
  splitWords,
} from '@cuemark/domain';
import type { DocumentModel } from '../documents';
import { formatProductFacts } from '../products';
import { formatDate } from '../utils/format';
import { getOptions } from '../utils/getOptions';
import type { Workspace } from '../workspaces';
import { listFeedback, SENTIMENT_LABELS, type Visit } from './readVisit';

const PLACEHOLDER = '[name]';
const CONTACT_PATTERN = /\S{1,64}@\S+\w|\+?\d(?:[ ()-]{0,2}\d){7,}/g;
const WORD_PATTERN = /(?:[OD]['’])?\p{L}+/gu;
/** What follows a person at the start of a sentence: "Tom loves", "Tom and I", "Tom, look". */
const PERSON_SUFFIX_PATTERN =
  /^(?:, (?:look|come)| and (?:I|me|\p{Lu})|(?:['’]s)?(?: (?:\w+ly|is|was|not|just|so|a bit|\w+n['’]t|will|would))* (?:love|like|hate|adore|dislike|think|thought|said|worrie|concerned|keen|happy|impressed|sure))/u;
const PRONOUN_PATTERN = /^(?:\w+ly|every\w+|kids|children|mum|mom|dad|ok|tv)$/i;

/**
 * Replaces `names`, contact details, and any other capitalised word that can be a person's name.
 * Capitalised words of `publicText` stay.
 */
export function removeNames(quote: string, names: readonly string[], publicText: string): string {
  const nameWords = new Set(splitWords(names.join(' ')));
  const publicWords = new Set(splitWords(publicText));
  return quote
    .replace(CONTACT_PATTERN, '…')
    .replace(WORD_PATTERN, (spelling, index: number, text: string) => {
      const [word = ''] = splitWords(spelling);
      const isCapitalized = /^\p{Lu}./u.test(spelling);
      if (nameWords.has(word) && !/^(?:the|and)$/.test(word))
        return isCapitalized || !isFunctionWord(word) ? PLACEHOLDER : spelling;
      const isOtherName =
        isCapitalized &&
        !publicWords.has(word) &&
        !PRONOUN_PATTERN.test(word) &&
        (index > 0 || (!isFunctionWord(word) && PERSON_SUFFIX_PATTERN.test(text.slice(spelling.length))));
      return isOtherName ? PLACEHOLDER : spelling;
    })
    .replace(/(?:\[name\][ -])+(?=\[name\])/g, '');
}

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
