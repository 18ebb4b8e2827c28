import type { CalendarDate, Client } from '@cuemark/domain';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { getAgenda, getDueItems } from '../../clients';
import { BottomSheet, ReminderBanner, SettingsGroup, SettingsItem, VirtualList } from '../../components';
import { useRecords } from '../../hooks/useRecords';
import { AgendaRow } from './AgendaRow';
import { useStyles } from './ClientsScreen.styles';

const PREVIEW_COUNT = 3;

interface TodaySectionProps {
  clients: readonly Client[];
  userId: string;
  today: CalendarDate;
}

export function TodaySection({ clients, userId, today }: TodaySectionProps) {
  const styles = useStyles();
  const notes = useRecords('notes');
  const todos = useRecords('todos');
  const items = useMemo(
    () => getDueItems(getAgenda({ userId, clients, notes, todos }), today),
    [userId, clients, notes, todos, today],
  );
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);

  return (
    <>
      {items.length > 0 && (
        <View role="region" aria-label="Today" style={styles.today}>
          <SettingsGroup title="Today">
            {items.slice(0, PREVIEW_COUNT).map((item) => (
              <AgendaRow key={item.id} item={item} today={today} />
            ))}
            {items.length > PREVIEW_COUNT && (
              <SettingsItem title={`Show all ${items.length}`} onPress={() => setIsSheetVisible(true)} />
            )}
          </SettingsGroup>
        </View>
      )}
      <ReminderBanner />
      <BottomSheet visible={isSheetVisible} title="Today" onClose={closeSheet} scroll={false} padded={false}>
        <VirtualList
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <AgendaRow item={item} today={today} onOpen={closeSheet} />}
        />
      </BottomSheet>
    </>
  );
}
