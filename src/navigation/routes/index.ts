import { accountRoutes } from './accountRoutes';
import { analysisRoutes } from './analysisRoutes';
import { assistantRoutes } from './assistantRoutes';
import { billingRoutes } from './billingRoutes';
import { captureRoutes } from './captureRoutes';
import { clientRoutes } from './clientRoutes';
import { noteRoutes } from './noteRoutes';
import { organizationRoutes } from './organizationRoutes';
import type { RouteTable } from './routeTable';
import { syncRoutes } from './syncRoutes';

export const routes: Required<RouteTable> = {
  ...accountRoutes,
  ...analysisRoutes,
  ...assistantRoutes,
  ...billingRoutes,
  ...captureRoutes,
  ...clientRoutes,
  ...noteRoutes,
  ...organizationRoutes,
  ...syncRoutes,
};
