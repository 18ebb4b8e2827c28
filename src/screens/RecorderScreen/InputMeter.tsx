import Mic from 'lucide-react-native/icons/mic';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Badge, Card, Icon, ProgressBar, Stack, Text } from '../../components';
import { useRecorderState } from '../../hooks/useRecorderState';
import { LEVEL_HISTORY_LENGTH, RECORDER_STATUS_LABELS, type RecorderStatus } from '../../recording';
import { type Tone, useReducedMotion, useTheme } from '../../theme';
import { formatOffset } from '../../utils/format';
import { LiveTranscript } from './LiveTranscript';
import { useStyles, WAVEFORM_HEIGHT } from './RecorderScreen.styles';

const BAR_PITCH = 7;
const BAR_WIDTH = 3.5;

const STATUS_TONES: Partial<Record<RecorderStatus, Tone>> = {
  recording: 'error',
  paused: 'warning',
  interrupted: 'warning',
};

/** One vertical stroke per level, newest at the right. */
function createWaveformPath(levels: readonly number[]): string {
  return Array.from({ length: LEVEL_HISTORY_LENGTH }, (_, barIndex) => {
    const level = levels[levels.length - LEVEL_HISTORY_LENGTH + barIndex] ?? 0;
    const height = Math.max(0.1, level ** 2 * (WAVEFORM_HEIGHT - BAR_WIDTH));
    return `M${(barIndex + 0.5) * BAR_PITCH} ${((WAVEFORM_HEIGHT - height) / 2).toFixed(1)}v${height.toFixed(1)}`;
  }).join('');
}

function LevelMeter({ isRecording, isCompact }: { isRecording: boolean; isCompact: boolean }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const levels = useRecorderState((state) => state.levels);
  const color = isRecording ? 'recordingIndicator' : 'outline';
  return (
    <>
      {!isMotionReduced && !isCompact && (
        <View aria-hidden style={styles.waveform}>
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${LEVEL_HISTORY_LENGTH * BAR_PITCH} ${WAVEFORM_HEIGHT}`}
          >
            <Path
              d={createWaveformPath(levels)}
              stroke={colors[color]}
              strokeWidth={BAR_WIDTH}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      )}
      <Stack direction="row" justify="center" gap="sm">
        <Icon icon={Mic} size={16} color="textTertiary" />
        <View style={styles.levelBar}>
          <ProgressBar label="Input level" progress={isRecording ? (levels.at(-1) ?? 0) : 0} color={color} />
        </View>
      </Stack>
    </>
  );
}

/** With `liveNoteId`, that recording's live transcript replaces the waveform. */
export function InputMeter({ liveNoteId }: { liveNoteId: string | undefined }) {
  const styles = useStyles();
  const status = useRecorderState((state) => state.status);
  const position = useRecorderState((state) => formatOffset(state.positionMs));
  return (
    <Card style={liveNoteId ? styles.liveMeter : styles.meter}>
      <Stack direction="row" justify="center">
        <Badge label={RECORDER_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
      </Stack>
      <Text role="timer" variant="timer" align="center" numberOfLines={1} adjustsFontSizeToFit>
        {position}
      </Text>
      <LevelMeter isRecording={status === 'recording'} isCompact={liveNoteId !== undefined} />
      {liveNoteId ? (
        <LiveTranscript noteId={liveNoteId} />
      ) : (
        <Text variant="supporting" color="textTertiary" align="center">
          {status === 'idle' ? 'Let everyone know before you record.' : 'Saved on this phone as you go.'}
        </Text>
      )}
    </Card>
  );
}
