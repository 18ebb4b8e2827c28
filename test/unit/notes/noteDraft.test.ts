import { MAX_NOTE_BODY_LENGTH } from '@cuemark/domain';
import fc from 'fast-check';
import { createNoteDraft, updateNote } from '../../../src/notes';
import { createTestDatabase } from '../../support/createTestDatabase';
import { MemoryFileStore } from '../../support/MemoryFileStore';
import { storeNote, TEST_CLOCK } from '../../support/noteFixtures';

async function createFixture(storedFields) {
  const files = new MemoryFileStore();
  const database = await createTestDatabase({ files });
  if (storedFields) await storeNote(database, { id: 'a', ...storedFields });
  const draft = createNoteDraft(database, TEST_CLOCK, 'a');
  draft.watchStoredNote();
  return { files, database, draft, notes: database.getTable('notes') };
}

afterEach(() => jest.useRealTimers());

test('creates a note only once it has text, and saves during continuous typing', async () => {
  const { draft, notes } = await createFixture();
  await draft.saveDraft();
  expect(notes.getAll()).toEqual([]);

  jest.useFakeTimers();
  for (const body of ['a', 'ab', 'abc']) {
    draft.editDraft({ body });
    await jest.advanceTimersByTimeAsync(300);
  }
  expect(notes.getAll()).toMatchObject([{ id: 'a', body: 'abc', workspace: 'private' }]);
  expect(draft.store.getState().status).toBe('saved');
});

test('merges an edit that arrives while there is unsaved text', async () => {
  const { database, draft, notes } = await createFixture({ body: 'one\ntwo\nthree' });
  draft.editDraft({ body: 'one typed\ntwo\nthree' });
  await updateNote(database, 'a', { title: 'Renamed', body: 'one\ntwo\nthree synced' });
  await draft.saveDraft();

  const expectedFields = { title: 'Renamed', body: 'one typed\ntwo\nthree synced' };
  expect([notes.get('a'), draft.store.getState()]).toMatchObject([expectedFields, expectedFields]);
});

test('keeps the text after a failed save and stores it on retry', async () => {
  const { files, draft, notes } = await createFixture({ body: 'old' });
  const appendFile = jest.spyOn(files, 'appendFile').mockRejectedValue(new Error('disk full'));
  draft.editDraft({ body: 'new' });

  expect(await draft.saveDraft()).toBe(false);
  expect(draft.store.getState()).toMatchObject({ status: 'failed', body: 'new' });
  appendFile.mockRestore();
  expect(await draft.saveDraft()).toBe(true);
  expect(notes.get('a').body).toBe('new');
});

test('refuses text over the limit without cutting it', async () => {
  const { draft } = await createFixture({});
  const body = 'x'.repeat(MAX_NOTE_BODY_LENGTH + 1);
  draft.editDraft({ body });
  await draft.saveDraft();

  expect(draft.store.getState()).toMatchObject({ body, error: { code: 'note_too_long' } });
});

test('saves under a new id when the note was removed elsewhere', async () => {
  const { database, draft, notes } = await createFixture({ body: 'old' });
  draft.editDraft({ body: 'old and new' });
  await database.runTransaction((transaction) => transaction.remove('notes', 'a'));
  await draft.saveDraft();

  expect(notes.get('a')).toBeUndefined();
  expect(notes.getAll()).toMatchObject([{ body: 'old and new' }]);
});

test('no interleaving of typing, saving and sync loses or repeats a line', async () => {
  const steps = fc.array(fc.tuple(fc.constantFrom('type', 'save', 'sync'), fc.nat(12)), {
    maxLength: 16,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(steps, async (operations) => {
      const { database, draft, notes } = await createFixture({ body: 'base' });
      const expectedLines = ['base'];
      const writes = [];
      for (const [index, [operation, microtaskCount]] of operations.entries()) {
        const line = `${operation}${index}`;
        if (operation !== 'save') expectedLines.push(line);
        if (operation === 'type') draft.editDraft({ body: `${draft.store.getState().body}\n${line}` });
        else if (operation === 'save') writes.push(draft.saveDraft());
        else
          writes.push(
            database.runTransaction((transaction) =>
              transaction.update('notes', 'a', { body: `${line}\n${notes.get('a').body}` }),
            ),
          );
        for (let count = 0; count < microtaskCount; count++) await Promise.resolve();
      }
      await Promise.all([...writes, draft.saveDraft()]);

      expect(notes.get('a').body.split('\n').sort()).toEqual(expectedLines.sort());
    }),
    { seed: 1, numRuns: 150 },
  );
});

test.each([' \n', '****', '__', '## ', '- [ ] \n> '])(
  'a new note that is emptied to %j is removed, and later text creates another',
  async (blankBody) => {
    const { draft, notes } = await createFixture(null);
    const saveBody = (body: string) => (draft.editDraft({ body }), draft.saveDraft());
    await saveBody('Call');
    await saveBody(blankBody);
    expect(notes.getAll()).toEqual([]);
    await saveBody('Visit');
    expect(notes.getAll()).toMatchObject([{ id: expect.not.stringMatching(/^a$/), body: 'Visit' }]);
  },
);

test('an existing note that is emptied is kept', async () => {
  const { draft, notes } = await createFixture({ body: 'Call' });
  draft.editDraft({ title: '', body: '' });
  await draft.saveDraft();
  expect(notes.getAll()).toMatchObject([{ id: 'a', body: '' }]);
});
