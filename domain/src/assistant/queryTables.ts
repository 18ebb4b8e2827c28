// The fields that a question can filter, sort and show. A field added here is parsed, offered to the language
// model and editable as a chip.
import {
  type Client,
  CLIENT_STATUS_LABELS,
  computeRisk,
  createRiskContext,
  type FollowUp,
  formatBudget,
} from '../clients';
import { groupBy, MINUTE_MS, toCalendarDate } from '../common';
import { getValueMask, TEMPLATES } from '../fields';
import { mentionsPhrase } from '../language';
import { getNoteTitle, getSpeakerName, type Note, SCENARIO_LABELS, type Todo } from '../notes';
import { AVAILABILITY_LABELS, findMatches, type Product, scoreMatch } from '../products';
import { createCustomQueryFields } from './customQueryFields';
import { createDealQueryFields } from './dealQueryFields';
import type { QueryContext, QueryField, QueryTable, QueryValue } from './queryField';
import type { QueryEntity } from './recordQuery';

const RISK_LABELS = { high: 'High', medium: 'Medium', low: 'Low' };
const CURRENT_USER_LABEL = 'Me';
const CONTACT_VERBS =
  'follow up, followup, contact, chase, reach out, check in, speak, talk, in touch, catch up, back to';
const PAST_CONTACT_VERBS = `${CONTACT_VERBS}, contacted, followed up, chased, spoke, spoken, talked, heard`;
const LAST_CONTACT_VERBS = `${PAST_CONTACT_VERBS}, call, called, hear, last time`;
const AREA_NOUNS = 'area, where, location, neighbourhood, neighborhood';

/** A field whose value is the row's property `key`. With `labels`, it is the label of that property. */
function createStoredField<Row>(
  key: keyof Row & string,
  label: string,
  type: QueryField['type'],
  { labels, ...parts }: Partial<QueryField<Row>> & { labels?: Record<string, string> } = {},
): QueryField<Row> {
  const getValue = (row: Row) => (labels ? labels[String(row[key])] : (row[key] as QueryValue));
  return { key, label, type, options: labels && Object.values(labels), getValue, ...parts };
}

function createMatchFields(
  context: QueryContext,
  entity: 'client' | 'product',
  budgetLabel: string,
): QueryField[] {
  const maskValues = getValueMask(context.fieldDefs, context);
  return [
    {
      key: 'fits',
      label: 'Fits',
      type: 'relation',
      relation: {
        entity,
        isRelated: (client, product) => findMatches([maskValues(client)], [maskValues(product)]).length > 0,
      },
      verbs:
        'fit, match, suit, suitable, suited, recommend, suggest, offer, send, good, best, potential, work for, for, like, interested, show',
    },
    {
      key: 'affords',
      label: budgetLabel,
      type: 'relation',
      relation: {
        entity,
        isRelated: (client, product) =>
          ['within', 'under'].includes(scoreMatch(client, product).budgetPosition),
      },
      verbs: 'afford, budget, price range',
    },
  ];
}

function createAddedField({ timeZone }: QueryContext, label: string, verbs: string): QueryField {
  return {
    key: 'createdAt',
    label,
    type: 'date',
    tense: 'past',
    getValue: ({ createdAt }) => toCalendarDate(createdAt, timeZone),
    verbs,
    superlatives: ['oldest', 'newest, latest, most recent'],
  };
}

function createClientTable(context: QueryContext): QueryTable<Client> {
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

function createProductTable(context: QueryContext): QueryTable<Product> {
  const { available } = AVAILABILITY_LABELS;
  return {
    noun: TEMPLATES[context.templateId].productNoun,
    nouns: 'product, property, listing, home, course, inventory, catalogue',
    pronouns: 'anything, something, everything, somewhere, place, item, option, class, which one',
    rows: context.products,
    listedKeys: ['price', 'area'],
    defaultCondition: { field: 'availability', values: [available] },
    fields: [
      createStoredField('name', 'Name', 'name'),
      createStoredField('description', 'Description', 'text'),
      createStoredField('price', 'Price', 'money', {
        nouns: 'how much, cost, priced, asking price, value, worth, the rent',
        verbs: 'budget, go, listed, rent',
        superlatives: ['cheapest, least expensive, most affordable', 'most expensive, priciest, dearest'],
        impliedOperator: 'at_most',
      }),
      createStoredField('area', 'Area', 'option', { isArea: true, nouns: AREA_NOUNS, verbs: 'located' }),
      createStoredField('availability', 'Availability', 'option', {
        labels: AVAILABILITY_LABELS,
        nouns: 'status',
      }),
      ...createCustomQueryFields<Product>(context, 'product', {
        getValues: ({ attributes }) => attributes,
        getDescription: ({ description }) => description,
        getHeading: ({ name, category }) => `${name}\n${category}`,
      }),
      createStoredField('category', 'Category', 'option', { isKind: true }),
      ...createMatchFields(context, 'client', 'Within budget of'),
      createAddedField(context, 'Added', 'add, new, created, listed'),
    ],
  };
}

/** The fields of a note, which its to-dos share. */
function createNoteFields<Row>(
  context: QueryContext,
  getNote: (row: Row) => Note | undefined,
): QueryField<Row>[] {
  const { meeting, visit, imported } = SCENARIO_LABELS;
  const clientNameById = new Map<string | null, string>(context.clients.map(({ id, name }) => [id, name]));
  const fromNote = (getValue: (note: Note) => QueryValue) => (row: Row) => {
    const note = getNote(row);
    return note && getValue(note);
  };
  return [
    {
      key: 'title',
      label: 'Title or tag',
      type: 'text',
      getValue: fromNote((note) => [getNoteTitle(note), ...note.tags]),
      verbs: 'tagged, called',
    },
    {
      key: 'client',
      label: 'Client',
      type: 'name',
      getValue: fromNote(({ clientId }) => clientNameById.get(clientId)),
      verbs: 'linked',
    },
    {
      key: 'scenario',
      label: 'Note type',
      type: 'option',
      options: Object.values(SCENARIO_LABELS),
      // A memo titled "Team meeting" is a meeting too.
      getValue: fromNote((note) =>
        Object.values(SCENARIO_LABELS).filter(
          (label) => label === SCENARIO_LABELS[note.scenario] || mentionsPhrase(note.title, label),
        ),
      ),
      // People call any recorded conversation a meeting.
      presets: { 'meeting, conversation, call': { values: [meeting, visit, imported] } },
    },
  ];
}

function createTodoTable(context: QueryContext): QueryTable<Todo> {
  const noteById = new Map(context.notes.map((note) => [note.id, note]));
  const getNote = ({ noteId }: Todo) => noteById.get(noteId);
  return {
    noun: { singular: 'to-do', plural: 'to-dos' },
    nouns:
      'to do, todo, task, action, action item, action point, next step, to be done, should i do, should we do, agreed to do, do what, does what, owns what, responsible for what',
    pronouns: 'promise, promised',
    rows: context.todos,
    listedKeys: ['assignee', 'dueDate'],
    defaultCondition: { field: 'state', values: ['Open'] },
    fields: [
      createStoredField('text', 'Text', 'text'),
      {
        key: 'state',
        label: 'State',
        type: 'option',
        options: ['Open', 'Done'],
        getValue: ({ done }) => (done ? 'Done' : 'Open'),
      },
      {
        key: 'assignee',
        label: 'Owner',
        type: 'name',
        getValue: (todo) => todo.assignee && getSpeakerName(todo.assignee, getNote(todo)?.speakerNames ?? {}),
        nouns: 'who, whose, everyone, everybody, each person',
        verbs: 'assigned',
      },
      createStoredField('dueDate', 'Due', 'date', {
        tense: 'deadline',
        nouns: 'deadline',
        presets: {
          'overdue, past due, late': {
            operator: 'under',
            values: [toCalendarDate(context.now, context.timeZone)],
          },
        },
      }),
      ...createNoteFields(context, getNote),
      {
        ...createAddedField(context, 'Recorded', 'added, agreed, from'),
        getValue: (todo) => toCalendarDate((getNote(todo) ?? todo).createdAt, context.timeZone),
      },
    ],
  };
}

function createNoteTable(context: QueryContext): QueryTable<Note> {
  return {
    noun: { singular: 'note', plural: 'notes' },
    nouns: 'note, recording, discussion',
    pronouns: '',
    rows: context.notes,
    listedKeys: ['createdAt'],
    fields: [
      ...createNoteFields<Note>(context, (note) => note).map((field) => ({
        ...field,
        isKind: field.type === 'option',
      })),
      {
        ...createAddedField(context, 'Recorded', 'record, make, made, take, took, recent, recently'),
        superlatives: ['oldest', 'last, newest, latest, most recent, previous'],
      },
      {
        key: 'minutes',
        label: 'Minutes',
        type: 'number',
        getValue: ({ durationMs }) =>
          durationMs > 0 ? Math.max(1, Math.round(durationMs / MINUTE_MS)) : null,
        nouns: 'how long, length, duration, min',
        superlatives: ['shortest', 'longest'],
      },
      {
        key: 'summary',
        label: 'Summary',
        type: 'content',
        nouns:
          'summarise, summarize, sum up, recap, overview, point, topic, takeaway, happened, discuss, discussed, cover, covered, talk, talked',
        verbs: 'key, main, short, brief, quick',
      },
      {
        key: 'decisions',
        label: 'Decisions',
        type: 'content',
        nouns: 'decide, decided, agree, agreed, conclusion, outcome',
        verbs: 'key, main, make, made, taken, reached, recently',
      },
      {
        key: 'speakers',
        label: 'Speakers',
        type: 'content',
        nouns: 'who was, who spoke, who attended, participant, attendee',
      },
    ],
  };
}

const TABLE_FACTORIES = {
  client: createClientTable,
  product: createProductTable,
  todo: createTodoTable,
  note: createNoteTable,
};

/** Areas are hidden values in a template without them. */
export function createQueryTable(context: QueryContext, entity: QueryEntity): QueryTable {
  const table: QueryTable = TABLE_FACTORIES[entity](context);
  if (TEMPLATES[context.templateId].usesAreas) return table;
  return { ...table, fields: table.fields.filter(({ isArea }) => !isArea) };
}
