import { createId } from '@cuemark/domain';
import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { DISCARD_CONFIRMATION, useAsyncAction, useConfirm } from '../../components';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';
import { createNoteDraft, type NoteDraft } from '../../notes';

/** A draft that is also saved when the app leaves the foreground and before the screen closes. */
export function useNoteDraft(existingNoteId: string | undefined): NoteDraft {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { database, dependencies } = useServices();
  const [newNoteId] = useState(createId);
  const noteId = existingNoteId ?? newNoteId;
  const draft = useMemo(
    () => createNoteDraft(database, dependencies.clock, noteId),
    [database, dependencies, noteId],
  );
  const isUnsaved = useObservable(draft.store, ({ status }) => status === 'pending' || status === 'failed');

  useEffect(() => draft.watchStoredNote(), [draft]);
  useEffect(() => dependencies.lifecycle.subscribe(() => void draft.saveDraft()), [dependencies, draft]);

  const [saveAndLeave] = useAsyncAction(async (action: NavigationAction) => {
    if ((await draft.saveDraft()) || (await confirm(DISCARD_CONFIRMATION))) navigation.dispatch(action);
  });
  usePreventRemove(isUnsaved, ({ data }) => saveAndLeave(data.action));

  return draft;
}
