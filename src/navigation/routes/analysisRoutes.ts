import type { RouteTable } from './routeTable';

export const analysisRoutes = {} satisfies RouteTable;
