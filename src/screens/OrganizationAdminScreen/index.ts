export { OrganizationAdminScreen } from './OrganizationAdminScreen';
