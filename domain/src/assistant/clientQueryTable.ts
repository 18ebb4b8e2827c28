import {
  type Client,
  CLIENT_STATUS_LABELS,
  computeRisk,
  createRiskContext,
  type FollowUp,
  formatBudget,
} from '../clients';
import { groupBy, toCalendarDate } from '../common';
import { AREA_NOUNS, createAddedField, createMatchFields, createStoredField } from './commonQueryFields';
import { createCustomQueryFields } from './customQueryFields';
import { createDealQueryFields } from './dealQueryFields';
import type { QueryContext, QueryField, QueryTable } from './queryField';

const RISK_LABELS = { high: 'High', medium: 'Medium', low: 'Low' };
const CURRENT_USER_LABEL = 'Me';
const CONTACT_VERBS =
  'follow up, followup, contact, chase, reach out, check in, speak, talk, in touch, catch up, back to';
const PAST_CONTACT_VERBS = `${CONTACT_VERBS}, contacted, followed up, chased, spoke, spoken, talked, heard`;
const LAST_CONTACT_VERBS = `${PAST_CONTACT_VERBS}, call, called, hear, last time`;

export function createClientTable(context: QueryContext): QueryTable<Client> {
  const { timeZone, currency, userId } = context;
  const riskContext = createRiskContext(context, context.now);
  const followUpsByClientId = groupBy(context.followUps, ({ clientId }) => clientId);
  const createContactField = (key: string, label: string, kind?: FollowUp['kind']): QueryField<Client> => ({
    key,
    label,
    type: 'date',
    tense: 'past',
    getValue({ id, lastFollowUpAt }) {
      const followUps = followUpsByClientId.get(id) ?? [];
      const times = followUps.filter((followUp) => !kind || followUp.kind === kind).map(({ at }) => at);
      if (!kind && lastFollowUpAt !== null) times.push(lastFollowUpAt);
      const dates = times.sort((left, right) => right - left).map((time) => toCalendarDate(time, timeZone));
      return key === 'lastFollowUpAt' ? dates[0] : [...new Set(dates)];
    },
  });
  const assigneeField: QueryField<Client> = {
    key: 'assignee',
    label: 'Assigned to',
    type: 'name',
    getValue: ({ assigneeId }) => [
      ...context.assignees.flatMap((assignee) => (assignee.userId === assigneeId ? assignee.name : [])),
      ...(assigneeId === userId ? [CURRENT_USER_LABEL] : []),
    ],
    nouns: 'assignee, agent, owner',
    verbs: 'belong, handle, manage, look after, hold, responsible',
    presets: { 'my, mine, assigned to me, do i have': { values: [CURRENT_USER_LABEL] } },
  };
  const dealFields = createDealQueryFields(context);
  return {
    noun: { singular: 'client', plural: 'clients' },
    nouns: `client, customer, account, buyer, applicant, student, pupil, learner${dealFields.length > 0 ? ', deal' : ''}`,
    pronouns: 'who, whom, whose, anyone, anybody, everyone, everybody, someone, people, person, which one',
    rows: context.clients,
    listedKeys: ['status', 'budget', 'preferredAreas'],
    fields: [
      createStoredField('name', 'Name', 'name'),
      createStoredField('needs', 'Needs', 'text', { nouns: 'requirement' }),
      createStoredField('status', 'Status', 'option', {
        labels: CLIENT_STATUS_LABELS,
        isKind: true,
        verbs: 'marked, deal',
      }),
      {
        key: 'budget',
        label: 'Budget',
        type: 'money',
        getValue: ({ budgetMin, budgetMax }) => budgetMax ?? budgetMin,
        formatValue: (client) => formatBudget(client, currency),
        nouns: 'how much, price range, max budget, maximum budget, money',
        verbs: 'spend, afford, pay, stretch, go, price',
        impliedOperator: 'at_least',
      },
      createStoredField('preferredAreas', 'Preferred areas', 'option', {
        isArea: true,
        nouns: AREA_NOUNS,
        verbs: 'to live, move',
      }),
      createStoredField('nextFollowUpAt', 'Next follow-up', 'date', {
        tense: 'deadline',
        isKind: true,
        nouns: 'follow up, followup',
        verbs: `${CONTACT_VERBS}, call, ring, due, scheduled, planned, booked, set, supposed, meant, should`,
        presets: {
          'overdue, past due, late, behind, missed': { operator: 'under', values: [riskContext.today] },
          'upcoming, coming up': { operator: 'at_least', values: [riskContext.today] },
        },
      }),
      { ...createContactField('contactDates', 'Contacted'), verbs: PAST_CONTACT_VERBS },
      { ...createContactField('callDates', 'Called', 'call'), verbs: 'call, ring, rang, phoned' },
      { ...createContactField('visitDates', 'Visited', 'visit'), verbs: 'visit, meet, met, seen, saw' },
      { ...createContactField('lastFollowUpAt', 'Last follow-up'), verbs: LAST_CONTACT_VERBS },
      createStoredField('noReplyCount', 'Unanswered', 'number', {
        isDerived: true,
        presets: {
          'reply, replied, respond, responded, response, answer, answered': { values: ['0'] },
          'unresponsive, gone quiet': { operator: 'over', values: ['0'] },
        },
      }),
      {
        key: 'risk',
        label: 'Risk',
        isDerived: true,
        type: 'option',
        options: Object.values(RISK_LABELS),
        sortKey: 'riskScore',
        getValue: (client) => RISK_LABELS[computeRisk(client, riskContext).priority],
        formatValue(client) {
          const { priority, riskScore, reasons } = computeRisk(client, riskContext);
          return [`${RISK_LABELS[priority]} (${riskScore})`, ...reasons.map(({ text }) => text)].join(' · ');
        },
        nouns: 'priority',
        presets: { 'at risk, risky, attention, urgent, going cold': { values: ['High', 'Medium'] } },
      },
      {
        key: 'riskScore',
        label: 'Risk score',
        isDerived: true,
        type: 'number',
        getValue: (client) => computeRisk(client, riskContext).riskScore,
        superlatives: ['safest', 'riskiest'],
      },
      ...(context.assignees.some((assignee) => assignee.userId !== userId) ? [assigneeField] : []),
      ...createCustomQueryFields<Client>(context, 'client', {
        getValues: ({ customFields }) => customFields,
        getDescription: ({ needs }) => needs,
      }),
      ...dealFields,
      createStoredField('company', 'Company', 'text', { verbs: 'work' }),
      createStoredField('phone', 'Phone', 'text', { nouns: 'phone number, number, mobile, contact details' }),
      createStoredField('email', 'E-mail', 'text', { nouns: 'email address, contact details' }),
      ...createMatchFields(context, 'product', 'Can afford'),
      createAddedField(context, 'Added', 'add, new, created, joined, registered, came in'),
    ],
  };
}
