import {
  applyVocabularyChange,
  createProfile,
  type Profile,
  PROFILE_ID,
  type VocabularyChange,
} from '@cuemark/domain';
import type { LocalDatabase, WriteTransaction } from '../storage';
import type { Clock } from '../types';

/** The profile record exists only after its first change. */
function stageProfileUpdate(
  database: LocalDatabase,
  transaction: WriteTransaction,
  clock: Clock,
  changes: Partial<Profile>,
): void {
  if (database.getTable('profiles').get(PROFILE_ID)) transaction.update('profiles', PROFILE_ID, changes);
  else transaction.create('profiles', { ...createProfile(database.ownerId, clock.now()), ...changes });
}

export function updateProfile(
  database: LocalDatabase,
  clock: Clock,
  changes: Partial<Profile>,
): Promise<void> {
  return database.runTransaction((transaction) => stageProfileUpdate(database, transaction, clock, changes));
}

export function stageVocabularyChange(
  database: LocalDatabase,
  transaction: WriteTransaction,
  clock: Clock,
  change: VocabularyChange,
): void {
  const vocabulary = database.getTable('profiles').get(PROFILE_ID)?.vocabulary ?? [];
  stageProfileUpdate(database, transaction, clock, { vocabulary: applyVocabularyChange(vocabulary, change) });
}
