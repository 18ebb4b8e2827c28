import { SECOND_MS } from '@cuemark/domain';
import type { LocalDatabase, LocalTableDefinition } from '../storage';
import type { AppDependencies, PickedFile, Unsubscribe } from '../types';
import { runInBackground } from '../utils/logError';
import { addAttachments, type AttachmentParent } from './addAttachments';
import type { Importer } from './importer';
import type { ImportContext } from './storePickedFile';

/** The picker receives its pending result shortly after the activity resumes. */
const RECOVERY_DELAY_MS = SECOND_MS;
const REQUEST_ID = 'latest';

/** The record that receives the open picker's files. */
const PICKER_REQUESTS: LocalTableDefinition<{ id: string; parent: AttachmentParent }> = {
  name: 'pickerRequests',
};

type RecoveryContext = ImportContext & { dependencies: Pick<AppDependencies, 'filePicker' | 'lifecycle'> };

interface PhotoConsumers {
  importer: Importer;
  setCardPhoto(this: void, pickedFile: PickedFile): Promise<void>;
}

const removeRequest = (database: LocalDatabase) =>
  database.runTransaction((transaction) => transaction.removeLocal(PICKER_REQUESTS, REQUEST_ID));

function isParentAvailable(
  database: LocalDatabase,
  { noteId, productId = '', scope }: AttachmentParent,
): boolean {
  const record = noteId
    ? database.getTable('notes').get(noteId)
    : database.getTable('products').get(productId);
  return record?.orgId === scope.orgId && record.ownerId === scope.userId;
}

/** Stores `parent` for `startPhotoRecovery` while `runPicker` runs. */
export async function runPickerRequest<Result>(
  database: LocalDatabase,
  parent: AttachmentParent,
  runPicker: () => Promise<Result>,
): Promise<Result> {
  await database.runTransaction((transaction) =>
    transaction.setLocal(PICKER_REQUESTS, { id: REQUEST_ID, parent }),
  );
  try {
    return await runPicker();
  } finally {
    await removeRequest(database);
  }
}

export async function pickAttachments(
  context: ImportContext,
  parent: AttachmentParent,
  pickFiles: () => Promise<PickedFile[]>,
): Promise<void> {
  await runPickerRequest(context.database, parent, async () =>
    addAttachments(context, parent, await pickFiles()),
  );
}

async function recoverPhotos(
  context: RecoveryContext,
  { importer, setCardPhoto }: PhotoConsumers,
): Promise<void> {
  const { database, dependencies } = context;
  const parent = database.getLocalTable(PICKER_REQUESTS).get(REQUEST_ID)?.parent;
  if (parent) await removeRequest(database);
  const result = await dependencies.filePicker.consumePendingPhotos();
  if (result.kind !== 'picked' || !result.files[0]) return;
  if (parent && !parent.noteId && !parent.productId) await setCardPhoto(result.files[0]);
  else if (parent && isParentAvailable(database, parent)) await addAttachments(context, parent, result.files);
  else await importer.importFiles(result.files);
}

/**
 * Android can destroy the activity, or the process, while the camera or picker is open. The photos then go to
 * the record that they were requested for or, without one, become notes.
 */
export function startPhotoRecovery(context: RecoveryContext, consumers: PhotoConsumers): Unsubscribe {
  const { lifecycle } = context.dependencies;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRecovery() {
    clearTimeout(timer);
    if (!lifecycle.getState().isForeground) return;
    timer = setTimeout(
      () => runInBackground('Recovering photos', recoverPhotos(context, consumers)),
      RECOVERY_DELAY_MS,
    );
  }

  scheduleRecovery();
  const unsubscribe = lifecycle.subscribe(scheduleRecovery);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
