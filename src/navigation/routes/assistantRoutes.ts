import type { RouteTable } from './routeTable';

export const assistantRoutes = {} satisfies RouteTable;
