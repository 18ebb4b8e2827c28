import {
  type Client,
  createOrganizationError,
  type MediaTarget,
  type Note,
  type NoteStatus,
  type Organization,
} from '@cuemark/domain';
import type { MediaTransfers } from '../media';
import { PROCESSING_REQUESTS, resolveNoteStatus } from '../processing';
import { findChildren, type LocalDatabase } from '../storage';
import type { SyncEngine } from '../sync';
import type { OrganizationApi } from './OrganizationApi';

const MOVABLE_STATUSES: readonly NoteStatus[] = ['local', 'processed', 'failed'];

interface MoveDependencies {
  database: LocalDatabase;
  sync: Pick<SyncEngine, 'flushRecord'>;
  mediaTransfers: Pick<MediaTransfers, 'canUpload' | 'hasLocalFile' | 'upload'>;
  organizationApi: OrganizationApi;
}

function findPendingMedia(database: LocalDatabase, note: Note): MediaTarget[] {
  const attachments = database
    .getTable('attachments')
    .findBy('noteId', note.id)
    .filter(({ remoteUrl }) => remoteUrl === null)
    .map(({ id }): MediaTarget => ({ collection: 'attachments', recordId: id }));
  return note.audio && note.remoteUrl === null
    ? [{ collection: 'notes', recordId: note.id }, ...attachments]
    : attachments;
}

/** What the user agrees to before a note that is linked to `client` moves. */
export function describeNoteMove({ id, name }: Pick<Organization, 'id' | 'name'>, client?: Client): string {
  const unlinkNotice =
    client && client.orgId !== id
      ? ` Its link to ${client.name} is removed, as that client isn't in ${name}.`
      : '';
  return `Every member will be able to read it, with its audio, attachments, transcript and AI results. It can't be made private again.${unlinkNotice}`;
}

/** Sends everything of the note to the private workspace, so that the server moves all of it or nothing. */
export async function prepareNoteMove(
  { database, sync, mediaTransfers }: MoveDependencies,
  note: Note,
  orgId: string,
): Promise<void> {
  const targets = findPendingMedia(database, note);
  for (const target of targets) {
    if (!(await mediaTransfers.hasLocalFile(target))) {
      throw createOrganizationError('note_media_missing', `recordId ${target.recordId} has no local file`);
    }
    if (!mediaTransfers.canUpload())
      throw createOrganizationError('note_requires_wifi', 'canUpload is false');
  }

  await sync.flushRecord('notes', note.id);
  for (const target of targets) await mediaTransfers.upload(target, { destinationOrgId: orgId });
  await Promise.all(
    findChildren(database, 'notes', note.id).map(({ collection, record }) =>
      sync.flushRecord(collection, record.id),
    ),
  );
}

export async function moveNoteToOrganization(
  dependencies: MoveDependencies,
  note: Note,
  orgId: string,
): Promise<void> {
  const { database, organizationApi } = dependencies;
  organizationApi.requireServer();
  const status = resolveNoteStatus(note, database.getLocalTable(PROCESSING_REQUESTS).get(note.id));
  if (!MOVABLE_STATUSES.includes(status)) {
    throw createOrganizationError('note_processing', `noteId ${note.id} has status ${status}`);
  }
  await prepareNoteMove(dependencies, note, orgId);
  await organizationApi.moveNote(orgId, note.id);
}
