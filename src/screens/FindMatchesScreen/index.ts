export { FindMatchesScreen } from './FindMatchesScreen';
