import { getScopePath, type Note, splitTranscript, type TranscriptSegment } from '@cuemark/domain';
import { expect } from '@playwright/test';
import { addSyncStamp } from '../../../functions/src/data/common/records';
import { getServerContext } from '../../support/emulatorAdmin';

/** Waits until the user's private note `title` is synced, then changes it as the server would. */
export async function updateSyncedNote(
  userId: string,
  title: string,
  { segments, ...fields }: Partial<Note> & { segments?: TranscriptSegment[] },
): Promise<void> {
  const scope = getServerContext().firestore.doc(getScopePath({ userId, orgId: null }));
  const query = scope.collection('notes').where('title', '==', title);
  await expect.poll(async () => (await query.get()).size).toBe(1);
  const [note] = (await query.get()).docs;
  for (const page of splitTranscript(note.id, segments ?? []))
    await scope.collection('transcripts').doc(page.id).set(page);
  await note.ref.update(
    addSyncStamp({ ...(segments && { status: 'processed', transcriptVersion: 1 }), ...fields }),
  );
}
