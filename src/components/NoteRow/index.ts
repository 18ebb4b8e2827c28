export { NotePreview } from './NotePreview';
export { NoteRow } from './NoteRow';
