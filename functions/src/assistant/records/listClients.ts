import {
  type Client,
  CLIENT_STATUS_LABELS,
  clientStatusSchema,
  computeRisk,
  createRiskContext,
  formatBudget,
  isFollowUpOverdue,
  type RiskContext,
  toCalendarDate,
} from '@cuemark/domain';
import { createRecordLine, type Findings } from '../answer';
import { citeRecord } from '../evidence';
import type { Knowledge } from '../knowledge';
import { consumeDateRange, consumeDueRange, formatAbsoluteDate, isInRange } from './dateRange';
import { formatRisk, getKnownAreas, getRecordText } from './facts';
import {
  applyFilters,
  consumeAmountFilters,
  consumeAmountOrder,
  consumeAreaFilters,
  formatCountHeading,
} from './filters';
import { CLIENT_NOUN_PATTERN } from './names';
import { type Filter, QuestionScanner } from './QuestionScanner';

export const CLIENT_NOUN = { singular: 'client', plural: 'clients' };

const FOLLOW_UP_PATTERN =
  /\b(?:follow(?:ing)?[- ]?ups?|due|call(?:s|ing)?|contact|chase|ring|reach out|check in|scheduled|planned)\b/;
const PAST_CONTACT_PATTERN =
  /\b(?:contacted|called|visited|followed[- ]up|spoken|heard|(?<=\bdid (?:i|we) )(?:contact|call|visit|follow up|speak))\b/;

const getBudgetLimit = ({ budgetMin, budgetMax }: Client) => budgetMax ?? budgetMin;

function consumeContactFilters(scanner: QuestionScanner, knowledge: Knowledge): Filter<Client>[] {
  const range = consumeDateRange(scanner, knowledge);
  return scanner.consumeFilter(PAST_CONTACT_PATTERN, ([verb]) => {
    const kind = ['call', 'visit'].find((name) => verb.startsWith(name));
    const followUps = knowledge.followUps.filter(
      (followUp) =>
        (!kind || followUp.kind === kind) &&
        (!range || isInRange(toCalendarDate(followUp.at, knowledge.timeZone), range)),
    );
    const clientIds = new Set(followUps.map(({ clientId }) => clientId));
    return {
      description: `${kind ?? 'contact'}ed ${range?.description ?? 'so far'}`,
      test: ({ id }: Client) => clientIds.has(id),
    };
  });
}

function consumeFollowUpFilters(
  scanner: QuestionScanner,
  knowledge: Knowledge,
  { today }: RiskContext,
): Filter<Client>[] {
  if (scanner.has(PAST_CONTACT_PATTERN)) return consumeContactFilters(scanner, knowledge);
  const overdueFilters = scanner.consumeFilter<Client>(/\b(?:overdue|past due|late|behind|missed)\b/, () => ({
    description: 'overdue for a follow-up',
    test: (client) => isFollowUpOverdue(client, today),
  }));
  if (!scanner.consume(FOLLOW_UP_PATTERN) || overdueFilters.length > 0) return overdueFilters;
  if (scanner.consume(/\b(?:no|without)\b/)) {
    return [
      { description: 'without a planned follow-up', test: ({ nextFollowUpAt }) => nextFollowUpAt === null },
    ];
  }
  const range = consumeDueRange(scanner, knowledge);
  if (scanner.consume(/\b(?:upcoming|coming|next|soon|first)\b/) && !range) {
    return [
      { description: 'with a planned follow-up', test: ({ nextFollowUpAt }) => nextFollowUpAt !== null },
    ];
  }
  const dueRange = range ?? { startDate: today, endDate: today, description: 'today' };
  // An overdue follow-up is still due today.
  const getDueDate = (client: Client) =>
    isFollowUpOverdue(client, today) && dueRange.endDate >= today ? today : client.nextFollowUpAt;
  return [
    {
      description: `to follow up ${dueRange.description}`,
      test: (client) => isInRange(getDueDate(client), dueRange),
    },
  ];
}

function consumeRiskFilters(scanner: QuestionScanner, riskContext: RiskContext): Filter<Client>[] {
  const pattern =
    /\b(?:(high|medium|low)[- ]|(?:highest|top|biggest) )?(?:risk(?:y|iest)?(?: scores?| of (?:leaving|losing))?|priorit\w+|attention|urgent|going cold)\b/;
  return scanner.consumeFilter<Client>(pattern, ([, level]) => ({
    description: level ? `at ${level} risk` : 'at risk',
    test(client) {
      const { priority } = computeRisk(client, riskContext);
      return level ? priority === level : priority !== 'low';
    },
  }));
}

function consumeStateFilters(scanner: QuestionScanner, knowledge: Knowledge): Filter<Client>[] {
  const range = scanner.has(/\b(?:new|add(?:ed)?)\b/) ? consumeDateRange(scanner, knowledge) : null;
  return [
    ...scanner.consumeFilter<Client>(
      /\b(?:new|add(?:ed)?)\b/,
      () =>
        range && {
          description: `added ${range.description}`,
          test: ({ createdAt }) => isInRange(toCalendarDate(createdAt, knowledge.timeZone), range),
        },
    ),
    ...scanner.consumeFilter<Client>(
      /(?:\b(?:not|no|stopped)|\w+n't) (?:been )?(?:repl|respon|answer)\w+|\bunresponsive\b/,
      () => ({
        description: 'with no reply to the last follow-up',
        test: ({ noReplyCount }) => noReplyCount > 0,
      }),
    ),
    ...scanner.consumeFilter<Client>(
      /\b(?:leads?|active|won|lost)\b(?:(?:,| or| and)+ (?:leads?|active|won|lost)\b)*/,
      ([phrase]) => {
        const statuses = clientStatusSchema.options.filter((status) => phrase.includes(status));
        return {
          description: `marked ${statuses.map((status) => CLIENT_STATUS_LABELS[status]).join(' or ')}`,
          test: ({ status }) => statuses.includes(status),
        };
      },
    ),
    ...scanner.consumeFilter<Client>(/\b(?:my(?! team)|mine|assigned to me|do i have)\b/, () => ({
      description: knowledge.clients.every(({ ownerId }) => ownerId === knowledge.userId)
        ? ''
        : 'assigned to you',
      test: ({ ownerId }) => ownerId === knowledge.userId,
    })),
  ];
}

/** Lists and counts of clients by follow-up, risk, status, budget, area and keyword. */
export function listClients(knowledge: Knowledge, question: string): Findings | null {
  const { clients, currency, focus } = knowledge;
  const scanner = new QuestionScanner(question);
  const isAboutClients = scanner.has(
    /\b(?:clients?|customers?|buyers?|leads|follow[- ]?ups?|overdue|risk|pool)\b/,
  );
  const hasNoun =
    scanner.consume(CLIENT_NOUN_PATTERN) !== null || scanner.has(/\b(?:leads|follow[- ]?ups|overdue)\b/);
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
  const stateFilters = consumeStateFilters(scanner, knowledge);
  const followUpFilters = consumeFollowUpFilters(scanner, knowledge, riskContext);
  const riskFilters = consumeRiskFilters(scanner, riskContext);
  const order = consumeAmountOrder(scanner, getBudgetLimit);
  const filters = [
    ...stateFilters,
    ...followUpFilters,
    ...riskFilters,
    ...consumeAreaFilters<Client>(
      scanner,
      getKnownAreas(knowledge),
      ({ preferredAreas }) => preferredAreas,
      'looking in',
    ),
    ...consumeAmountFilters(scanner, currency, getBudgetLimit).map((filter) => ({
      ...filter,
      description: `with a budget ${filter.description}`,
    })),
  ];
  if (order || filters.length > 0) scanner.consume(/\b(?:budgets?|spend|afford|areas?|live|buy)\b/);
  // A bare "who" asks about clients only when one of their conditions follows.
  else if (!isAboutClients && (knowledge.scope !== 'clients' || scanner.getRemainingStems().length === 0))
    return null;
  const keywordFilters = scanner.createKeywordFilters(clients, (client) => getRecordText(knowledge, client));
  if (!keywordFilters) return null;
  filters.push(...keywordFilters);

  const createLine = (client: Client) => {
    const { status, nextFollowUpAt, preferredAreas } = client;
    const activityDetails = [
      followUpFilters.length > 0 &&
        (nextFollowUpAt ? `Follow-up due ${formatAbsoluteDate(nextFollowUpAt)}` : 'No follow-up planned'),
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
  const [extremeClient] = order?.sortRows(selectedClients) ?? [];
  if (order)
    return extremeClient
      ? { heading: `The ${order.label} budget:`, lines: [createLine(extremeClient)] }
      : null;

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
