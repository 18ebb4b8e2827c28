import type { Unsubscribe } from '../types';
import type { DatabaseReader, LocalDatabase, Table, TableReader } from './localDatabase';

type ChangeSource = Pick<Table<unknown>, 'subscribe'>;

interface TableObservation {
  /** By the arguments of each query. */
  changeChecks: Map<string, () => boolean>;
  unsubscribe: Unsubscribe | undefined;
}

/** A reader of `database` that is replaced when the result of any of its queries changes. For one subscriber. */
export function observeQueries(database: LocalDatabase) {
  const observations = new Map<ChangeSource, TableObservation>();
  let subscriber: (() => void) | undefined;
  let reader = createReader();

  function runQuery<Result>(table: ChangeSource, key: unknown[], query: () => Result): Result {
    const observation = observations.get(table) ?? {
      changeChecks: new Map(),
      unsubscribe: subscriber && table.subscribe(subscriber),
    };
    observations.set(table, observation);
    const result = query();
    const queryId = JSON.stringify(key);
    // Keeps the first result, because a repetition can follow a change that `getState` has not seen yet.
    if (!observation.changeChecks.has(queryId))
      observation.changeChecks.set(queryId, () => query() !== result);
    return result;
  }

  function createTableReader<Row>(table: Table<Row>): TableReader<Row> {
    return {
      get: (id) => runQuery(table, [id], () => table.get(id)),
      getAll: () => runQuery(table, [], () => table.getAll()),
      findBy: (field, value) => runQuery(table, [field, value], () => table.findBy(field, value)),
    };
  }

  function createReader(): DatabaseReader {
    return {
      ownerId: database.ownerId,
      getTable: (name) => createTableReader(database.getTable(name)),
      getLocalTable: (definition) => createTableReader(database.getLocalTable(definition)),
    };
  }

  return {
    getState() {
      const checkMaps = Array.from(observations.values(), ({ changeChecks }) => changeChecks);
      if (checkMaps.some((checks) => [...checks.values()].some((hasChanged) => hasChanged()))) {
        for (const checks of checkMaps) checks.clear();
        reader = createReader();
      }
      return reader;
    },
    subscribe(listener: () => void) {
      subscriber = listener;
      for (const [table, observation] of observations) observation.unsubscribe = table.subscribe(listener);
      return () => {
        subscriber = undefined;
        for (const { unsubscribe } of observations.values()) unsubscribe?.();
      };
    },
  };
}
