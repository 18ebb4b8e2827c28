import type { RouteTable } from './routeTable';

export const captureRoutes = {} satisfies RouteTable;
