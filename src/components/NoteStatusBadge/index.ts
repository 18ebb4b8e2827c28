export * from './NoteStatusBadge';
