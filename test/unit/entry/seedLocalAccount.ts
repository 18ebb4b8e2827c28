import { getMembershipId, LOCAL_OWNER_ID } from '@cuemark/domain';
import { extractiveAnalyzer } from '../../../functions/src/engines/analysis/extractive/extractiveAnalyzer';
import { NoteResults } from '../../../src/processing/NoteResults';
import { createAccountFileStore, getMediaPath, type LocalDatabase } from '../../../src/storage';
import type { FileStore } from '../../../src/types';
import { createTestDatabase, storePulledRecords } from '../../support/createTestDatabase';
import { buildNote } from '../../support/noteFixtures';
import { createSampleRecord, SAMPLE_AUDIO } from '../../support/sampleRecords';
import { visit } from '../../support/transcripts';

export const ORG_ID = 'organization';

const PRIVATE_SCOPE = { userId: LOCAL_OWNER_ID, orgId: null };
const RECORD_IDS = {
  attachments: 'attachment',
  clients: 'client',
  fieldDefs: 'field',
  followUps: 'followUp',
  products: 'product',
  skills: 'skill',
  todos: 'todo',
};

async function seedProcessedNote(database: LocalDatabase, files: FileStore) {
  const note = buildNote({
    id: 'note',
    title: 'Riverside visit',
    body: '# Agenda\n\n- **Budget**',
    scenario: visit.scenario,
    clientId: RECORD_IDS.clients,
    audio: SAMPLE_AUDIO,
    durationMs: visit.segments.at(-1).endMs,
    status: 'processed',
    transcriptVersion: 1,
    outputsVersion: 1,
  });
  await files.writeFile(getMediaPath(note.id, SAMPLE_AUDIO), 'audio');
  await storePulledRecords(database, 'notes', [note]);

  const { outputs } = await extractiveAnalyzer.analyzeTranscript(visit);
  const drafts = [...Object.values(outputs), await extractiveAnalyzer.writeComic(visit)];
  const resultsByCollection = {
    transcripts: [{ id: 'page', pageIndex: 0, segments: visit.segments }],
    aiOutputs: drafts.map((draft) => ({ ...draft, id: draft.kind, skillId: null, createdAt: 0 })),
    extendedAiOutputs: [],
  };
  const queryDocuments = async ({ collectionPath }) =>
    resultsByCollection[collectionPath.split('/').at(-1)].map((result) => ({
      data: { ...result, noteId: note.id },
    }));
  await new NoteResults({ database, files, documents: { queryDocuments } }).fetchResults(note);
}

async function seedOrganization(database: LocalDatabase) {
  const link = { id: ORG_ID, unitId: 'unit', role: 'admin' };
  const scope = { userId: LOCAL_OWNER_ID, orgId: ORG_ID };
  const recordByCollection = {
    organizations: {
      id: ORG_ID,
      name: 'Harbour Homes',
      ownerId: LOCAL_OWNER_ID,
      poolReleaseDays: 30,
      poolClaimLimit: 20,
      keepWonClients: false,
      templateId: 'general',
      currency: 'EUR',
      timeZone: 'Europe/Berlin',
      createdAt: 0,
    },
    organizationLinks: link,
    units: { id: link.unitId, orgId: ORG_ID, parentId: null, name: 'Sales', depth: 1 },
    memberships: {
      ...link,
      ...scope,
      id: getMembershipId(ORG_ID, LOCAL_OWNER_ID),
      displayName: 'Mia',
      email: 'mia@example.com',
    },
    clients: createSampleRecord('clients', scope, { assigneeId: LOCAL_OWNER_ID }),
  };
  for (const [name, record] of Object.entries(recordByCollection)) {
    await storePulledRecords(database, name, [record]);
  }
}

/** Stores a processed note, an organisation and one record of each other kind that a screen opens. */
export async function seedLocalAccount(deviceFiles: FileStore): Promise<void> {
  const files = createAccountFileStore(deviceFiles, LOCAL_OWNER_ID);
  const database = await createTestDatabase({ files });
  await files.writeFile(getMediaPath(RECORD_IDS.attachments, { extension: 'txt' }), 'Hello');
  for (const [name, id] of Object.entries(RECORD_IDS)) {
    await storePulledRecords(database, name, [createSampleRecord(name, PRIVATE_SCOPE, { id })]);
  }
  await seedProcessedNote(database, files);
  await seedOrganization(database);
  await database.close();
}
