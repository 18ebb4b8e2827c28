export { MatchSection } from './MatchSection';
