import { strToU8, zipSync } from 'fflate';
import type { SeededIds } from './seedLongText';
import type { RouteCase } from './visitRoute';

const getNoteParams = ({ noteId }: SeededIds) => ({ noteId });
const getClientParams = ({ clientId }: SeededIds) => ({ clientId });
const getProductParams = ({ productId }: SeededIds) => ({ productId });
const getOrganizationParams = ({ orgId }: SeededIds) => ({ orgId });
const createFile = (name: string, content: string | Uint8Array) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

const LONG_PRESSED_LINE = { name: /good morning everyone/, isLongPress: true };
const CLIENT_FILE = createFile(
  'clients.csv',
  'Name,Status,Grundstücksverkehrsgenehmigung\nWren Adeyemi,Parked,Yes',
);
const NEWER_EXPORT = createFile(
  'export.zip',
  zipSync({ 'data/notes.json': strToU8('[]'), 'data/unknown.json': strToU8('[]') }),
);

export const ROUTE_CASES_BY_AREA: Record<string, RouteCase[]> = {
  notes: [
    {
      route: 'Notes',
      expectedText: 'Quarterly planning',
      overlayButtons: [
        'Switch workspace',
        /^Filter by type/,
        /^Filter by date/,
        /^Filter by client/,
        'Read comments',
        ['Import', { name: /^Choose files/, file: createFile('empty.mp3', '') }],
      ],
    },
    {
      route: 'NoteDetail',
      getParams: getNoteParams,
      expectedText: 'Full summary',
      revealingButtons: [/^Details/, 'Expand player'],
      overlayButtons: [['More actions', 'Share'], 'All tabs', 'Chapters', 'Add marker', /^Speed/],
      overlayButtonsByTab: {
        Overview: [
          'Add attachment',
          /^Tags/,
          /^Type/,
          /^Link to a client/,
          /^(Products|Properties)/,
          /^Workspace/,
        ],
        Transcript: [
          [LONG_PRESSED_LINE, 'Share clip'],
          [LONG_PRESSED_LINE, 'Correct'],
        ],
        Summary: ['Add a line'],
        'To-dos': ['Add to-do'],
        Speakers: [/^Rename or merge/],
      },
    },
    {
      route: 'NoteDetail',
      getParams: (ids) => ({ noteId: ids.unprocessedNoteId }),
      expectedText: 'Process with AI',
    },
    {
      route: 'NoteDetail',
      getParams: (ids) => ({ noteId: ids.textNoteId }),
      expectedText: 'Garden and parking',
      revealingButtons: ['Find in this note'],
    },
    {
      route: 'NoteDetail',
      getParams: (ids) => ({ noteId: ids.visitNoteId }),
      expectedText: /suggestions? for/,
      overlayButtons: [['Review', 'Edit']],
    },
    { route: 'NoteEditor', getParams: (ids) => ({ noteId: ids.textNoteId }), expectedText: 'Done' },
    { route: 'Attachment', getParams: ({ attachmentId }) => ({ attachmentId }), expectedText: '.txt' },
    { route: 'MindMap', getParams: getNoteParams, expectedText: '0:40' },
    {
      route: 'Comic',
      getParams: getNoteParams,
      expectedText: 'Share as image',
      overlayButtons: [/^Change the character/],
    },
    { route: 'NoteSkills', getParams: getNoteParams, expectedText: 'Run again' },
    { route: 'Translation', getParams: getNoteParams, expectedText: 'Translated into German' },
    { route: 'Trash', expectedText: 'Quarterly planning' },
    { route: 'Recorder', expectedText: 'Lecture' },
  ],
  clients: [
    {
      route: 'Clients',
      expectedText: 'Maximiliane',
      overlayButtons: ['Filter and sort'],
      overlayButtonsByTab: { Pool: [/^(?!Claim).*Quarterly planning/] },
    },
    {
      route: 'ClientDetail',
      getParams: getClientParams,
      expectedText: 'Timeline',
      overlayButtons: [
        'Delete',
        /^Deal worth/,
        'Add comment',
        'Link a note',
        /^Assigned to/,
        [/^Merge a duplicate/, /No contact details/],
      ],
    },
    { route: 'ClientForm', getParams: getClientParams, expectedText: 'Preferred areas' },
    { route: 'Agenda', expectedText: 'Maximiliane', overlayButtons: [[/^Plan /, 'Choose a date and time']] },
    {
      route: 'Pipeline',
      expectedText: 'Value by stage',
      overlayButtons: [/^Open pipeline/],
      overlayButtonsByTab: {},
    },
    { route: 'PipelineStages', expectedText: 'Counts as Lead', overlayButtons: ['Add stage'] },
    { route: 'TaskForm', getParams: getClientParams, expectedText: 'Appointment' },
    { route: 'SendFollowUp', getParams: getClientParams, expectedText: 'to include' },
    { route: 'FollowUpForm', getParams: getClientParams, expectedText: 'Summary' },
    {
      route: 'FindMatches',
      getParams: ({ clientId }) => ({ clientId, mode: 'find' }),
      expectedText: 'Quarterly planning',
      overlayButtons: ['Set progress'],
    },
    { route: 'Products', expectedText: 'Quarterly planning', overlayButtons: ['More actions'] },
    {
      route: 'ProductDetail',
      getParams: getProductParams,
      expectedText: 'Maximiliane',
      overlayButtons: ['Share'],
    },
    { route: 'ProductForm', getParams: getProductParams, expectedText: 'Bedrooms' },
    { route: 'Templates', expectedText: 'Real estate' },
    { route: 'FieldForm', getParams: () => ({ scope: 'client' }), expectedText: 'Required' },
    {
      route: 'CsvImport',
      getParams: () => ({ scope: 'client' }),
      expectedText: 'Choose a file',
      overlayButtons: [/^Choose from contacts/],
    },
    {
      route: 'CsvImport',
      getParams: () => ({ scope: 'client' }),
      expectedText: 'Choose a file',
      revealingButtons: [{ name: /^Choose a file/, file: CLIENT_FILE }],
      overlayButtonsByTab: { Rows: [/Wren Adeyemi/], Columns: [/^Grundstück/], 'To check': [/^Parked/] },
    },
    {
      route: 'Assistant',
      expectedText: '14 euros',
      overlayButtons: ['Change scope', 'Report', /^Note type/, 'Add condition'],
    },
    { route: 'Vocabulary', expectedText: 'Only you see this list', overlayButtons: ['Add'] },
    { route: 'Skills', expectedText: 'Maximiliane' },
    { route: 'SkillForm', getParams: ({ skillId }) => ({ skillId }), expectedText: 'Delete Skill' },
  ],
  account: [
    {
      route: 'Me',
      // Shown once the first download is complete, which a restore requires.
      expectedText: 'only on another phone',
      overlayButtons: [
        'Edit your name',
        /^Appearance/,
        /^Process automatically/,
        { name: /^Restore an export/, file: NEWER_EXPORT },
        /^Delete account/,
      ],
    },
    { route: 'Welcome', expectedText: 'Cuemark' },
    { route: 'SignIn', expectedText: 'Send code' },
    { route: 'Storage', expectedText: 'Storage' },
    { route: 'Recovery', expectedText: 'Nothing to review' },
    { route: 'BusinessCard', expectedText: 'Business card', overlayButtons: ['Add photo'] },
    { route: 'Legal', getParams: () => ({ page: 'privacy' }), expectedText: 'Privacy policy' },
    { route: 'Sync', expectedText: 'Sync' },
    { route: 'Conflicts', expectedText: 'Nothing left to choose' },
    { route: 'Devices', expectedText: 'Slate Card', overlayButtons: ['Pair Slate Card'] },
    { route: 'Paywall', expectedText: 'Comic pack' },
    { route: 'Usage', expectedText: 'AI Basic' },
    { route: 'Paywall', getParams: getOrganizationParams, expectedText: 'Minutes for the whole team' },
    {
      route: 'Usage',
      getParams: getOrganizationParams,
      expectedText: 'no cap',
      overlayButtons: [/^Maximiliane/],
    },
    { route: 'Organizations', expectedText: 'Harbour Homes' },
    { route: 'CreateOrganization', expectedText: 'Organisation name' },
    { route: 'JoinOrganization', expectedText: 'Invitation code' },
    {
      route: 'OrganizationAdmin',
      expectedText: /^[A-Z0-9]{8}$/,
      overlayButtons: [/^Pool rules/],
      overlayButtonsByTab: {
        Members: [[/^Maximiliane/, 'Remove from organisation']],
        Units: [/^Add a unit/, [/^Северо/, 'Delete']],
      },
    },
    { route: 'AssignClients', expectedText: 'From' },
    {
      route: 'Dashboard',
      expectedText: 'Value by member',
      overlayButtons: ['Reports'],
      overlayButtonsByTab: { Risk: [/^High risk: /] },
    },
    { route: 'MemberWeek', getParams: ({ memberId }) => ({ memberId }), expectedText: 'Shared recordings' },
  ],
};
