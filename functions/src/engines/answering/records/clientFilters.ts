import {
  type Client,
  CLIENT_STATUS_LABELS,
  clientStatusSchema,
  computeRisk,
  DAY_MS,
  isFollowUpOverdue,
  parseNumber,
  type RiskContext,
  toCalendarDate,
} from '@cuemark/domain';
import type { Knowledge } from '../knowledge';
import { consumeDueRange, consumePastRange, isInRange } from './dateRange';
import { consumeNames, findNamedRecords } from './names';
import type { Filter, QuestionScanner } from './QuestionScanner';

const FOLLOW_UP_PATTERN =
  /\b(?:follow(?:ing)?[- ]?ups?|due|call(?:s|ing)?|contact|chase|ring|reach out|check in|scheduled|planned)\b/;
export const PAST_CONTACT_PATTERN =
  /\b(?:contacted|called|visited|followed[- ]up|spoken|heard|(?<=\b(?:i|we) (?:not )?)(?:talked|spoke|seen|met)|(?<=\bdid(?:n't)? (?:i|we) )(?:contact|call|visit|follow up|speak|talk|see|meet)|follow[- ]?ups (?:did|have) (?:i|we) \w+)\b/;
const OVERDUE_PATTERN =
  /\b(?:overdue|past due|(?<!was |were )late|behind|missed)(?: by (more than |over |at least )?(\w+) (day|week)s?)?\b/;

function consumeContactFilters(scanner: QuestionScanner, knowledge: Knowledge): Filter<Client>[] {
  const range = consumePastRange(scanner, knowledge);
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

export function consumeFollowUpFilters(
  scanner: QuestionScanner,
  knowledge: Knowledge,
  { today }: RiskContext,
): Filter<Client>[] {
  if (scanner.has(PAST_CONTACT_PATTERN)) return consumeContactFilters(scanner, knowledge);
  const overdueFilters = scanner.consumeFilter<Client>(
    OVERDUE_PATTERN,
    ([, comparison = '', countWord, unit]) => {
      const dayCount =
        parseNumber(countWord ?? 'one') * (unit === 'week' ? 7 : 1) + Number(/more|over/.test(comparison));
      if (Number.isNaN(dayCount)) return null;
      return {
        description: unit ? `overdue by ${dayCount} days or more` : 'overdue for a follow-up',
        test: (client) =>
          isFollowUpOverdue(client, today) &&
          Date.parse(today) - Date.parse(client.nextFollowUpAt ?? today) >= dayCount * DAY_MS,
      };
    },
  );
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

export function consumeRiskFilters(scanner: QuestionScanner, riskContext: RiskContext): Filter<Client>[] {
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

export function consumeStateFilters(scanner: QuestionScanner, knowledge: Knowledge): Filter<Client>[] {
  const range = scanner.has(/\b(?:new|add(?:ed)?)\b/) ? consumePastRange(scanner, knowledge) : null;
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
      /\b(?:leads?|active|won|lost|(?<=did (?:i|we) )(?:win|lose))\b(?:(?:,| or| and)+ (?:leads?|active|won|lost)\b)*/,
      ([phrase]) => {
        const statuses = clientStatusSchema.options.filter((status) =>
          phrase.replace('win', 'won').replace('lose', 'lost').includes(status),
        );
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

/** "Noah's clients", for a manager. */
export function consumeAssigneeFilters(
  scanner: QuestionScanner,
  { assignees }: Knowledge,
  question: string,
): Filter<Client>[] {
  const members = findNamedRecords(assignees, question);
  if (members.length === 0) return [];
  consumeNames(scanner, members);
  scanner.consume(/\b(?:assigned|belong|handle|manage|look after|hold)s?\b/);
  return [
    {
      description: `assigned to ${members.map(({ name }) => name).join(' or ')}`,
      test: ({ assigneeId }) => members.some(({ userId }) => userId === assigneeId),
    },
  ];
}
