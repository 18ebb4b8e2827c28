export { SuggestionList } from './SuggestionList';
