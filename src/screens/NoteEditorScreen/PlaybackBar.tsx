import type { Note } from '@cuemark/domain';
import { PlayButton, SkipButton, Stack, Text } from '../../components';
import { usePlaybackPosition, usePlaybackStatus } from '../../hooks/usePlayback';
import { formatOffset } from '../../utils/format';
import { useStyles } from './NoteEditorScreen.styles';

/** One row, so that the recording can be paused and rewound with the keyboard open. */
export function PlaybackBar({ note }: { note: Note }) {
  const styles = useStyles();
  const positionMs = usePlaybackPosition(note.id);
  const hasFailed = usePlaybackStatus(note.id) === 'failed';
  return (
    <Stack direction="row" gap="xs" style={styles.playbackBar}>
      <Text variant="mono" color={hasFailed ? 'error' : 'textSecondary'} style={styles.playbackPosition}>
        {hasFailed
          ? "Can't play this audio"
          : `${formatOffset(positionMs)} / ${formatOffset(note.durationMs)}`}
      </Text>
      <SkipButton noteId={note.id} direction="back" />
      <PlayButton note={note} size={36} variant="tinted" />
    </Stack>
  );
}
