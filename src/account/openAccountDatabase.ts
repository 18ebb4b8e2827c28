import {
  createStorageError,
  type LocalDatabase,
  type LocalDatabaseOptions,
  type LocalTableDefinition,
  openLocalDatabase,
} from '../storage';
import { repairReplica } from '../sync';
import { MIGRATIONS } from './migrations';

const APPLIED_MIGRATIONS: LocalTableDefinition<{ id: string }> = { name: 'appliedMigrations' };

/** Opens the database and applies the `migrations` that it lacks. An unknown one is `database_too_new`. */
export async function openAccountDatabase(
  options: LocalDatabaseOptions,
  migrations = MIGRATIONS,
): Promise<LocalDatabase> {
  const database = await openLocalDatabase(options);
  const appliedMigrations = database.getLocalTable(APPLIED_MIGRATIONS);
  for (const { id } of appliedMigrations.getAll()) {
    if (!migrations.some(({ name }) => name === id))
      throw createStorageError('database_too_new', `The applied migration ${id} is unknown`);
  }
  await repairReplica(database);
  for (const migration of migrations.filter(({ name }) => !appliedMigrations.get(name))) {
    await migration.migrateFiles?.(options.files, database);
    await database.runReplicaTransaction((transaction) => {
      migration.migrateRows?.(transaction, database);
      transaction.setLocal(APPLIED_MIGRATIONS, { id: migration.name });
    });
  }
  return database;
}
