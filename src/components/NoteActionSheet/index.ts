export { NoteActionSheet } from './NoteActionSheet';
