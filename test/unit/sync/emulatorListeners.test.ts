import { recoverMissedCommits } from '../../../dev/createEmulatorBackend';
import { MemorySyncServer } from '../../support/MemorySyncServer';

test.each([
  ['watchQuery', { collectionPath: 'notes' }],
  ['watchDocument', 'notes/note'],
])('%s delivers a commit that its first snapshot lacked, and no duplicate', async (method, target) => {
  const server = new MemorySyncServer();
  server.setDocument('notes/note', { id: 'note' });
  const { documents } = server.connect('ana');
  async function getDeliveredIds(firstSnapshot) {
    const watchTarget = (_target, listener) => listener.onDocuments(firstSnapshot);
    const onDocuments = jest.fn();
    recoverMissedCommits({ ...documents, [method]: watchTarget })[method](target, { onDocuments });
    await new Promise(setImmediate);
    return onDocuments.mock.calls.map(([snapshot]) => snapshot.map(({ id }) => id));
  }
  expect(await getDeliveredIds([])).toEqual([[], ['note']]);
  expect(await getDeliveredIds([await documents.getDocument('notes/note')])).toEqual([['note']]);
});
