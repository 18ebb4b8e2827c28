import { defineErrors, PROFILE_DEFAULTS, PROFILE_ID } from '@cuemark/domain';
import { addAttachments } from '../importing';
import type { LocalDatabase } from '../storage';
import type { Clock, FileStore, PickedFile } from '../types';
import { updateProfile } from '../workspaces';
import type { BusinessCardDetails } from './businessCardDetails';

interface BusinessCardContext {
  files: FileStore;
  database: LocalDatabase;
  dependencies: { clock: Clock };
}

const createBusinessCardError = defineErrors({
  photo_not_image: "That file isn't a picture. Choose a photo instead.",
});

const getProfile = (database: LocalDatabase) =>
  database.getTable('profiles').get(PROFILE_ID) ?? PROFILE_DEFAULTS;

async function removeAttachment(database: LocalDatabase, attachmentId: string | null): Promise<void> {
  if (!attachmentId || !database.getTable('attachments').get(attachmentId)) return;
  await database.runTransaction((transaction) => transaction.remove('attachments', attachmentId));
}

/** Also initialises an empty `displayName` from the card. */
export function saveBusinessCardDetails(
  { database, dependencies }: BusinessCardContext,
  details: BusinessCardDetails,
): Promise<void> {
  const { businessCard, displayName } = getProfile(database);
  return updateProfile(database, dependencies.clock, {
    businessCard: { ...businessCard, ...details },
    displayName: displayName || details.name,
  });
}

/** Replaces the photo, or removes it when `pickedFile` is null. A failure keeps the previous photo. */
export async function setBusinessCardPhoto(
  context: BusinessCardContext,
  pickedFile: PickedFile | null,
): Promise<void> {
  const { database, dependencies } = context;
  const scope = { userId: database.ownerId, orgId: null };
  const [photo] = pickedFile ? await addAttachments(context, { scope }, [pickedFile]) : [];
  if (photo && photo.kind !== 'image') {
    await removeAttachment(database, photo.id);
    throw createBusinessCardError('photo_not_image', `mime ${photo.mime} is not an image type`);
  }
  const { businessCard } = getProfile(database);
  await updateProfile(database, dependencies.clock, {
    businessCard: { ...businessCard, photoAttachmentId: photo?.id ?? null },
  });
  await removeAttachment(database, businessCard.photoAttachmentId);
}
