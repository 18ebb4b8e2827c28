import { ConflictsScreen } from '../../screens/ConflictsScreen';
import { SyncScreen } from '../../screens/SyncScreen';
import type { RouteTable } from './routeTable';

export const syncRoutes = { Sync: () => SyncScreen, Conflicts: () => ConflictsScreen } satisfies RouteTable;
