import { isDisplayNameOutdated, PROFILE_ID } from '@cuemark/domain';
import type { LocalDatabase } from '../storage';
import type { SyncEngine } from '../sync';
import type { NetworkMonitor, Unsubscribe } from '../types';
import { createSerialTask } from '../utils/createSerialTask';
import type { OrganizationApi } from './OrganizationApi';

interface DisplayNameSyncDependencies {
  database: LocalDatabase;
  network: NetworkMonitor;
  sync: Pick<SyncEngine, 'flushRecord'>;
  organizationApi: OrganizationApi;
}

/** Colleagues cannot read the user's profile, so a changed name is copied to each membership. */
export function startDisplayNameSync({
  database,
  network,
  sync,
  organizationApi,
}: DisplayNameSyncDependencies): Unsubscribe {
  const profiles = database.getTable('profiles');
  const task = createSerialTask('Display name sync', async () => {
    const displayName = profiles.get(PROFILE_ID)?.displayName;
    if (!displayName || !network.getState().isOnline) return;
    for (const membership of database.getTable('memberships').findBy('userId', database.ownerId)) {
      if (!isDisplayNameOutdated(membership, displayName)) continue;
      await sync.flushRecord('profiles', PROFILE_ID);
      await organizationApi.applyChange(membership.orgId, { kind: 'refresh_display_name' });
    }
  });
  const unsubscribers = [profiles.subscribe(task.schedule), network.subscribe(task.schedule), task.stop];
  task.schedule();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
