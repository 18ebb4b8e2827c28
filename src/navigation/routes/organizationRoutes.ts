import type { RouteTable } from './routeTable';

export const organizationRoutes = {} satisfies RouteTable;
