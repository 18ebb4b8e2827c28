import { createId, DAY_MS } from '@cuemark/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { seedNote } from '../../dev/demo/serverSeeds';
import { runSweeps } from '../../dev/runSweeps';
import { isLiveRecord } from '../../functions/src/data/common/records';
import { processEach } from '../../functions/src/data/common/sweep';
import { enqueueTaskOnce } from '../../functions/src/data/common/taskQueue';
import { getServerContext } from '../support/emulatorAdmin';
import { waitUntil } from '../support/waitUntil';

const context = getServerContext();
const { firestore } = context;

test.each([
  ['no field', undefined, () => 0],
  ['a number', 'value', (index: number) => index % 3],
  ['a timestamp', 'value', (index: number) => new Timestamp(1, (index % 3) * 1000)],
])(
  'a sweep ordered by %s reaches each due document once, across scan pages',
  async (_name, orderField, getValue) => {
    const collectionName = createId();
    const batch = firestore.batch();
    const paths = Array.from(
      { length: 120 },
      (_, index) => `sweepTests/${index % 7}/${collectionName}/${index}`,
    );
    paths.forEach((path, index) =>
      batch.set(firestore.doc(path), { value: getValue(index), isDue: index >= 10 }),
    );
    await batch.commit();

    const processedPaths = [];
    const sweep = {
      name: 'test',
      orderField,
      batchSize: 1,
      createQuery: () => firestore.collectionGroup(collectionName),
      filter: { fields: ['isDue'], isDue: (snapshot) => snapshot.get('isDue') },
      processBatch: processEach(async (_context, { path }) => processedPaths.push(path)),
    };
    await runSweeps(context, [sweep]);
    expect(processedPaths.sort()).toEqual(paths.slice(10).sort());
  },
);

test("one document's failure rejects its batch only after the others are processed", async () => {
  const processDocument = jest.fn().mockResolvedValue(null).mockRejectedValueOnce(new Error('Outage'));
  const references = ['first', 'second'].map((id) => firestore.doc(`sweepTests/${id}`));
  await expect(processEach(processDocument)(context, references)).rejects.toThrow('sweepTests/first');
  expect(processDocument).toHaveBeenCalledTimes(2);
});

test('the task queue purges an expired note, and accepts a repeated enqueue', async () => {
  const note = await seedNote(createId(), { deletedAt: 1 });
  const reference = firestore.doc(`users/${note.ownerId}/notes/${note.id}`);
  await reference.update({ syncedAt: Timestamp.fromMillis(Date.now() - 31 * DAY_MS) });
  const task = { kind: 'scan', sweepName: 'trash', startedAt: Date.now(), cursor: null };
  await enqueueTaskOnce('runSweepTask', task);
  await enqueueTaskOnce('runSweepTask', task);
  await waitUntil(async () => !isLiveRecord(await reference.get()));
  expect((await reference.get()).get('isTombstone')).toBe(true);
});
