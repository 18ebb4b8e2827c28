import { type Chapter, hasErrorCode, type Note, SECOND_MS } from '@cuemark/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';
import { useTransferProgress } from '../../hooks/useTransferProgress';
import { PLAYBACK_RATES, SKIP_INTERVAL_MS } from '../../playback';
import { MAX_INLINE_FONT_SCALE } from '../../theme';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { ActionSheet } from '../ActionSheet';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { PlayButton } from '../PlayButton';
import { ProgressBar } from '../Progress';
import { MaxFontScaleContext, Text } from '../Text';
import { ListeningOptions } from './ListeningOptions';
import { MarkerButton } from './MarkerButton';
import { useStyles } from './NotePlayer.styles';
import { Scrubber } from './Scrubber';

const SKIP_SECONDS = SKIP_INTERVAL_MS / SECOND_MS;

export function SkipButton({ noteId, direction }: { noteId: string; direction: 'back' | 'forward' }) {
  const styles = useStyles();
  const { player } = useServices();
  const isBack = direction === 'back';
  return (
    <View style={styles.skip}>
      <IconButton
        icon={isBack ? RotateCcw : RotateCw}
        label={`${isBack ? 'Rewind' : 'Skip'} ${SKIP_SECONDS} seconds`}
        size={54}
        color="textSecondary"
        onPress={() => player.skipBy(noteId, isBack ? -SKIP_INTERVAL_MS : SKIP_INTERVAL_MS)}
      />
      <View aria-hidden style={styles.skipOverlay}>
        <Text variant="label" color="textSecondary" allowFontScaling={false} style={styles.skipLabel}>
          {SKIP_SECONDS}
        </Text>
      </View>
    </View>
  );
}

function PlayerNotice({ note }: { note: Note }) {
  const styles = useStyles();
  const error = useObservable(useServices().player.store, (state) =>
    state.noteId === note.id ? state.error : null,
  );
  const transferProgress = useTransferProgress(note.id);
  // A transfer of audio that is already on the server is a download.
  if (transferProgress !== null && note.remoteUrl !== null) {
    return (
      <View style={styles.notice}>
        <Text
          variant="caption"
          color="textSecondary"
        >{`Downloading audio · ${Math.round(transferProgress * 100)}%`}</Text>
        <ProgressBar label="Audio download" progress={transferProgress} />
      </View>
    );
  }
  return error ? (
    <Text role="alert" variant="supporting" color="error" style={styles.notice}>
      {hasErrorCode(error, 'network_unavailable')
        ? "This audio isn't on this device yet. Go online to play it."
        : getErrorMessage(error, "This recording couldn't be opened.")}
    </Text>
  ) : null;
}

function TransportControls({ note }: { note: Note }) {
  const styles = useStyles();
  const { player } = useServices();
  const rate = useObservable(player.store, (state) => state.rate);
  const [isRateSheetVisible, setIsRateSheetVisible] = useState(false);
  return (
    <>
      <View style={styles.controls}>
        <View style={styles.leadingSide}>
          <MarkerButton note={note} />
        </View>
        <SkipButton noteId={note.id} direction="back" />
        <PlayButton note={note} size={56} variant="filled" />
        <SkipButton noteId={note.id} direction="forward" />
        <View style={styles.side}>
          <Chip
            label={`${rate}×`}
            aria-label={`Speed ${rate}×`}
            onPress={() => setIsRateSheetVisible(true)}
          />
        </View>
      </View>
      <ActionSheet
        visible={isRateSheetVisible}
        title="Playback speed"
        onClose={() => setIsRateSheetVisible(false)}
        actions={PLAYBACK_RATES.map((option) => ({
          label: `${option}×`,
          selected: option === rate,
          onPress: () => player.setRate(option),
        }))}
      />
    </>
  );
}

interface NotePlayerProps {
  note: Note;
  chapters: readonly Chapter[];
  /** One row, which leaves the screen to the text. */
  isCompact: boolean;
  onCompactChange: (isCompact: boolean) => void;
}

export const NotePlayer = memo(function NotePlayer({
  note,
  chapters,
  isCompact,
  onCompactChange,
}: NotePlayerProps) {
  const styles = useStyles();
  const sizeButton = (
    <View style={styles.sizeButton}>
      <IconButton
        icon={isCompact ? ChevronUp : ChevronDown}
        label={isCompact ? 'Expand player' : 'Shrink player'}
        color="textSecondary"
        onPress={() => onCompactChange(!isCompact)}
      />
    </View>
  );
  return (
    <MaxFontScaleContext value={MAX_INLINE_FONT_SCALE}>
      <View role="region" aria-label="Player" style={styles.player}>
        <PlayerNotice note={note} />
        {!isCompact && note.transcriptVersion > 0 && (
          <View style={styles.options}>
            <ListeningOptions note={note} chapters={chapters} />
            {sizeButton}
          </View>
        )}
        <View style={styles.scrubberRow}>
          {isCompact && <PlayButton note={note} size={44} variant="filled" />}
          <Scrubber note={note} chapters={chapters} />
          {isCompact && sizeButton}
        </View>
        {!isCompact && <TransportControls note={note} />}
      </View>
    </MaxFontScaleContext>
  );
});
