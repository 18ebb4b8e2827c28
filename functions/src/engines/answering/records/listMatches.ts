import {
  type Client,
  findMatches,
  formatBudget,
  formatMoney,
  getMatchReasons,
  type Match,
  type Product,
  scoreMatch,
  TEMPLATES,
} from '@cuemark/domain';
import { type AnswerLine, createRecordLine, type Findings } from '../answer';
import { citeRecord } from '../evidence';
import type { Knowledge } from '../knowledge';
import { getFacts } from './facts';
import { applyFilters, formatCountHeading } from './filters';
import { CLIENT_NOUN } from './listClients';
import { consumeProductFilters } from './listProducts';
import {
  CLIENT_NOUN_PATTERN,
  consumeNames,
  findNamedRecords,
  PRODUCT_NOUN_PATTERN,
  PRODUCT_TYPE_PATTERN,
} from './names';
import { QuestionScanner } from './QuestionScanner';
import { consumeAmountRanking } from './rankings';

const MATCH_PATTERN =
  /\b(?:fits?|match(?:es|ing)?|suits?|suitable|suited|recommend|suggest|offer|options?|(?:good|right|best|works?|anything|have) for|(?:can|could|should) (?:i|we) show|(?<=^(?:will|would) .*)like)\b/;
const INTEREST_PATTERN = /\b(?:for|like|wants?|interested|buy)\b/;

const AFFORDABILITY_PATTERN = /\b(?:afford|(?:with)?in\b(?=.* budget))/;

type RecordMatch = Match<Client, Product>;

const isAffordable = ({ budgetPosition }: RecordMatch) =>
  budgetPosition === 'within' || budgetPosition === 'under';

function createMatchLine(match: RecordMatch, side: 'client' | 'product', currency: string): AnswerLine {
  const { client, product, score } = match;
  return createRecordLine(citeRecord(match[side]), [
    `${Math.round(score * 100)}% match`,
    side === 'product'
      ? product.price && formatMoney(product.price, currency)
      : formatBudget(client, currency),
    ...getMatchReasons(match, currency).map(({ text }) => text),
  ]);
}

/** "Who can afford 12 Mill Lane?", "What can Maya afford?" and "Is the loft within Maya's budget?". */
export function listAffordableMatches(knowledge: Knowledge, question: string): Findings | null {
  const { currency, templateId, focus } = knowledge;
  const scanner = new QuestionScanner(question);
  if (scanner.has(/\bhow much\b/) || !scanner.consume(AFFORDABILITY_PATTERN)) return null;
  const clients = focus ? knowledge.clients : findNamedRecords(knowledge.clients, question);
  const products = findNamedRecords(knowledge.products, question.replace(/\bin \S+/g, ''));
  const [client, product] = [clients[0], products[0]];
  consumeNames(scanner, [...clients, ...products]);
  for (const pattern of [CLIENT_NOUN_PATTERN, /\bbudget\b/]) scanner.consume(pattern);
  const filters = consumeProductFilters(scanner, knowledge);
  const subject = client ?? product;
  if (!subject || !filters || clients.length > 1 || products.length > 1 || (product && filters.length > 0))
    return null;

  const headingEvidence = citeRecord(subject);
  if (client && product) {
    const match = scoreMatch(client, product);
    if (match.budgetPosition === 'unknown') return null;
    const heading = `${product.name} is ${isAffordable(match) ? 'within' : 'over'} ${client.name}'s budget:`;
    return { heading, headingEvidence, lines: [createMatchLine(match, 'product', currency)] };
  }
  const matches =
    'needs' in subject
      ? applyFilters(knowledge.products, filters)
          .filter(({ availability }) => availability === 'available')
          .map((other) => scoreMatch(subject, other))
      : knowledge.clients.map((other) => scoreMatch(other, subject));
  if (matches.every(({ budgetPosition }) => budgetPosition === 'unknown')) return null;
  const lines = matches
    .filter(isAffordable)
    .sort((left, right) => right.score - left.score)
    .map((match) => createMatchLine(match, client ? 'product' : 'client', currency));
  const description = client ? `that ${subject.name} can afford` : `who can afford ${subject.name}`;
  const noun = client ? TEMPLATES[templateId].productNoun : CLIENT_NOUN;
  return {
    heading: formatCountHeading(lines.length, noun, [...filters, { description }]),
    headingEvidence,
    lines,
  };
}

/** Two-way matching for a named client or product, by the rule that their detail screens use. */
export function listMatches(knowledge: Knowledge, question: string): Findings | null {
  const { currency, templateId, focus } = knowledge;
  const scanner = new QuestionScanner(question);
  const asksForClients = scanner.has(CLIENT_NOUN_PATTERN) && focus === null;
  const asksForProducts = scanner.has(PRODUCT_NOUN_PATTERN) || scanner.has(PRODUCT_TYPE_PATTERN);
  const hasMatchWord = scanner.consume(MATCH_PATTERN) !== null;
  if (!hasMatchWord && !((asksForClients || asksForProducts) && scanner.consume(INTEREST_PATTERN)))
    return null;

  const namedClients = focus ? knowledge.clients : findNamedRecords(knowledge.clients, question);
  const subjects = namedClients.length > 0 ? namedClients : findNamedRecords(knowledge.products, question);
  const [subject] = subjects;
  if (!subject || (!hasMatchWord && !('needs' in subject ? asksForProducts : asksForClients))) return null;
  consumeNames(scanner, subjects);
  const ranking = consumeAmountRanking<RecordMatch>(scanner, {
    name: 'price',
    getValue: ({ product }) => product.price,
  });
  for (const pattern of [
    CLIENT_NOUN_PATTERN,
    PRODUCT_TYPE_PATTERN,
    /\b(?:best|good|top|well|most|potential|requirements)\b/,
  ])
    scanner.consume(pattern);
  const filters = consumeProductFilters(scanner, knowledge);
  if (!filters) return null;
  if (subjects.length > 1) {
    const getDetails = (record: typeof subject) =>
      getFacts(knowledge, record)
        .slice(0, 3)
        .map(({ value }) => value);
    return {
      heading: 'Which one do you mean?',
      lines: subjects.map((record) => createRecordLine(citeRecord(record), getDetails(record))),
    };
  }

  const isClient = 'needs' in subject;
  const matches = isClient
    ? findMatches([subject], applyFilters(knowledge.products, filters))
    : findMatches(knowledge.clients, [subject]);
  const noun = isClient ? TEMPLATES[templateId].productNoun : CLIENT_NOUN;
  const description = `that ${matches.length === 1 ? 'fits' : 'fit'} ${subject.name}`;
  const lines = (ranking?.selectRows(matches, 1) ?? matches).map((match) =>
    createMatchLine(match, isClient ? 'product' : 'client', currency),
  );
  return {
    heading:
      ranking && lines.length > 0
        ? ranking.heading
        : formatCountHeading(lines.length, noun, [...(isClient ? filters : []), { description }]),
    headingEvidence: citeRecord(subject),
    lines,
  };
}
