import type { TranscriptSegment } from '@cuemark/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import Gavel from 'lucide-react-native/icons/gavel';
import Highlighter from 'lucide-react-native/icons/highlighter';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Scissors from 'lucide-react-native/icons/scissors';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { View } from 'react-native';
import { isHighlighted, toggleHighlight } from '../../analysis';
import {
  type Action,
  BottomSheet,
  IconButton,
  SectionHeading,
  Stack,
  Text,
  Thumbnail,
  Touchable,
  useAsyncAction,
  useToast,
} from '../../components';
import { useServices } from '../../hooks/useServices';
import type { TargetSheetProps } from '../../hooks/useSheetTarget';
import { useIsLargeText } from '../../theme';
import { formatOffset } from '../../utils/format';
import { useStyles } from './Transcript.styles';
import type { EditorProps } from './types';

const LINE_KINDS = [
  { kind: 'todo', label: 'To-do', icon: ListChecks },
  { kind: 'decision', label: 'Decision', icon: Gavel },
  { kind: 'summary', label: 'Summary line', icon: ScrollText },
  { kind: 'chapter', label: 'Chapter', icon: ListOrdered },
] as const;

interface SegmentActionSheetProps extends EditorProps, TargetSheetProps<TranscriptSegment> {
  onCorrect: (segment: TranscriptSegment) => void;
  onClip: (segment: TranscriptSegment) => void;
  onComment: (atMs: number) => void;
}

function ActionTiles({ actions, onClose }: { actions: readonly Required<Action>[]; onClose: () => void }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Stack direction="row" align="stretch" gap="none" wrap>
      {actions.map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          onPress={() => {
            onClose();
            onPress();
          }}
          style={[styles.tile, isLargeText && styles.wideTile]}
          contentStyle={styles.tileContent}
        >
          <Thumbnail icon={icon} shape="circle" size={44} tone="accent" />
          <Text variant="caption" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </Stack>
  );
}

export function SegmentActionSheet({
  analysis,
  editor,
  target,
  onCorrect,
  onClip,
  onComment,
  ...sheetProps
}: SegmentActionSheetProps) {
  const styles = useStyles();
  const { note, segments, hasNotes } = analysis;
  const { database, dependencies } = useServices();
  const { showToast } = useToast();
  const [index, setIndex] = useState(() => segments.findIndex(({ id }) => id === target.id));
  const segment = segments[index] ?? target;
  const [copyText] = useAsyncAction(() =>
    dependencies.system.copyText(segment.text).then(() => showToast('Copied')),
  );
  const [saveHighlight] = useAsyncAction(() => toggleHighlight(database, note.id, segment));

  const actions = [
    editor && { label: 'Correct', icon: Pencil, onPress: () => onCorrect(segment) },
    { label: 'Copy', icon: Copy, onPress: copyText },
    note.audio && { label: 'Share clip', icon: Scissors, onPress: () => onClip(segment) },
    note.orgId ? { label: 'Comment', icon: MessageSquare, onPress: () => onComment(segment.startMs) } : null,
    editor && {
      label: isHighlighted(note.markers, segment) ? 'Remove highlight' : 'Highlight',
      icon: Highlighter,
      onPress: saveHighlight,
    },
  ].flatMap((action) => action ?? []);

  return (
    <BottomSheet {...sheetProps} title={`${segment.speaker} · ${formatOffset(segment.startMs)}`}>
      <View style={styles.quotation}>
        <IconButton
          icon={ChevronLeft}
          label="Previous line"
          size={36}
          disabled={index <= 0}
          onPress={() => setIndex(index - 1)}
        />
        <Text aria-live="polite" variant="prose" numberOfLines={4} style={styles.fill}>
          {segment.text}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next line"
          size={36}
          disabled={index >= segments.length - 1}
          onPress={() => setIndex(index + 1)}
        />
      </View>
      {segment.isDoubtful && (
        <Text variant="supporting" color="textSecondary" align="center">
          This line was unclear, so the AI notes leave it out.
        </Text>
      )}
      <ActionTiles actions={actions} onClose={sheetProps.onClose} />
      {editor && (
        <Stack gap="xs">
          <SectionHeading title="Make it a" />
          <ActionTiles
            actions={LINE_KINDS.filter(({ kind }) => hasNotes || kind === 'todo').map(
              ({ kind, ...action }) => ({
                ...action,
                onPress: () => editor.addLine(kind, segment),
              }),
            )}
            onClose={sheetProps.onClose}
          />
        </Stack>
      )}
    </BottomSheet>
  );
}
