export { NoteDetailScreen } from './NoteDetailScreen';
