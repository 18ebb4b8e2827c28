import { MarkerSheet, SettingsGroup, useMarkerEditor } from '../../components';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';
import { useServices } from '../../hooks/useServices';
import { MarkerRow } from './TimelineRows';

export function MarkerGroup({ analysis: { note, isEditable } }: AnalysisProps) {
  const { player } = useServices();
  const editor = useMarkerEditor(note.id);
  return (
    <>
      {note.markers.length > 0 && (
        <SettingsGroup title="Markers">
          {note.markers.map((marker) => (
            <MarkerRow
              key={marker.id}
              marker={marker}
              onPlay={(startMs) => player.playAt(note.id, startMs)}
              onEdit={isEditable ? editor.openMarker : undefined}
            />
          ))}
        </SettingsGroup>
      )}
      <MarkerSheet editor={editor} />
    </>
  );
}
