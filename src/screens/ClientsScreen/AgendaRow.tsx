import type { CalendarDate } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ListTodo from 'lucide-react-native/icons/list-todo';
import { type AgendaItem, formatDueDate } from '../../clients';
import { Checkbox, SettingsItem, useAsyncAction, useToast } from '../../components';
import { useServices } from '../../hooks/useServices';

interface AgendaRowProps {
  item: AgendaItem;
  today: CalendarDate;
  onOpen?: () => void;
}

export function AgendaRow({ item: { client, todo, dueDate }, today, onOpen }: AgendaRowProps) {
  const { database } = useServices();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const setTodoDone = (todoId: string, done: boolean) =>
    database.runTransaction((transaction) => transaction.update('todos', todoId, { done }));
  const [reopenTodo] = useAsyncAction((todoId: string) => setTodoDone(todoId, false));
  const [completeTodo] = useAsyncAction(async (todoId: string) => {
    await setTodoDone(todoId, true);
    showToast('To-do done', { label: 'Undo', onPress: () => reopenTodo(todoId) });
  });
  const dueText = dueDate && formatDueDate(dueDate, today);

  function openClient() {
    onOpen?.();
    navigation.navigate('ClientDetail', { clientId: client.id });
  }

  return todo ? (
    <SettingsItem
      icon={ListTodo}
      title={todo.text}
      description={[client.name, dueText].filter(Boolean).join(' · ')}
      onPress={openClient}
      trailing={
        <Checkbox label={todo.text} labelHidden checked={false} onChange={() => completeTodo(todo.id)} />
      }
    />
  ) : (
    <SettingsItem
      icon={CalendarClock}
      title={client.name}
      description={`Follow-up ${dueText}`}
      onPress={openClient}
    />
  );
}
