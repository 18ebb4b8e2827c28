export { DashboardGuard } from './DashboardGuard';
