import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from './useServices';

/** Opens the client, note or agenda of a tapped reminder. Call it once, in a screen that stays mounted. */
export function useReminderNavigation(): void {
  const { reminders } = useServices().dependencies;
  const navigation = useNavigation();
  useEffect(
    () =>
      reminders.subscribeToTaps((target) => {
        if ('clientId' in target) navigation.navigate('ClientDetail', target);
        else if ('noteId' in target) navigation.navigate('NoteDetail', target);
        else navigation.navigate('Agenda');
      }),
    [reminders, navigation],
  );
}
