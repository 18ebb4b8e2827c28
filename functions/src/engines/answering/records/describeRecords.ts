import {
  type Client,
  computeRisk,
  createRiskContext,
  includesProducts,
  type Product,
  sortFollowUpsNewestFirst,
  splitStems,
} from '@cuemark/domain';
import { truncateAtWord } from '../../analysis/text/formatting';
import { createRecordLine, type Findings } from '../answer';
import { citeRecord } from '../evidence';
import type { Knowledge } from '../knowledge';
import { containsStems } from '../retrieval/stems';
import { formatAbsoluteDate } from './dateRange';
import { type Fact, formatRisk, getFacts, getFollowUpFact } from './facts';
import { consumeNames, findSubjects } from './names';
import { QuestionScanner } from './QuestionScanner';

const OVERVIEW_FACT_COUNT = 4;
const MAX_VALUE_LENGTH = 240;
/** Question forms that ask for a field without naming it. */
const IMPLIED_FIELDS: [RegExp, string][] = [
  [/\bhow much\b/, 'price'],
  [/\bwhere\b/, 'location'],
  [/\b(?:needs?|wants?|looking for|interested in)\b/, 'requirements'],
];

function getActivityFacts(knowledge: Knowledge, client: Client): Fact[] {
  const [followUp] = sortFollowUpsNewestFirst(
    knowledge.followUps.filter(({ clientId }) => clientId === client.id),
  );
  const followUpFact = followUp && getFollowUpFact(knowledge, followUp);
  return [
    {
      label: 'Next follow-up',
      value: client.nextFollowUpAt && formatAbsoluteDate(client.nextFollowUpAt),
      keywords: 'followup due overdue date call contact',
    },
    {
      label: 'Last follow-up',
      value: followUpFact ? `${followUpFact.label} (${followUpFact.value})` : null,
      keywords: 'followup latest recent time date call contact speak talk hear happen',
      sourceId: followUpFact?.sourceId,
    },
    {
      label: 'Priority',
      value: formatRisk(computeRisk(client, createRiskContext(knowledge, knowledge.now))),
      keywords: 'risk risky score level high medium low',
    },
    ...knowledge.assignees
      .filter(({ userId }) => userId === client.assigneeId)
      .map(({ name }) => ({
        label: 'Assigned to',
        value: name,
        keywords: 'assignee owner agent handle manage responsible',
      })),
  ];
}

/** The fields that the question asks for of a named client or product, or its overview. */
export function describeRecords(knowledge: Knowledge, question: string): Findings | null {
  const records = findSubjects(knowledge, question);
  const scanner = new QuestionScanner(question);
  consumeNames(scanner, records);
  scanner.consume(
    /\b(?:summar\w+|overview|describe|compare|profile|info(?:rmation)?|brief|(?:this|the) (?:client|property|product))\b/,
  );
  const namedStems = scanner.getRemainingStems();
  const stems =
    namedStems.length > 0
      ? namedStems
      : splitStems(IMPLIED_FIELDS.find(([pattern]) => scanner.has(pattern))?.[1] ?? '');

  function selectFacts(record: Client | Product): Fact[] {
    const facts = getFacts(knowledge, record);
    const activityFacts = 'needs' in record ? getActivityFacts(knowledge, record) : [];
    if (stems.length === 0) return [...facts.slice(0, OVERVIEW_FACT_COUNT), ...activityFacts.slice(0, 1)];
    // After a list of matches, "Does it have parking?" is asked in a scope that does not search products.
    const searchesValues =
      'price' in record && !includesProducts(knowledge) && /^(?:does|has)\b/i.test(question);
    return [...facts, ...activityFacts].filter(({ label, value, keywords = '' }) =>
      containsStems([label, keywords, searchesValues ? value : ''].join(' '), stems),
    );
  }

  const entries = records.map((record) => ({ record, facts: selectFacts(record) }));
  const isIncomplete = !entries.some(({ facts }) => facts.some(({ value }) => value));
  const lines = entries.flatMap(({ record, facts }) => {
    const filledFacts = facts.filter(({ value }) => value);
    const evidence = citeRecord(record);
    evidence.sourceIds.push(...filledFacts.flatMap(({ sourceId }) => sourceId ?? []));
    const details = (filledFacts.length > 0 ? filledFacts : facts).map(
      ({ label, value }) => `${label}: ${truncateAtWord(value || 'none saved', MAX_VALUE_LENGTH)}`,
    );
    return facts.length > 0 ? [createRecordLine(evidence, details)] : [];
  });
  return lines.length > 0 ? { heading: null, lines, isIncomplete } : null;
}
