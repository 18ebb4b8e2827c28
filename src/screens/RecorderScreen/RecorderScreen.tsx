import { type Scenario, SCENARIO_LABELS } from '@cuemark/domain';
import CreditCard from 'lucide-react-native/icons/credit-card';
import MicOff from 'lucide-react-native/icons/mic-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Watch from 'lucide-react-native/icons/watch';
import { useState } from 'react';
import { DEVICE_KIND_LABELS, type DeviceKind } from '../../bluetooth';
import { EmptyState, Header, type Option, Screen, useAsyncAction } from '../../components';
import { useRecorderState } from '../../hooks/useRecorderState';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../types';
import { ChipSection } from './ChipSection';
import { DeviceSource } from './DeviceSource';
import { InputMeter } from './InputMeter';
import { LiveTranscriptSwitch } from './LiveTranscriptSwitch';
import { MarkerList } from './MarkerList';
import { MicrophoneSection } from './MicrophoneSection';
import { NotepadField } from './NotepadField';
import { PhotoControl } from './PhotoControl';
import { RecorderBanners } from './RecorderBanners';
import { RecorderControls } from './RecorderControls';
import { useAppointment } from './useAppointment';
import { useLiveSettings } from './useLiveSettings';
import { useMicrophonePermission } from './useMicrophonePermission';
import { useOpenSavedNote } from './useOpenSavedNote';

type Source = 'mic' | DeviceKind;

const SOURCE_OPTIONS: Option<Source>[] = [
  { value: 'mic', label: 'Phone', icon: Smartphone },
  { value: 'card', label: DEVICE_KIND_LABELS.card, icon: CreditCard },
  { value: 'watch', label: DEVICE_KIND_LABELS.watch, icon: Watch },
];

const SCENARIOS: Scenario[] = ['meeting', 'lecture', 'visit', 'memo'];
const SCENARIO_OPTIONS = SCENARIOS.map((value) => ({ value, label: SCENARIO_LABELS[value] }));

export function RecorderScreen({ navigation, route }: ScreenProps<'Recorder'>) {
  const { recorder, database, dependencies, preferences } = useServices();
  const appointment = useAppointment(route.params?.taskId);
  const requestedClientId = appointment?.clientId ?? route.params?.clientId ?? null;
  const note = useRecord(
    'notes',
    useRecorderState((state) => state.noteId),
  );
  const client = useRecord('clients', note ? note.clientId : requestedClientId);
  const isPermissionDenied = useMicrophonePermission() === 'denied' && !note;
  const [selectedSource, setSelectedSource] = useState<Source>('mic');
  const [scenario, setScenario] = useState<Scenario>(() =>
    requestedClientId ? 'visit' : preferences.getState().scenario,
  );
  const source = note ? 'mic' : selectedSource;
  const canRecord = source === 'mic' && !isPermissionDenied;
  const { isLive, organization } = useLiveSettings();
  const privateCaption = client
    ? `With ${client.name}`
    : `Private · ${isLive ? 'live transcript on' : 'works offline'}`;
  useOpenSavedNote(navigation);

  const [startRecording] = useAsyncAction(async () => {
    await recorder.start({ scenario, clientId: client?.id ?? null, ...appointment?.noteFields });
    if (recorder.store.getState().noteId) await appointment?.markDone();
  });
  const [openSettings] = useAsyncAction(() => dependencies.system.openSettings());
  const [changeScenario] = useAsyncAction(async (value: Scenario) => {
    setScenario(value);
    if (!client) preferences.setState({ scenario: value });
    if (note)
      await database.runTransaction((transaction) =>
        transaction.update('notes', note.id, { scenario: value }),
      );
  });

  return (
    <Screen
      scroll
      header={
        <Header
          title="Recorder"
          caption={isLive && organization ? `Shares with ${organization.name}` : privateCaption}
          onBack={navigation.goBack}
          trailing={note && <PhotoControl note={note} />}
        />
      }
      footer={canRecord && <RecorderControls onStart={startRecording} />}
    >
      <RecorderBanners />
      {!note && (
        <ChipSection label="Source" options={SOURCE_OPTIONS} value={source} onChange={setSelectedSource} />
      )}
      <MicrophoneSection />
      {source !== 'mic' && <DeviceSource kind={source} />}
      {source === 'mic' && isPermissionDenied && (
        <EmptyState
          icon={MicOff}
          title="Microphone access is off"
          message="Cuemark needs the microphone to record. Turn on access in Settings, then come back."
          action={{ label: 'Open settings', onPress: openSettings }}
          secondaryAction={{ label: 'Try again', onPress: startRecording }}
        />
      )}
      {canRecord && (
        <>
          <ChipSection
            label="Type"
            options={SCENARIO_OPTIONS}
            value={note?.scenario ?? scenario}
            onChange={changeScenario}
          />
          <InputMeter liveNoteId={isLive ? note?.id : undefined} />
        </>
      )}
      {note && <NotepadField noteId={note.id} />}
      {note && <MarkerList note={note} />}
      {canRecord && <LiveTranscriptSwitch clientId={client?.id ?? null} />}
    </Screen>
  );
}
