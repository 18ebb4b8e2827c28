export { ConflictBanner } from './ConflictBanner';
