import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { View } from 'react-native';
import { AgendaRow, AppointmentOffers, PagedGroup, SettingsItem, useAgendaSheet } from '../../components';
import { FieldEvidence } from './ClientFields';
import type { BriefSectionProps } from './types';

export function NextSteps({ client, brief: { nextSteps, notes } }: BriefSectionProps) {
  const navigation = useNavigation();
  const { openSheet, sheet } = useAgendaSheet();
  const lastNote = notes.find(({ transcriptVersion }) => transcriptVersion > 0);
  const openTaskForm = () => navigation.navigate('TaskForm', { clientId: client.id });
  return (
    <>
      <View role="region" aria-label="Next step">
        <PagedGroup
          title="Next step"
          action={nextSteps.length > 0 ? { label: 'Schedule', onPress: openTaskForm } : undefined}
          items={nextSteps}
          renderItem={(item) => (
            <AgendaRow
              key={item.id}
              item={item}
              onSchedule={openSheet}
              isClientImplied
              trailing={
                item.kind === 'follow_up' && <FieldEvidence client={client} fieldKey="nextFollowUpAt" />
              }
            />
          )}
        >
          {nextSteps.length === 0 && (
            <SettingsItem
              icon={CalendarPlus}
              title="None planned"
              description="Schedule an appointment or a task"
              onPress={openTaskForm}
            />
          )}
        </PagedGroup>
        {sheet}
      </View>
      {lastNote && <AppointmentOffers note={lastNote} />}
    </>
  );
}
