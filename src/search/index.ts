export { trackNoteChildren } from './noteChildren';
export { createNoteSearch, type NoteSearch } from './noteSearch';
export { createSearchSources, type SearchSource } from './searchSources';
export { findPhrase, type Snippet, type TextRange } from './snippet';
