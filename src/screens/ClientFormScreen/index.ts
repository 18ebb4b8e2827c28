export { ClientFormScreen } from './ClientFormScreen';
