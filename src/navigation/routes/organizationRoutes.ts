import { AssignClientsScreen } from '../../screens/AssignClientsScreen';
import { CreateOrganizationScreen } from '../../screens/CreateOrganizationScreen';
import { DashboardScreen } from '../../screens/DashboardScreen';
import { JoinOrganizationScreen } from '../../screens/JoinOrganizationScreen';
import { MemberWeekScreen } from '../../screens/MemberWeekScreen';
import { OrganizationAdminScreen } from '../../screens/OrganizationAdminScreen';
import { OrganizationsScreen } from '../../screens/OrganizationsScreen';
import type { RouteTable } from './routeTable';

export const organizationRoutes = {
  AssignClients: () => AssignClientsScreen,
  CreateOrganization: () => CreateOrganizationScreen,
  Dashboard: () => DashboardScreen,
  JoinOrganization: () => JoinOrganizationScreen,
  MemberWeek: () => MemberWeekScreen,
  OrganizationAdmin: () => OrganizationAdminScreen,
  Organizations: () => OrganizationsScreen,
} satisfies RouteTable;
