import { SyncScreen } from '../../screens/SyncScreen';
import type { RouteTable } from './routeTable';

export const syncRoutes = { Sync: () => SyncScreen } satisfies RouteTable;
