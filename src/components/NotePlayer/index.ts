export { NotePlayer, SkipButton } from './NotePlayer';
