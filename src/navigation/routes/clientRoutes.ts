import type { RouteTable } from './routeTable';

export const clientRoutes = {} satisfies RouteTable;
