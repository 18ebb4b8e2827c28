import {
  type Client,
  CLIENT_STATUS_LABELS,
  computeRisk,
  createRiskContext,
  formatBudget,
  toCalendarDate,
} from '@cuemark/domain';
import { createRecordLine, type Findings } from '../answer';
import { citeRecord } from '../evidence';
import type { Knowledge } from '../knowledge';
import {
  consumeAssigneeFilters,
  consumeFollowUpFilters,
  consumeRiskFilters,
  consumeStateFilters,
  PAST_CONTACT_PATTERN,
} from './clientFilters';
import { formatAbsoluteDate } from './dateRange';
import { formatRisk, getKnownAreas, getRecordText } from './facts';
import { applyFilters, consumeAmountFilters, consumeAreaFilters, formatCountHeading } from './filters';
import { CLIENT_NOUN_PATTERN, findNamedRecords } from './names';
import { QuestionScanner } from './QuestionScanner';
import { consumeAggregate, consumeAmountRanking } from './rankings';

export const CLIENT_NOUN = { singular: 'client', plural: 'clients' };

const BUDGET = { name: 'budget', getValue: ({ budgetMin, budgetMax }: Client) => budgetMax ?? budgetMin };

function formatLastFollowUp({ lastFollowUpAt }: Client, timeZone: string): string {
  return lastFollowUpAt === null
    ? 'No follow-up yet'
    : `Last follow-up ${formatAbsoluteDate(toCalendarDate(lastFollowUpAt, timeZone))}`;
}

function formatNextFollowUp({ nextFollowUpAt }: Client): string {
  return nextFollowUpAt ? `Follow-up due ${formatAbsoluteDate(nextFollowUpAt)}` : 'No follow-up planned';
}

/** Lists and counts of clients by follow-up, risk, status, budget, area and keyword. */
export function listClients(knowledge: Knowledge, question: string): Findings | null {
  const { clients, currency, focus, scope, timeZone } = knowledge;
  const scanner = new QuestionScanner(question);
  const isAboutClients = scanner.has(
    /\b(?:clients?|customers?|buyers?|leads|follow[- ]?ups?|overdue|risk|pool)\b/,
  );
  // "When is Maya's follow-up due?" is about one client, although her e-mail address has the keyword.
  if (
    scanner.has(/^(?:when|why|is|was|has|does|what(?:'s| is| was))\b/) &&
    !scanner.has(CLIENT_NOUN_PATTERN) &&
    findNamedRecords(clients, question).length > 0
  )
    return null;
  const hasNoun =
    scanner.consume(CLIENT_NOUN_PATTERN) !== null ||
    scanner.has(/\b(?:leads|follow[- ]?ups|overdue)\b/) ||
    (scope === 'clients' && scanner.has(/\b(?:average|total|\w+est) budget|^what(?:'s| is) due\b/));
  if (focus || !hasNoun) return null;
  scanner.consume(/\b(?:(?:my|our|the) (?:team|organi[sz]ation|company)(?:'s)?|status|marked|paying)\b/);
  if (
    knowledge.orgId &&
    scanner.consume(/\bthe (?:public |client )?pool\b/) &&
    scanner.getRemainingStems().length === 0
  ) {
    const heading = formatCountHeading(knowledge.pooledClientCount, CLIENT_NOUN, [
      { description: 'in the pool' },
    ]);
    return { heading: heading.replace(/:$/, '. Open Pool on the Clients tab to see them.'), lines: [] };
  }

  const riskContext = createRiskContext(knowledge, knowledge.now);
  const formatFollowUp = scanner.has(PAST_CONTACT_PATTERN) ? formatLastFollowUp : formatNextFollowUp;
  const stateFilters = consumeStateFilters(scanner, knowledge);
  const followUpFilters = consumeFollowUpFilters(scanner, knowledge, riskContext);
  const riskFilters = consumeRiskFilters(scanner, riskContext);
  // These lists are sorted by urgency.
  if (followUpFilters.length + riskFilters.length > 0) scanner.consume(/\bmost\b/);
  const ranking = consumeAmountRanking(scanner, BUDGET);
  const formatAggregate = consumeAggregate(scanner, BUDGET, currency);
  const filters = [
    ...stateFilters,
    ...(isAboutClients ? consumeAssigneeFilters(scanner, knowledge, question) : []),
    ...followUpFilters,
    ...riskFilters,
    ...consumeAreaFilters<Client>(
      scanner,
      getKnownAreas(knowledge),
      ({ preferredAreas }) => preferredAreas,
      'looking in',
    ),
    ...consumeAmountFilters(scanner, currency, BUDGET.getValue).map((filter) => ({
      ...filter,
      description: `with a budget ${filter.description}`,
    })),
  ];
  const hasCondition = filters.length > 0 || ranking !== null || formatAggregate !== null;
  if (hasCondition) scanner.consume(/\b(?:budgets?|spend|afford|areas?|live|buy)\b/);
  scanner.consume(/(?<=phone) numbers?\b|(?<=mail) address(?:es)?\b/);
  const hasKeywords = scanner.getRemainingStems().length > 0;
  // "Who called about the garden?" asks the notes for a speaker, and "Who wants a garden?" the clients for a list.
  const impliesClients = hasKeywords
    ? scope === 'clients' || (hasCondition && scope !== 'notes')
    : hasCondition;
  if (!isAboutClients && !impliesClients) return null;
  const keywordFilters = scanner.createKeywordFilters(clients, (client) => getRecordText(knowledge, client));
  if (!keywordFilters) return null;
  filters.push(...keywordFilters);

  const createLine = (client: Client) => {
    const { status, preferredAreas } = client;
    const activityDetails = [
      followUpFilters.length > 0 && formatFollowUp(client, timeZone),
      riskFilters.length > 0 && formatRisk(computeRisk(client, riskContext)),
    ];
    const profileDetails = [
      CLIENT_STATUS_LABELS[status],
      formatBudget(client, currency),
      preferredAreas.join(', '),
    ];
    return createRecordLine(
      citeRecord(client),
      activityDetails.some(Boolean) ? activityDetails : profileDetails,
    );
  };
  const selectedClients = applyFilters(clients, filters);
  if (ranking || formatAggregate) {
    const rows =
      ranking?.selectRows(selectedClients, /\b(?:by budget|budgets)\b/i.test(question) ? Infinity : 1) ??
      selectedClients.filter(BUDGET.getValue);
    const heading = formatAggregate?.(rows, CLIENT_NOUN) ?? ranking?.heading ?? null;
    return rows.length > 0 ? { heading, lines: rows.map(createLine) } : null;
  }

  const getRiskScore = (client: Client) =>
    riskFilters.length > 0 ? computeRisk(client, riskContext).riskScore : 0;
  const getDueDate = ({ nextFollowUpAt }: Client) => (followUpFilters.length > 0 && nextFollowUpAt) || '';
  selectedClients.sort(
    (left, right) =>
      getRiskScore(right) - getRiskScore(left) ||
      getDueDate(left).localeCompare(getDueDate(right)) ||
      left.name.localeCompare(right.name),
  );
  return {
    heading: formatCountHeading(selectedClients.length, CLIENT_NOUN, filters),
    lines: selectedClients.map(createLine),
  };
}
