import { AttachmentScreen } from '../../screens/AttachmentScreen';
import { NoteDetailScreen } from '../../screens/NoteDetailScreen';
import { NoteEditorScreen } from '../../screens/NoteEditorScreen';
import { NotesScreen } from '../../screens/NotesScreen';
import { TrashScreen } from '../../screens/TrashScreen';
import type { RouteTable } from './routeTable';

export const noteRoutes = {
  Notes: () => NotesScreen,
  NoteDetail: () => NoteDetailScreen,
  NoteEditor: () => NoteEditorScreen,
  Attachment: () => AttachmentScreen,
  Trash: () => TrashScreen,
} satisfies RouteTable;
