import type { Note } from '@cuemark/domain';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useState } from 'react';
import { type ClipRange, createClipRangeSchema, formatClipRange } from '../../exporting';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';
import { useTranscript } from '../../hooks/useTranscript';
import { formatDuration } from '../../utils/format';
import { Button } from '../Button';
import { Card } from '../Card';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { ShareButton } from './FormatButtons';
import { useStyles } from './ShareSheet.styles';

const TIME_FIELDS = [
  { name: 'startMs', label: 'Start' },
  { name: 'endMs', label: 'End' },
] as const;

type ClipProps = ClipRange & { note: Note };

function ListenButton({ note, startMs, endMs }: ClipProps) {
  const styles = useStyles();
  const { player } = useServices();
  const isPlaying = useObservable(
    player.store,
    ({ noteId, status }) => noteId === note.id && status === 'playing',
  );

  useEffect(
    () =>
      player.store.subscribe(({ noteId, status, positionMs }, previous) => {
        if (noteId === note.id && status === 'playing' && previous.positionMs < endMs && positionMs >= endMs)
          player.pause();
      }),
    [player, note.id, endMs],
  );

  return (
    <Button
      variant="tinted"
      label={isPlaying ? 'Pause' : `Listen (${formatDuration(endMs - startMs)})`}
      icon={isPlaying ? Pause : Play}
      onPress={() => (isPlaying ? player.pause() : player.playAt(note.id, startMs))}
      style={styles.formatButton}
    />
  );
}

function ClipTranscript({ note, startMs, endMs }: ClipProps) {
  const { segments } = useTranscript(note);
  const quotation = segments
    .filter((segment) => segment.endMs > startMs && segment.startMs < endMs)
    .map(({ text }) => text)
    .join(' ');
  if (!quotation) return null;
  return (
    <Card>
      <Text variant="prose">{quotation}</Text>
    </Card>
  );
}

export function ClipForm({ note, initialRange }: { note: Note; initialRange: ClipRange }) {
  const styles = useStyles();
  const { noteSharing } = useServices();
  const [times, setTimes] = useState(() =>
    formatClipRange({ ...initialRange, endMs: Math.min(initialRange.endMs, note.durationMs) }),
  );
  const { data: range, error } = createClipRangeSchema(note.durationMs).safeParse(times);
  return (
    <>
      <Stack direction="row" align="flex-start" gap="md" wrap>
        {TIME_FIELDS.map(({ name, label }) => (
          <Stack key={name} style={styles.timeField}>
            <TextField
              label={label}
              keyboardType="numbers-and-punctuation"
              value={times[name]}
              error={error?.issues.find(({ path }) => path[0] === name)?.message}
              onChangeText={(text) => setTimes({ ...times, [name]: text })}
            />
          </Stack>
        ))}
      </Stack>
      <Stack direction="row" gap="md" wrap>
        {range && <ListenButton note={note} {...range} />}
        <ShareButton
          label="Share clip"
          icon={Share}
          variant="filled"
          disabled={!range}
          onShare={async () => range && noteSharing.shareClip(note, range)}
        />
      </Stack>
      {range && <ClipTranscript note={note} {...range} />}
    </>
  );
}
