import { createStyles } from '../../theme';

export const WAVEFORM_HEIGHT = 88;
const MIN_LIVE_TEXT_HEIGHT = 168;
const RECORD_BUTTON_SIZE = 72;

export const useStyles = createStyles((theme) => ({
  chips: { marginHorizontal: -theme.spacing.lg },
  levelBar: { width: 96 },
  meter: { flexGrow: 1, justifyContent: 'center', gap: theme.spacing.lg },
  liveMeter: { flexGrow: 1, gap: theme.spacing.sm },
  liveTranscript: { flexGrow: 1, marginTop: theme.spacing.xs },
  liveText: {
    flexGrow: 1,
    height: MIN_LIVE_TEXT_HEIGHT,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: theme.colors.divider,
  },
  liveParagraphs: { gap: theme.spacing.md, paddingVertical: theme.spacing.md },
  waveform: { height: WAVEFORM_HEIGHT },
  controls: { flexDirection: 'row', alignItems: 'flex-start' },
  controlGroup: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  control: { alignItems: 'center', flexShrink: 1, gap: theme.spacing.xs },
  controlButton: { height: RECORD_BUTTON_SIZE, justifyContent: 'center' },
  recordButton: {
    width: RECORD_BUTTON_SIZE,
    height: RECORD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.capsule,
    backgroundColor: theme.colors.recordingIndicator,
    boxShadow: theme.shadows.player,
  },
}));
