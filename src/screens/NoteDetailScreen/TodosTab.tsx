import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import {
  MinorEmptyState,
  ProcessingPanel,
  ReminderBanner,
  ScrollContainer,
  SectionHeading,
  Stack,
} from '../../components';
import { useStyles } from './NoteDetailScreen.styles';
import { TodoList } from './TodoRow';
import type { EditorProps } from './types';

/** To-dos are records rather than outputs, so they work offline and before processing. */
export function TodosTab({ analysis, editor }: EditorProps) {
  const styles = useStyles();
  const { note, todos, isEditable } = analysis;
  const addAction = editor && { label: 'Add to-do', icon: Plus, onPress: () => editor.addLine('todo') };

  return (
    <ScrollContainer contentStyle={styles.tabContent}>
      <ProcessingPanel note={note} />
      {todos.length === 0 ? (
        <MinorEmptyState
          icon={ListChecks}
          message={
            note.outputsVersion > 0
              ? 'This recording has no to-dos.'
              : 'Spoken to-dos appear here once this recording is processed.'
          }
          action={addAction}
        />
      ) : (
        <Stack gap="sm">
          <SectionHeading
            title={`${todos.filter(({ done }) => done).length} of ${todos.length} done`}
            action={addAction}
          />
          <TodoList analysis={analysis} editor={editor} todos={todos} />
        </Stack>
      )}
      {isEditable && todos.some(({ done, dueDate }) => !done && dueDate !== null) && (
        <ReminderBanner inset={false} />
      )}
    </ScrollContainer>
  );
}
