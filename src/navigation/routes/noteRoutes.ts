import type { RouteTable } from './routeTable';

export const noteRoutes = {} satisfies RouteTable;
