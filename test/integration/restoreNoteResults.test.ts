import { createId, restoreNoteResultsContract } from '@cuemark/domain';
import { seedNote, seedProcessedNote } from '../../dev/demo/serverSeeds';
import { readNoteRecords } from '../../functions/src/data/notes/noteRecords';
import { getServerContext } from '../support/emulatorAdmin';
import { connectTestUser } from '../support/emulatorClient';
import { linkOrganization } from '../support/processingSeeds';
import { meeting } from '../support/transcripts';

const { firestore } = getServerContext();

async function connectRestoringUser() {
  const { userId, server } = await connectTestUser();
  const restoreResults = (noteId: string, fields = {}) =>
    server.functions.call(restoreNoteResultsContract, {
      noteId,
      suggestedTitle: 'Festival',
      segments: meeting.segments,
      outputs: [],
      ...fields,
    });
  return { userId, restoreResults };
}

async function readOutputs(userId: string) {
  return (await firestore.collection(`users/${userId}/aiOutputs`).get()).docs.map((output) => output.data());
}

test('stores the results for a free account, and never replaces existing ones', async () => {
  const { id, ownerId: exporterId } = await seedProcessedNote(createId(), meeting.segments);
  const outputs = await readOutputs(exporterId);
  const { userId, restoreResults } = await connectRestoringUser();
  const note = await seedNote(userId, { id });

  await restoreResults(id, { outputs });
  await restoreResults(id, { segments: [{ ...meeting.segments[0], text: 'Replaced' }] });
  expect((await firestore.doc(`users/${userId}/notes/${id}`).get()).data()).toMatchObject({
    status: 'processed',
    suggestedTitle: 'Festival',
  });
  expect((await readNoteRecords(firestore, note)).originalSegments).toEqual(meeting.segments);
  expect(await readOutputs(userId)).toEqual(outputs);
});

test("refuses another user's note, an organisation's note and oversized results", async () => {
  const { userId, restoreResults } = await connectRestoringUser();
  const orgId = createId();
  await linkOrganization(userId, orgId);
  for (const { id } of [await seedNote(createId()), await seedNote(userId, { workspace: 'org', orgId })])
    await expect(restoreResults(id)).rejects.toMatchObject({ code: 'not_found' });

  const segments = [{ ...meeting.segments[0], text: 'x'.repeat(1_000_000) }];
  await expect(restoreResults((await seedNote(userId)).id, { segments })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});
