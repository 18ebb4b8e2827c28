import { createId, createWorkspaceRecord } from '../common';
import { NOTE_SERVER_FIELDS, type Note } from './note';

type RequiredField = 'ownerId' | 'scenario' | 'source' | 'createdAt' | 'timeZone';

/** Every note starts private; only a confirmed move shares it with an organisation. */
export function createNote(fields: Pick<Note, RequiredField> & Partial<Note>): Note {
  return {
    ...createWorkspaceRecord(createId(), { userId: fields.ownerId, orgId: null }, fields.createdAt),
    ...NOTE_SERVER_FIELDS,
    title: '',
    body: '',
    deviceName: null,
    clientId: null,
    productIds: [],
    durationMs: 0,
    deletedAt: null,
    tags: [],
    markers: [],
    audio: null,
    isExcludedFromBackup: false,
    speakerNames: {},
    notesLanguage: null,
    ...fields,
  };
}
