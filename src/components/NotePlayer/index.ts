export { NotePlayer } from './NotePlayer';
