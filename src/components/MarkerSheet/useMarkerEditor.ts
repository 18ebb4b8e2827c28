import type { Marker } from '@cuemark/domain';
import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { addMarker, removeMarker } from '../../recording';
import { useToast } from '../ToastHost';
import { useAsyncAction } from '../useAsyncAction';
import { useUiAdapters } from '../useUiAdapters';

/** A new marker has no `id`. */
type MarkerTarget = Omit<Marker, 'id'> & { id?: string };

const EMPTY_MARKER: MarkerTarget = { kind: 'text', atMs: 0, text: '' };

export type MarkerEditor = ReturnType<typeof useMarkerEditor>;

/** The state of a `MarkerSheet`. */
export function useMarkerEditor(noteId: string) {
  const { database } = useServices();
  const uiAdapters = useUiAdapters();
  const { showToast } = useToast();
  const [isVisible, setIsVisible] = useState(false);
  const [marker, setMarker] = useState(EMPTY_MARKER);
  const [text, setText] = useState('');
  const closeSheet = () => setIsVisible(false);

  function openMarker(target: MarkerTarget) {
    setMarker(target);
    setText(target.text);
    setIsVisible(true);
  }

  const [saveMarker, isSaving] = useAsyncAction(async () => {
    await addMarker(database, noteId, { ...marker, text: text.trim() }, marker.id);
    uiAdapters.triggerHaptic('success');
    closeSheet();
  });
  const [restoreMarker] = useAsyncAction((target: MarkerTarget) => addMarker(database, noteId, target));
  const [deleteMarker] = useAsyncAction(async (markerId: string) => {
    await removeMarker(database, noteId, markerId);
    closeSheet();
    showToast('Marker deleted', { label: 'Undo', onPress: () => restoreMarker(marker) });
  });

  return {
    marker,
    text,
    isVisible,
    isSaving,
    hasUnsavedText: isVisible && text.trim() !== marker.text,
    setText,
    openMarker,
    openNewMarker: (atMs: number) => openMarker({ ...EMPTY_MARKER, atMs }),
    saveMarker,
    deleteMarker,
    closeSheet,
  };
}
