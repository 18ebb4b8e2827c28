import {
  type Attachment,
  ATTACHMENT_SERVER_FIELDS,
  createWorkspaceRecord,
  type Scope,
} from '@cuemark/domain';
import type { PickedFile } from '../types';
import { createFileName } from '../utils/createFileName';
import { splitFileName } from './fileFormats';
import { createImportError, type ImportFailure, RefusedFilesError } from './importErrors';
import { type ImportContext, type StoredMedia, storePickedFile } from './storePickedFile';

/** With neither id, the attachment is the business card's photo. */
export interface AttachmentParent {
  scope: Scope;
  noteId?: string;
  productId?: string;
  atMs?: number | null;
}

export function createAttachment(
  { recordId, kind, file, fileName }: StoredMedia,
  { scope, noteId, productId, atMs }: AttachmentParent,
  now: number,
): Attachment {
  if (kind === 'audio')
    throw createImportError('import_not_attachable', `mime ${file.mime} is not attachable`);
  return {
    ...createWorkspaceRecord(recordId, scope, now),
    ...ATTACHMENT_SERVER_FIELDS,
    ...file,
    kind,
    // Viewers choose an app by the name's extension, so it follows the content.
    fileName: createFileName(splitFileName(fileName).baseName, file.extension),
    noteId: noteId ?? null,
    productId: productId ?? null,
    atMs: atMs ?? null,
  };
}

/** Attaches every valid file, then rejects with an error that names each refused one. */
export async function addAttachments(
  { files, database, dependencies }: ImportContext,
  parent: AttachmentParent,
  pickedFiles: readonly PickedFile[],
): Promise<Attachment[]> {
  const attachments: Attachment[] = [];
  const failures: ImportFailure[] = [];
  for (const pickedFile of pickedFiles) {
    await storePickedFile(files, pickedFile, async (media) => {
      const attachment = createAttachment(media, parent, dependencies.clock.now());
      await database.runTransaction((transaction) => transaction.create('attachments', attachment));
      attachments.push(attachment);
    }).catch((error: unknown) => failures.push({ fileName: pickedFile.fileName, error }));
  }
  if (failures.length > 0) throw new RefusedFilesError(failures);
  return attachments;
}
