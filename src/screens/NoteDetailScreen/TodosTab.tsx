import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import {
  MinorEmptyState,
  ProcessingPanel,
  ReminderBanner,
  ScrollContainer,
  SectionHeading,
  SettingsGroup,
  Stack,
} from '../../components';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';
import { useServices } from '../../hooks/useServices';
import { useStyles } from './NoteDetailScreen.styles';
import { TodoRow } from './TodoRow';
import { TodoSheet, type TodoTarget } from './TodoSheet';
import { useSheetTarget } from './useSheetTarget';

/** To-dos are records rather than outputs, so they work offline and before processing. */
export function TodosTab({ analysis }: AnalysisProps) {
  const styles = useStyles();
  const { player } = useServices();
  const { note, todos, isEditable } = analysis;
  const sheet = useSheetTarget<TodoTarget>();

  const openNewTodo = () => sheet.open({ startMs: Math.round(player.getPosition(note.id)) });
  const addAction = isEditable ? { label: 'Add to-do', icon: Plus, onPress: openNewTodo } : undefined;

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
          <View role="list">
            <SettingsGroup>
              {todos.map((todo) => (
                <TodoRow
                  key={todo.id}
                  analysis={analysis}
                  todo={todo}
                  onEdit={() => sheet.open({ todo, startMs: todo.startMs })}
                />
              ))}
            </SettingsGroup>
          </View>
        </Stack>
      )}
      {isEditable && todos.some(({ done, dueDate }) => !done && dueDate !== null) && (
        <ReminderBanner inset={false} />
      )}
      {sheet.props && <TodoSheet key={sheet.key} {...sheet.props} analysis={analysis} />}
    </ScrollContainer>
  );
}
