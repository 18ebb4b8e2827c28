import { useEffect } from 'react';
import { useServices } from '../../hooks/useServices';

/** The end of a recording unmounts its fields, so `saveText` runs first while there is unsaved text. */
export function useSaveBeforeStop(hasUnsavedText: boolean, saveText: () => void): void {
  const { recorder } = useServices();
  useEffect(() => {
    if (!hasUnsavedText) return;
    return recorder.store.subscribe((state, previousState) => {
      if (state.status === 'saving' && previousState.status !== 'saving') saveText();
    });
  }, [recorder, hasUnsavedText, saveText]);
}
