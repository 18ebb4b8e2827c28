import { getNoteTitle, type Note } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import Square from 'lucide-react-native/icons/square';
import { Animated } from 'react-native';
import { useObservable } from '../../hooks/useObservable';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useTransferProgress } from '../../hooks/useTransferProgress';
import { MAX_INLINE_FONT_SCALE, useIsLargeText } from '../../theme';
import { formatOffset } from '../../utils/format';
import { IconButton } from '../IconButton';
import { NoteThumbnail } from '../NoteThumbnail';
import { PlayButton } from '../PlayButton';
import { Stack } from '../Stack';
import { MaxFontScaleContext, Text } from '../Text';
import { Touchable } from '../Touchable';
import { useStyles } from './CompactPlayer.styles';
import { useSwipeToDismiss } from './useSwipeToDismiss';

function StatusLine({ noteId }: { noteId: string }) {
  const progress = useTransferProgress(noteId);
  const label = useObservable(useServices().player.store, ({ status, positionMs }) => {
    if (status === 'failed') return "Can't play · see why";
    if (status === 'loading')
      return progress === null ? 'Loading…' : `Downloading ${Math.round(progress * 100)}%`;
    return `${status === 'playing' ? 'Playing' : 'Paused'} · ${formatOffset(positionMs)}`;
  });
  return (
    <Text variant="caption" color="textSecondary" numberOfLines={1}>
      {label}
    </Text>
  );
}

function PlayerCard({ note }: { note: Note }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const { player } = useServices();
  const { panHandlers, translateX } = useSwipeToDismiss(player.stop);
  const title = getNoteTitle(note);
  return (
    <Animated.View
      {...panHandlers}
      role="region"
      aria-label="Now playing"
      style={[styles.card, { transform: [{ translateX }] }]}
    >
      <Touchable
        accessibilityHint="Opens the note"
        onPress={() => navigation.navigate('NoteDetail', { noteId: note.id })}
        style={styles.link}
        contentStyle={styles.linkContent}
      >
        {!isLargeText && <NoteThumbnail note={note} shape="square" size={40} />}
        <Stack gap="none" style={styles.texts}>
          <MaxFontScaleContext value={MAX_INLINE_FONT_SCALE}>
            <StatusLine noteId={note.id} />
            <Text variant="rowTitle" numberOfLines={1}>
              {title}
            </Text>
          </MaxFontScaleContext>
        </Stack>
      </Touchable>
      <IconButton
        icon={Square}
        label="Stop playback"
        color="textSecondary"
        size={32}
        solid
        onPress={player.stop}
      />
      <PlayButton note={note} size={40} variant="filled" />
    </Animated.View>
  );
}

/** The loaded note's controls outside its own screen; null while nothing is loaded. */
export function CompactPlayer() {
  const noteId = useObservable(useServices().player.store, (state) => state.noteId);
  const note = useRecord('notes', noteId);
  return note ? <PlayerCard note={note} /> : null;
}
