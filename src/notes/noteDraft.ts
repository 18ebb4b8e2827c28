import {
  createId,
  createNote,
  defineErrors,
  MAX_NOTE_BODY_LENGTH,
  mergeText,
  type Note,
} from '@cuemark/domain';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { LocalDatabase, WriteTransaction } from '../storage';
import type { Clock, Unsubscribe } from '../types';
import { isBlankBody } from './markdownEditing';

export const AUTOSAVE_DELAY_MS = 800;

const createDraftError = defineErrors({
  note_too_long: 'A note holds up to 200,000 characters. Move some of the text to another note.',
});

type DraftFields = Pick<Note, 'title' | 'body'>;

interface DraftState extends DraftFields {
  status: 'unchanged' | 'pending' | 'saved' | 'failed';
  error: unknown;
}

export type NoteDraft = ReturnType<typeof createNoteDraft>;

/**
 * The editor's text with autosave. Changes that arrive by sync are merged into it. When the note does
 * not exist (it is new, or was removed elsewhere), the first save with text creates it. A new note that is
 * emptied is removed.
 */
export function createNoteDraft(database: LocalDatabase, clock: Clock, initialNoteId: string) {
  const notes = database.getTable('notes');
  const mutex = new Mutex();
  let noteId = initialNoteId;
  /** The stored text that the draft was derived from. */
  let base: DraftFields = notes.get(noteId) ?? { title: '', body: '' };
  const isNew = notes.get(noteId) === undefined;
  let isStored = !isNew;
  let saveTimeout: ReturnType<typeof setTimeout> | undefined;
  const store = createStore<DraftState>(() => ({
    title: base.title,
    body: base.body,
    status: 'unchanged',
    error: null,
  }));

  function isDirty(): boolean {
    const { title, body } = store.getState();
    return title !== base.title || body !== base.body;
  }

  function mergeStoredNote() {
    const stored = notes.get(noteId);
    if (!stored || (stored.title === base.title && stored.body === base.body)) return;
    const draft = store.getState();
    const title = draft.title === base.title ? stored.title : draft.title;
    const body = mergeText(base.body, draft.body, stored.body);
    base = stored;
    store.setState({ title, body });
  }

  function writeFields(transaction: WriteTransaction, fields: DraftFields) {
    const isBlank = fields.title.trim() === '' && isBlankBody(fields.body);
    if (notes.get(noteId)) {
      const hasAttachments = () => database.getTable('attachments').findBy('noteId', noteId).length > 0;
      if (isNew && isBlank && !hasAttachments()) return transaction.remove('notes', noteId);
      return transaction.update('notes', noteId, fields);
    }
    if (isBlank) return;
    // The id of a removed note has a tombstone on the server.
    if (isStored) noteId = createId();
    const origin = { ownerId: database.ownerId, createdAt: clock.now(), timeZone: clock.getTimeZone() };
    transaction.create(
      'notes',
      createNote({ id: noteId, scenario: 'memo', source: 'mic', ...origin, ...fields }),
    );
  }

  /** Resolves to false when the write failed; the text stays in the draft. */
  function saveDraft(): Promise<boolean> {
    clearTimeout(saveTimeout);
    saveTimeout = undefined;
    return mutex.runExclusive(async () => {
      if (store.getState().status === 'unchanged') return true;
      let previousBase: DraftFields | undefined;
      try {
        await database.runTransaction((transaction) => {
          mergeStoredNote();
          if (!isDirty()) return;
          const { title, body } = store.getState();
          if (body.length > MAX_NOTE_BODY_LENGTH) {
            throw createDraftError(
              'note_too_long',
              `body length ${body.length} exceeds ${MAX_NOTE_BODY_LENGTH}`,
            );
          }
          // Set before the table announces this write, which is therefore not mistaken for a remote edit.
          previousBase = base;
          base = { title, body };
          writeFields(transaction, base);
        });
        isStored ||= previousBase !== undefined;
        store.setState({ status: isDirty() ? 'pending' : 'saved', error: null });
        return true;
      } catch (error) {
        base = previousBase ?? base;
        store.setState({ status: 'failed', error });
        return false;
      }
    });
  }

  return {
    store,
    saveDraft,
    getNote: () => notes.get(noteId),
    editDraft(changes: Partial<DraftFields>) {
      store.setState({ ...changes, status: 'pending' });
      // Not restarted by later keystrokes, so continuous typing is saved too.
      saveTimeout ??= setTimeout(() => void saveDraft(), AUTOSAVE_DELAY_MS);
    },
    watchStoredNote(): Unsubscribe {
      mergeStoredNote();
      return notes.subscribe((changedIds) => {
        if (changedIds.includes(noteId)) mergeStoredNote();
      });
    },
  };
}
