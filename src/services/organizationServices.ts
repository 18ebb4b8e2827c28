import { startDeferredLookups } from '../duplicates';
import { OrganizationApi, startDisplayNameSync } from '../organizations';
import type { AccountContext } from './accountContext';
import type { SyncServices } from './syncServices';

export interface OrganizationServices {
  organizationApi: OrganizationApi;
}

export function createOrganizationServices({
  dependencies: { network },
  server,
  database,
  sync,
  onDispose,
}: AccountContext & SyncServices): OrganizationServices {
  const organizationApi = new OrganizationApi(server, network, sync);
  onDispose(startDisplayNameSync({ database, network, sync, organizationApi }));
  onDispose(startDeferredLookups({ database, network, organizationApi }));
  return { organizationApi };
}
