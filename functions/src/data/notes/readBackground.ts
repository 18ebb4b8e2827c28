import {
  attachmentTextSchema,
  canReadClient,
  type Client,
  type ClientForm,
  clientSchema,
  fieldDefSchema,
  getActiveFields,
  getPrivateScope,
  getScopePath,
  hasErrorCode,
  jobSchema,
  type Note,
  PROFILE_DEFAULTS,
  type Scope,
  templateIdSchema,
  TEMPLATES,
} from '@cuemark/domain';
import type { Firestore } from 'firebase-admin/firestore';
import type { Background } from '../../engines/analysis';
import { findRecord } from '../common/findRecord';
import { getScopeCollection, parseRecord, parseRecords } from '../common/records';
import { requireMembership } from '../organizations/membership';
import { getNoteCollection } from './noteRecords';

/** Null when the note's owner may not read the client, or when the note's readers are not in its workspace. */
export async function readLinkedClient(
  firestore: Firestore,
  { clientId, ownerId, orgId }: Note,
): Promise<Client | null> {
  if (!clientId) return null;
  try {
    const { record: client, scope } = await findRecord(firestore, ownerId, {
      collection: 'clients',
      recordId: clientId,
      schema: clientSchema,
    });
    if (orgId !== null && scope.orgId !== orgId) return null;
    if (scope.orgId === null) return client;
    const membership = await requireMembership(firestore, { orgId: scope.orgId, userId: ownerId });
    return canReadClient(membership, client) ? client : null;
  } catch (error) {
    if (hasErrorCode(error, 'not_found', 'permission_denied')) return null;
    throw error;
  }
}

async function readClientForm(firestore: Firestore, scope: Scope): Promise<ClientForm> {
  const [settings, fieldDefs] = await Promise.all([
    firestore.doc(getScopePath(scope)).get(),
    getScopeCollection(firestore, scope, 'fieldDefs').get(),
  ]);
  const templateId = templateIdSchema.catch(PROFILE_DEFAULTS.templateId).parse(settings.get('templateId'));
  return {
    fields: getActiveFields(parseRecords(fieldDefSchema, fieldDefs), { ...scope, templateId }, 'client'),
    usesAreas: TEMPLATES[templateId].usesAreas,
  };
}

/** The pages of the note's attachments. */
export async function readSlides(firestore: Firestore, note: Note): Promise<string[]> {
  const texts = await getNoteCollection(firestore, note, 'attachmentTexts')
    .where('noteId', '==', note.id)
    .get();
  return parseRecords(attachmentTextSchema, texts).flatMap(({ pages }) => pages);
}

/** The part of a note's background that is stored outside the note. */
export async function readBackground(firestore: Firestore, note: Note): Promise<Background> {
  const [client, job, slides] = await Promise.all([
    readLinkedClient(firestore, note),
    getScopeCollection(firestore, getPrivateScope(note.ownerId), 'jobs').doc(note.id).get(),
    readSlides(firestore, note),
  ]);
  return {
    client,
    clientForm: client && (await readClientForm(firestore, { userId: note.ownerId, orgId: client.orgId })),
    spokenLanguage: parseRecord(jobSchema, job)?.options.language,
    slides,
  };
}
