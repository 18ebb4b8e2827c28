export * from './decideSuggestion';
export * from './describeSuggestion';
export * from './extractSuggestions';
export { CUSTOM_FIELD_PREFIX } from './findFieldValues';
export * from './suggestionChanges';
