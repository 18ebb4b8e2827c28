export { NoteSuggestions } from './NoteSuggestions';
