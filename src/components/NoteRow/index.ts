export { NoteRow } from './NoteRow';
