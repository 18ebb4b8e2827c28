import { findMatches, formatBudget, formatMoney, getMatchReasons, TEMPLATES } from '@cuemark/domain';
import { createRecordLine, type Findings } from '../answer';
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

const MATCH_PATTERN =
  /\b(?:fits?|match(?:es|ing)?|suits?|suitable|suited|recommend|suggest|offer|options?|(?:good|right|best|works?|anything|have) for|(?:can|could|should) (?:i|we) show)\b/;
const INTEREST_PATTERN = /\b(?:for|like|wants?|interested|buy)\b/;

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
  for (const pattern of [
    CLIENT_NOUN_PATTERN,
    PRODUCT_TYPE_PATTERN,
    /\b(?:best|good|top|well|potential|requirements)\b/,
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
  return {
    heading: formatCountHeading(matches.length, noun, [...(isClient ? filters : []), { description }]),
    headingEvidence: citeRecord(subject),
    lines: matches.map((match) => {
      const { client, product, score } = match;
      return createRecordLine(citeRecord(isClient ? product : client), [
        `${Math.round(score * 100)}% match`,
        isClient ? product.price && formatMoney(product.price, currency) : formatBudget(client, currency),
        ...getMatchReasons(match, currency).map(({ text }) => text),
      ]);
    }),
  };
}
