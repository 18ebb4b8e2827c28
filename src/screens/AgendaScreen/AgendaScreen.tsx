import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Contact from 'lucide-react-native/icons/contact';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import type { AgendaItem, AgendaSection } from '../../clients';
import {
  AgendaRow,
  Button,
  EmptyState,
  FloatingButton,
  Header,
  MediaBars,
  ReminderBanner,
  Screen,
  SectionHeading,
  useAgendaSheet,
  useHasActiveMedia,
  VirtualList,
} from '../../components';
import { useAgenda } from '../../hooks/useAgenda';
import type { ScreenProps } from '../../types';
import { useStyles } from './AgendaScreen.styles';

/** A backlog must not push Today off the screen. */
const INITIAL_OVERDUE_COUNT = 4;
const PAGE_SIZE = 25;

type ListEntry =
  | AgendaItem
  | { kind: 'heading'; id: string; section: AgendaSection }
  | { kind: 'more'; id: string; section: AgendaSection; visibleCount: number };

export function AgendaScreen({ navigation }: ScreenProps<'Agenda'>) {
  const styles = useStyles();
  const sections = useAgenda();
  const hasActiveMedia = useHasActiveMedia();
  const [visibleCounts, setVisibleCounts] = useState<Partial<Record<AgendaSection['title'], number>>>({
    Overdue: INITIAL_OVERDUE_COUNT,
  });
  const { openSheet, sheet } = useAgendaSheet(({ client }) =>
    client
      ? [
          {
            label: `Open ${client.name}`,
            icon: Contact,
            onPress: () => navigation.navigate('ClientDetail', { clientId: client.id }),
          },
        ]
      : [],
  );
  const entries = useMemo(
    () =>
      sections.flatMap((section): ListEntry[] => {
        const { title, items } = section;
        const visibleCount = visibleCounts[title] ?? PAGE_SIZE;
        return [
          { kind: 'heading', id: title, section },
          ...items.slice(0, visibleCount),
          ...(items.length > visibleCount
            ? [{ kind: 'more' as const, id: `more ${title}`, section, visibleCount }]
            : []),
        ];
      }),
    [sections, visibleCounts],
  );
  const renderEntry = useCallback(
    ({ item: entry }: { item: ListEntry }) => {
      if (!('section' in entry)) {
        return (
          <View style={styles.row}>
            <AgendaRow item={entry} onSchedule={openSheet} />
          </View>
        );
      }
      const { title, items } = entry.section;
      return entry.kind === 'heading' ? (
        <View style={styles.heading}>
          <SectionHeading title={`${title} · ${items.length}`} />
        </View>
      ) : (
        <Button
          variant="text"
          label={`Show ${Math.min(items.length - entry.visibleCount, PAGE_SIZE)} more`}
          onPress={() =>
            setVisibleCounts((counts) => ({ ...counts, [title]: entry.visibleCount + PAGE_SIZE }))
          }
        />
      );
    },
    [styles, openSheet],
  );
  const addAction = {
    label: 'Add a task or appointment',
    icon: Plus,
    onPress: () => navigation.navigate('TaskForm'),
  };
  return (
    <Screen
      header={<Header title="Agenda" onBack={() => navigation.goBack()} />}
      floating={sections.length > 0 && <FloatingButton {...addAction} />}
      footer={hasActiveMedia && <MediaBars />}
      footerPadded={false}
    >
      {sections.length > 0 ? (
        <VirtualList
          data={entries}
          keyExtractor={({ id }) => id}
          getItemType={({ kind }) => kind}
          renderItem={renderEntry}
          ListHeaderComponent={ReminderBanner}
          contentContainerStyle={styles.list}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      ) : (
        <EmptyState
          icon={CalendarCheck}
          title="Nothing planned"
          message="To-dos from your notes, follow-ups and appointments appear here."
          action={addAction}
        />
      )}
      {sheet}
    </Screen>
  );
}
