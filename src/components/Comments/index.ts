export { ClientComments } from './ClientComments';
export { NoteComments, NoteCommentSheet } from './NoteComments';
export { UnreadComments } from './UnreadComments';
