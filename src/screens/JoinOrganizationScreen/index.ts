export { JoinOrganizationScreen } from './JoinOrganizationScreen';
