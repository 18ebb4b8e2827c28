import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import { useCallback, useEffect, useRef, useState } from 'react';
import { IconButton, TextField, useToast } from '../../components';
import { useServices } from '../../hooks/useServices';
import { AUTOSAVE_DELAY_MS } from '../../notes';
import { saveTypedLine } from '../../recording';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { runInBackground } from '../../utils/logError';
import { useSaveBeforeStop } from './useSaveBeforeStop';

/** A line takes the time of its first character, however long it takes to type. */
export function NotepadField({ noteId }: { noteId: string }) {
  const { recorder, database } = useServices();
  const { showErrorToast } = useToast();
  const [text, setText] = useState('');
  // Stop and unmounting can follow each other without a render, and must save the line once.
  const lineRef = useRef({ atMs: 0, text: '' });
  const draftTimeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function saveDraft() {
    draftTimeoutRef.current = undefined;
    runInBackground(
      'Saving the notepad',
      saveTypedLine(database, noteId, lineRef.current, { isDraft: true }),
    );
  }

  function changeText(newText: string) {
    const { atMs, text: previousText } = lineRef.current;
    lineRef.current = {
      atMs: previousText.trim() ? atMs : recorder.store.getState().positionMs,
      text: newText,
    };
    setText(newText);
    draftTimeoutRef.current ??= setTimeout(saveDraft, AUTOSAVE_DELAY_MS);
  }

  const saveLine = useCallback(() => {
    const line = lineRef.current;
    if (!line.text.trim()) return;
    clearTimeout(draftTimeoutRef.current);
    draftTimeoutRef.current = undefined;
    lineRef.current = { ...line, text: '' };
    setText('');
    saveTypedLine(database, noteId, line).catch((error: unknown) => {
      lineRef.current = { ...line, text: `${line.text} ${lineRef.current.text}` };
      setText(lineRef.current.text);
      showErrorToast(getErrorMessage(error));
    });
  }, [database, noteId, showErrorToast]);
  useSaveBeforeStop(text !== '', saveLine);
  useEffect(() => saveLine, [saveLine]);

  return (
    <TextField
      label="Notepad"
      placeholder="Each line remembers its moment"
      value={text}
      onChangeText={changeText}
      onSubmitEditing={saveLine}
      // react-native-web lacks `submitBehavior`.
      blurOnSubmit={false}
      returnKeyType="next"
      trailing={text.trim() ? <IconButton icon={CornerDownLeft} label="Add line" onPress={saveLine} /> : null}
    />
  );
}
