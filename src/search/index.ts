export { createNoteSearch, type NoteSearch } from './noteSearch';
export { createSearchSources } from './searchSources';
export type { Snippet } from './snippet';
