import { DOUBT_LABEL, getNoteTitle, getSpeakerName, needsChecking, TASK_KIND_LABELS } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import { dequal } from 'dequal';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Mic from 'lucide-react-native/icons/mic';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { type AgendaItem, completeItem, describeSchedule, getItemProductId } from '../../clients';
import { useClock } from '../../hooks/useClock';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useWorkspaceById } from '../../hooks/useWorkspace';
import { useIsLargeText } from '../../theme';
import { NoteTimestampChip } from '../AiItems';
import { Checkbox } from '../Checkbox';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useToast } from '../ToastHost';
import { Touchable } from '../Touchable';
import { useAsyncAction } from '../useAsyncAction';
import { useStyles } from './AgendaRow.styles';

interface AgendaRowProps {
  item: AgendaItem;
  onSchedule: (item: AgendaItem) => void;
  /** On the client's own screen, the row omits the client's name. */
  isClientImplied?: boolean;
  trailing?: ReactNode;
}

/** By value, because each change of the agenda recreates its items. `trailing` can be cyclic, so identity decides. */
const arePropsEqual = (previous: AgendaRowProps, next: AgendaRowProps) =>
  previous.trailing === next.trailing && dequal(previous, next);

export const AgendaRow = memo(function AgendaRow({
  item,
  onSchedule,
  isClientImplied = false,
  trailing,
}: AgendaRowProps) {
  const { id, kind, client, note } = item;
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const { database, dependencies } = useServices();
  const { clock, ui } = dependencies;
  const { now } = useClock();
  const workspace = useWorkspaceById(client?.orgId ?? null);
  const product = useRecord('products', getItemProductId(item));
  const { showToast } = useToast();
  const [runUndo] = useAsyncAction((undoCompletion: () => Promise<void>) => undoCompletion());
  const [markDone] = useAsyncAction(async () => {
    ui.triggerHaptic('selection');
    const undoCompletion = await completeItem(database, workspace, item, clock.now());
    showToast(kind === 'follow_up' ? 'Follow-up logged' : 'Marked as done', {
      label: 'Undo',
      onPress: () => runUndo(undoCompletion),
    });
  });

  function openItem() {
    if (item.kind === 'todo') navigation.navigate('NoteDetail', { noteId: item.record.noteId });
    else if (kind !== 'follow_up') navigation.navigate('TaskForm', { taskId: id });
    else if (isClientImplied) navigation.navigate('FollowUpForm', { clientId: id });
    else navigation.navigate('ClientDetail', { clientId: id });
  }

  const isEditable = item.record.ownerId === database.ownerId;
  const title = kind === 'follow_up' && isClientImplied ? 'Follow up' : item.title;
  const schedule = describeSchedule(item, now);
  const details = [
    item.kind === 'todo' && needsChecking(item.record) && DOUBT_LABEL,
    kind === 'appointment' && !product && TASK_KIND_LABELS.appointment,
    !isClientImplied && (client ? !title.includes(client.name) && client.name : note && getNoteTitle(note)),
    !isClientImplied &&
      item.kind === 'todo' &&
      getSpeakerName(item.record.assignee ?? '', note?.speakerNames ?? {}),
    product?.name,
  ];
  const detailText = [...new Set(details)].filter(Boolean).join(' · ');
  return (
    <View role="group" aria-label={title} style={[styles.row, isLargeText && styles.wrappedRow]}>
      <Checkbox label={title} labelHidden checked={false} disabled={!isEditable} onChange={markDone} />
      <Touchable onPress={openItem} style={styles.fill} contentStyle={styles.content}>
        <Text variant="rowTitle" numberOfLines={4}>
          {title}
        </Text>
        {schedule || detailText ? (
          <Text variant="supporting" color="textSecondary" numberOfLines={3}>
            <Text variant="supporting" color={schedule?.isOverdue ? 'error' : 'accent'}>
              {schedule?.text}
            </Text>
            {schedule && detailText ? ` · ${detailText}` : detailText}
          </Text>
        ) : null}
      </Touchable>
      <View
        style={[
          styles.controls,
          !isEditable && styles.readOnlyControls,
          isLargeText && styles.wrappedControls,
        ]}
      >
        {trailing}
        {item.kind !== 'follow_up' && note?.audio && (kind === 'todo' || isClientImplied) && (
          <NoteTimestampChip noteId={note.id} startMs={item.record.startMs} />
        )}
        {kind === 'appointment' && !isClientImplied && (
          <IconButton
            icon={Mic}
            label={`Record ${title}`}
            color="accent"
            onPress={() => navigation.navigate('Recorder', { taskId: id })}
          />
        )}
        {isEditable && (
          <IconButton
            icon={CalendarClock}
            label={`Plan ${title}`}
            color="textSecondary"
            onPress={() => onSchedule(item)}
          />
        )}
      </View>
    </View>
  );
}, arePropsEqual);
