import { createNote } from '@cuemark/domain';
import { finalizeRecording } from './finalizeRecording';
import { type RecordingDraft, type RecordingStorage, storeDraft } from './recordingDraft';

const TITLE = 'First seconds of the recording';

/**
 * Saves the audio that precedes a change of format as a note of its own, because formats cannot share one file.
 * Its draft is stored before `stopCapture` flushes the frames, so that recovery can always find them.
 */
export async function saveLeadingAudio(
  storage: RecordingStorage,
  previousDraft: RecordingDraft,
  stopCapture: () => Promise<void>,
): Promise<void> {
  const { database } = storage;
  const notes = database.getTable('notes');
  const recordingNote = notes.get(previousDraft.id);
  if (!recordingNote) return stopCapture();
  const { ownerId, scenario, source, clientId, createdAt, timeZone } = recordingNote;
  const note = createNote({ ownerId, scenario, source, clientId, createdAt, timeZone, status: 'recording' });
  const draft = { ...previousDraft, id: note.id };
  try {
    await storeDraft(storage, draft, (transaction) => transaction.create('notes', note));
  } finally {
    await stopCapture();
  }
  // This removes the note, while it has no title, if no frame appeared.
  await finalizeRecording(storage, draft);
  await database.runTransaction((transaction) => {
    if (notes.get(note.id)) transaction.update('notes', note.id, { title: TITLE });
  });
}
