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
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Card } from '../Card';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { useAsyncAction } from '../useAsyncAction';
import { useStyles } from './ShareSheet.styles';

const TIME_FIELDS = [
  { name: 'startMs', label: 'Start' },
  { name: 'endMs', label: 'End' },
] as const;

interface ClipSheetProps {
  note: Note;
  /** The range that the sheet opens with. */
  range: ClipRange;
  visible: boolean;
  onClose: () => void;
}

function ClipPreview({ note, startMs, endMs }: ClipRange & { note: Note }) {
  const { player } = useServices();
  const { segments } = useTranscript(note);
  const isPlaying = useObservable(
    player.store,
    ({ noteId, status }) => noteId === note.id && status === 'playing',
  );
  const quotation = segments
    .filter((segment) => segment.endMs > startMs && segment.startMs < endMs)
    .map(({ text }) => text)
    .join(' ');

  useEffect(
    () =>
      player.store.subscribe(({ noteId, status, positionMs }, previous) => {
        if (noteId === note.id && status === 'playing' && previous.positionMs < endMs && positionMs >= endMs)
          player.pause();
      }),
    [player, note.id, endMs],
  );

  return (
    <>
      <Button
        variant="tinted"
        label={isPlaying ? 'Pause' : `Listen (${formatDuration(endMs - startMs)})`}
        icon={isPlaying ? Pause : Play}
        onPress={() => (isPlaying ? player.pause() : player.playAt(note.id, startMs))}
      />
      {quotation ? (
        <Card>
          <Text variant="prose">{quotation}</Text>
        </Card>
      ) : null}
    </>
  );
}

function ClipEditor({ note, range, ...sheetProps }: ClipSheetProps) {
  const styles = useStyles();
  const { noteSharing } = useServices();
  const [times, setTimes] = useState(() =>
    formatClipRange({ ...range, endMs: Math.min(range.endMs, note.durationMs) }),
  );
  const { data: clipRange, error } = createClipRangeSchema(note.durationMs).safeParse(times);
  const [shareClip, isBusy] = useAsyncAction(async () => clipRange && noteSharing.shareClip(note, clipRange));
  return (
    <BottomSheet
      {...sheetProps}
      title="Share a clip"
      footer={
        <Button label="Share clip" icon={Share} disabled={!clipRange} busy={isBusy} onPress={shareClip} />
      }
    >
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
      {clipRange && <ClipPreview note={note} {...clipRange} />}
    </BottomSheet>
  );
}

export function ClipSheet(props: ClipSheetProps) {
  return <ClipEditor key={`${props.note.id}/${props.range.startMs}/${props.range.endMs}`} {...props} />;
}
