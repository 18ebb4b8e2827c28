import type { RouteTable } from './routeTable';

export const billingRoutes = {} satisfies RouteTable;
