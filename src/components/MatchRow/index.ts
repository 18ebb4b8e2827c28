export { MatchRow } from './MatchRow';
