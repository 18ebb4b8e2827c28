import type { RouteTable } from './routeTable';

export const syncRoutes = {} satisfies RouteTable;
