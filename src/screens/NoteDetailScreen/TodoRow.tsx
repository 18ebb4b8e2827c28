import { getItemWarning, type ResolvedTodo, toCalendarDate } from '@cuemark/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import User from 'lucide-react-native/icons/user';
import { View } from 'react-native';
import { setTodoDone } from '../../analysis';
import { Badge, Checkbox, NoteTimestampChip, Stack, Text, Touchable, useAsyncAction } from '../../components';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';
import { useServices } from '../../hooks/useServices';
import { useIsLargeText } from '../../theme';
import { formatCalendarDate } from '../../utils/format';
import { useStyles } from './TodoRow.styles';

export function TodoRow({
  analysis: { note, isEditable },
  todo,
  onEdit,
}: AnalysisProps & { todo: ResolvedTodo; onEdit: () => void }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { database, dependencies } = useServices();
  const { clock, ui } = dependencies;
  const { text, done, assignee, dueDate } = todo;
  const warning = getItemWarning(todo);
  const isOverdue = !done && dueDate !== null && dueDate < toCalendarDate(clock.now(), clock.getTimeZone());
  const [saveDone] = useAsyncAction((isDone: boolean) => {
    ui.triggerHaptic('selection');
    return setTodoDone(database, todo.id, isDone);
  });

  return (
    <View role="listitem" style={[styles.row, isLargeText && styles.wrappedRow]}>
      <Checkbox label={text} labelHidden checked={done} disabled={!isEditable} onChange={saveDone} />
      <Touchable
        accessibilityHint="Edits this to-do"
        onPress={isEditable ? onEdit : undefined}
        style={styles.fill}
        contentStyle={styles.content}
      >
        <Text
          variant="rowTitle"
          color={done ? 'textTertiary' : 'textPrimary'}
          style={done && styles.doneText}
        >
          {text}
        </Text>
        {assignee || dueDate || warning ? (
          <Stack direction="row" gap="sm" wrap>
            {warning ? <Badge tone="warning" label={warning} /> : null}
            {assignee ? <Badge icon={User} label={assignee} /> : null}
            {dueDate ? (
              <Badge
                icon={Calendar}
                tone={isOverdue ? 'error' : 'neutral'}
                label={`${isOverdue ? 'Overdue' : 'Due'} ${formatCalendarDate(dueDate, clock.now())}`}
              />
            ) : null}
          </Stack>
        ) : null}
      </Touchable>
      <View style={isLargeText ? styles.wrappedChip : styles.chip}>
        <NoteTimestampChip noteId={note.id} startMs={todo.startMs} />
      </View>
    </View>
  );
}
