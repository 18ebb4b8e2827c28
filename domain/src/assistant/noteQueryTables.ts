import { MINUTE_MS, toCalendarDate } from '../common';
import { mentionsPhrase } from '../language';
import { getNoteTitle, getSpeakerName, type Note, SCENARIO_LABELS, type Todo } from '../notes';
import { createAddedField, createStoredField } from './commonQueryFields';
import type { QueryContext, QueryField, QueryTable, QueryValue } from './queryField';

/** The fields of a note, which its to-dos share. */
function createNoteFields<Row>(
  context: QueryContext,
  getNote: (row: Row) => Note | undefined,
): QueryField<Row>[] {
  const { meeting, visit, imported } = SCENARIO_LABELS;
  const clientNameById = new Map<string | null, string>(context.clients.map(({ id, name }) => [id, name]));
  const createNoteGetter = (getValue: (note: Note) => QueryValue) => (row: Row) => {
    const note = getNote(row);
    return note && getValue(note);
  };
  return [
    {
      key: 'title',
      label: 'Title or tag',
      type: 'text',
      getValue: createNoteGetter((note) => [getNoteTitle(note), ...note.tags]),
      verbs: 'tagged, called',
    },
    {
      key: 'client',
      label: 'Client',
      type: 'name',
      getValue: createNoteGetter(({ clientId }) => clientNameById.get(clientId)),
      verbs: 'linked',
    },
    {
      key: 'scenario',
      label: 'Note type',
      type: 'option',
      options: Object.values(SCENARIO_LABELS),
      // A memo titled "Team meeting" is a meeting too.
      getValue: createNoteGetter((note) =>
        Object.values(SCENARIO_LABELS).filter(
          (label) => label === SCENARIO_LABELS[note.scenario] || mentionsPhrase(note.title, label),
        ),
      ),
      // People call any recorded conversation a meeting.
      presets: { 'meeting, conversation, call': { values: [meeting, visit, imported] } },
    },
  ];
}

export function createTodoTable(context: QueryContext): QueryTable<Todo> {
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

export function createNoteTable(context: QueryContext): QueryTable<Note> {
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
