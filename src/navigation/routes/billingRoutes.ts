import { PaywallScreen } from '../../screens/PaywallScreen';
import { UsageScreen } from '../../screens/UsageScreen';
import type { RouteTable } from './routeTable';

export const billingRoutes = { Paywall: () => PaywallScreen, Usage: () => UsageScreen } satisfies RouteTable;
