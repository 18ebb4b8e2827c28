import { createProfile, type Profile, PROFILE_ID } from '@cuemark/domain';
import type { LocalDatabase } from '../storage';
import type { Clock } from '../types';

/** The profile record exists only after its first change. */
export function updateProfile(
  database: LocalDatabase,
  clock: Clock,
  changes: Partial<Profile>,
): Promise<void> {
  return database.runTransaction((transaction) => {
    if (database.getTable('profiles').get(PROFILE_ID)) transaction.update('profiles', PROFILE_ID, changes);
    else transaction.create('profiles', { ...createProfile(database.ownerId, clock.now()), ...changes });
  });
}
