export { CreateOrganizationScreen } from './CreateOrganizationScreen';
