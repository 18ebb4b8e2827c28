export { trackNoteChildren } from './noteChildren';
export { createNoteSearch, type NoteSearch } from './noteSearch';
export { createSearchSources, type SearchSource } from './searchSources';
export type { Snippet } from './snippet';
