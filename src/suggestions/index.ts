export * from './createSuggestions';
export * from './decideSuggestion';
export * from './describeSuggestion';
export * from './resolveClientValues';
export * from './suggestionChanges';
export * from './suggestionForm';
