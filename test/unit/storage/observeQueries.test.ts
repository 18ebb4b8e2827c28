import fc from 'fast-check';
import { type LocalTableDefinition, observeQueries } from '../../../src/storage';
import { createTestDatabase } from '../../support/createTestDatabase';

const DRAFTS: LocalTableDefinition<{ id: string; text: string }> = { name: 'drafts' };
const idArbitrary = fc.constantFrom('a', 'b', 'c');
const textArbitrary = fc.constantFrom('x', 'y');
const queryArbitrary = fc.oneof(
  idArbitrary.map((id) => (table) => table.get(id)),
  textArbitrary.map((text) => (table) => table.findBy('text', text)),
  fc.constant((table) => table.getAll()),
);

const writeDraft = (database, id, text) =>
  database.runTransaction((transaction) =>
    text ? transaction.setLocal(DRAFTS, { id, text }) : transaction.removeLocal(DRAFTS, id),
  );

test('the reader is replaced, with a notification, exactly when a result of its queries changes', async () => {
  const stepArbitrary = fc.tuple(
    fc.array(queryArbitrary, { maxLength: 3 }),
    idArbitrary,
    fc.option(textArbitrary),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary), async (steps) => {
      const database = await createTestDatabase();
      const observable = observeQueries(database);
      const listener = jest.fn();
      observable.subscribe(listener);
      let results = [];
      for (const [queries, id, text] of steps) {
        const reader = observable.getState();
        results.push(...queries.map((query) => [query, query(reader.getLocalTable(DRAFTS))]));
        listener.mockClear();
        await writeDraft(database, id, text);

        const hasChanged = results.some(
          ([query, result]) => query(database.getLocalTable(DRAFTS)) !== result,
        );
        expect(observable.getState() !== reader).toBe(hasChanged);
        if (!hasChanged) continue;
        expect(listener).toHaveBeenCalled();
        results = [];
      }
    }),
    { seed: 22, numRuns: 50 },
  );
});

test('a subscription covers the queries that preceded it, until it ends', async () => {
  const database = await createTestDatabase();
  const observable = observeQueries(database);
  observable.getState().getLocalTable(DRAFTS).get('a');
  const listener = jest.fn();
  const unsubscribe = observable.subscribe(listener);
  await writeDraft(database, 'a', 'x');
  unsubscribe();
  await writeDraft(database, 'a', 'y');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a query that is repeated after a change does not hide that change', async () => {
  const database = await createTestDatabase();
  const observable = observeQueries(database);
  const reader = observable.getState();
  reader.getLocalTable(DRAFTS).get('a');
  await writeDraft(database, 'a', 'x');
  reader.getLocalTable(DRAFTS).get('a');
  expect(observable.getState()).not.toBe(reader);
});
