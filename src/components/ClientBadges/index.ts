export { ClientBadges } from './ClientBadges';
