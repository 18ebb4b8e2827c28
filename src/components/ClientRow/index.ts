export { ClientRow } from './ClientRow';
