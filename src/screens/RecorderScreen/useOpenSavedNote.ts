import { useEffect } from 'react';
import { useToast } from '../../components';
import { useServices } from '../../hooks/useServices';
import { AUTO_SAVE_MESSAGES } from '../../recording';
import type { ScreenProps } from '../../types';

/** Replaces the screen with Note detail when the recording ends, whether by Stop or by a limit. */
export function useOpenSavedNote(navigation: ScreenProps<'Recorder'>['navigation']): void {
  const { recorder, database } = useServices();
  const { showToast } = useToast();
  useEffect(
    () =>
      recorder.store.subscribe(({ noteId, autoSave }, previousState) => {
        if (noteId !== null || previousState.noteId === null || !navigation.isFocused()) return;
        const note = database.getTable('notes').get(previousState.noteId);
        if (!note) return showToast('Nothing was recorded');
        if (note.status === 'recording') return;
        if (autoSave?.noteId === note.id) {
          const { title, message } = AUTO_SAVE_MESSAGES[autoSave.reason];
          showToast(`${title}. ${message}`);
        }
        navigation.replace('NoteDetail', { noteId: note.id });
      }),
    [recorder, database, navigation, showToast],
  );
}
