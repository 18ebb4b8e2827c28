import type { CollectionName, CollectionRecord } from '@cuemark/domain';
import type { LocalTableDefinition, Table } from '../storage';
import { useServices } from './useServices';
import { useSubscription } from './useSubscription';

function useTableQuery<Row, Result>(table: Table<Row>, query: (table: Table<Row>) => Result): Result {
  return useSubscription(table, () => query(table));
}

/** All records of a collection, from every workspace. */
export function useRecords<Name extends CollectionName>(name: Name) {
  return useTableQuery(useServices().database.getTable(name), (table) => table.getAll());
}

export function useRecord<Name extends CollectionName>(name: Name, id: string | null | undefined) {
  return useTableQuery(useServices().database.getTable(name), (table) => (id ? table.get(id) : undefined));
}

export function useRecordsBy<Name extends CollectionName, Field extends keyof CollectionRecord<Name>>(
  name: Name,
  field: Field,
  value: CollectionRecord<Name>[Field],
) {
  return useTableQuery(useServices().database.getTable(name), (table) => table.findBy(field, value));
}

export function useLocalRows<Row extends { id: string }>(definition: LocalTableDefinition<Row>) {
  return useTableQuery(useServices().database.getLocalTable(definition), (table) => table.getAll());
}

export function useLocalRow<Row extends { id: string }>(definition: LocalTableDefinition<Row>, id: string) {
  return useTableQuery(useServices().database.getLocalTable(definition), (table) => table.get(id));
}
