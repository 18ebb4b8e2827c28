import { getItemWarning, type ResolvedTodo, toCalendarDate } from '@cuemark/domain';
import { dequal } from 'dequal';
import Calendar from 'lucide-react-native/icons/calendar';
import User from 'lucide-react-native/icons/user';
import { memo } from 'react';
import { View } from 'react-native';
import { setTodoDone } from '../../analysis';
import {
  Badge,
  Checkbox,
  NoteTimestampChip,
  SettingsGroup,
  Stack,
  Touchable,
  useAsyncAction,
} from '../../components';
import { useClock } from '../../hooks/useClock';
import { useProgressiveItems } from '../../hooks/useFirstFrame';
import { useServices } from '../../hooks/useServices';
import { formatCalendarDate } from '../../utils/format';
import { FindableText } from './FindableText';
import { useStyles } from './TodoRow.styles';
import type { EditorProps } from './types';

const INITIAL_TODO_COUNT = 7;

interface TodoRowProps extends Pick<EditorProps, 'editor'> {
  noteId: string;
  todo: ResolvedTodo;
}

/** Compared by value, because each edit of a note resolves all of its to-dos anew. */
const TodoRow = memo(function TodoRow({ noteId, editor, todo }: TodoRowProps) {
  const styles = useStyles();
  const { database, dependencies } = useServices();
  const { now, timeZone } = useClock();
  const { text, done, assignee, dueDate } = todo;
  const warning = getItemWarning(todo);
  const isOverdue = !done && dueDate !== null && dueDate < toCalendarDate(now, timeZone);
  const [saveDone] = useAsyncAction((isDone: boolean) => {
    dependencies.ui.triggerHaptic('selection');
    return setTodoDone(database, todo.id, isDone);
  });

  return (
    <View role="listitem" style={styles.row}>
      <Checkbox label={text} labelHidden checked={done} disabled={!editor} onChange={saveDone} />
      <View style={styles.content}>
        <Touchable
          accessibilityHint="Edits this to-do"
          onPress={editor && (() => editor.editLine({ text, target: { kind: 'todo', id: todo.id } }))}
          style={styles.text}
        >
          <FindableText
            line={todo}
            variant="rowTitle"
            color={done ? 'textTertiary' : 'textPrimary'}
            style={done && styles.doneText}
          />
        </Touchable>
        <Stack direction="row" gap="sm" wrap>
          <NoteTimestampChip noteId={noteId} startMs={todo.startMs} />
          {warning ? <Badge tone="warning" label={warning} /> : null}
          {assignee ? <Badge icon={User} label={assignee} /> : null}
          {dueDate ? (
            <Badge
              icon={Calendar}
              tone={isOverdue ? 'error' : 'neutral'}
              label={`${isOverdue ? 'Overdue' : 'Due'} ${formatCalendarDate(dueDate, now)}`}
            />
          ) : null}
        </Stack>
      </View>
    </View>
  );
}, dequal);

export function TodoList({ analysis, editor, todos }: EditorProps & { todos: readonly ResolvedTodo[] }) {
  const shownTodos = useProgressiveItems(todos, INITIAL_TODO_COUNT);
  return (
    <View role="list">
      <SettingsGroup>
        {shownTodos.map((todo) => (
          <TodoRow key={todo.id} noteId={analysis.note.id} editor={editor} todo={todo} />
        ))}
      </SettingsGroup>
    </View>
  );
}
