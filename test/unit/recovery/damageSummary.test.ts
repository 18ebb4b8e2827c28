import { listPossibleLosses } from '../../../src/recovery';

test('names each sort of record that can be missing once, and no local table', () => {
  const incompleteTableNames = ['tasks', 'noteComments', 'clientComments', 'local-playbackPositions'];
  expect(listPossibleLosses([{ incompleteTableNames, hasLostChanges: false }])).toEqual([
    'Some comments',
    'Some tasks and appointments',
  ]);
});
