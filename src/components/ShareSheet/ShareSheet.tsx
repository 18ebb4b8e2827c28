import { type Note, SECOND_MS } from '@cuemark/domain';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileText from 'lucide-react-native/icons/file-text';
import { useMemo, useState } from 'react';
import { getSender } from '../../documents';
import { createNoteModel, getDefaultSectionIds, listNoteSections } from '../../exporting';
import { useNoteAnalysis } from '../../hooks/useNoteAnalysis';
import { useProfile } from '../../hooks/useProfile';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { formatFileSize } from '../../utils/format';
import { Banner } from '../Banner';
import { BottomSheet } from '../BottomSheet';
import { ChipGroup } from '../ChipGroup';
import { MinorEmptyState } from '../EmptyState';
import { LoadingState } from '../LoadingState';
import { ScrollableTabs } from '../ScrollableTabs';
import { ScrollContainer } from '../ScrollContainer';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { ClipForm } from './ClipForm';
import { DocumentPreview } from './DocumentPreview';
import { FormatButtons, ShareButton } from './FormatButtons';
import { useStyles } from './ShareSheet.styles';

const CARD_OPTION = { value: 'card', label: 'My card' };
const DEFAULT_CLIP_DURATION_MS = 30 * SECOND_MS;

interface ShareSheetProps {
  note: Note;
  visible: boolean;
  onClose: () => void;
}

function AudioActions({ note, audio }: { note: Note; audio: NonNullable<Note['audio']> }) {
  const { noteSharing, player } = useServices();
  const [startMs] = useState(() =>
    Math.max(0, Math.min(player.getPosition(note.id), note.durationMs - DEFAULT_CLIP_DURATION_MS)),
  );
  return (
    <>
      <Stack>
        <ShareButton
          label={`Whole recording (${formatFileSize(audio.sizeBytes)})`}
          icon={AudioLines}
          onShare={() => noteSharing.shareAudio(note, audio)}
        />
      </Stack>
      <Text role="heading" variant="contentTitle">
        Or just a clip
      </Text>
      <ClipForm note={note} initialRange={{ startMs, endMs: startMs + DEFAULT_CLIP_DURATION_MS }} />
    </>
  );
}

function NoteShareSheet({ note, ...sheetProps }: ShareSheetProps) {
  const styles = useStyles();
  const { noteSharing } = useServices();
  const client = useRecord('clients', note.clientId);
  const analysis = useNoteAnalysis(note);
  const [chosenTab, setChosenTab] = useState<string | null>(null);
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);

  const sections = useMemo(() => listNoteSections(analysis), [analysis]);
  const sender = getSender(useProfile());
  const tabs = [
    { value: 'notes', label: 'Notes' },
    ...(analysis.segments.length > 0 ? [{ value: 'transcript', label: 'Transcript' }] : []),
    ...(note.audio ? [{ value: 'audio', label: 'Audio' }] : []),
  ];
  const tab =
    chosenTab ?? (note.audio && note.transcriptVersion === 0 && sections.length === 0 ? 'audio' : 'notes');
  const options = [
    ...sections.map(({ id, title }) => ({ value: id, label: title })),
    ...(sender ? [CARD_OPTION] : []),
  ];
  const selectedIds = chosenIds ?? [...getDefaultSectionIds(sections), CARD_OPTION.value];
  const selectedSections = sections.filter(({ id }) =>
    tab === 'notes' ? selectedIds.includes(id) : id === tab,
  );
  const model = {
    ...createNoteModel({ ...analysis, clientName: client?.name }, selectedSections),
    sender: selectedIds.includes(CARD_OPTION.value) ? sender : undefined,
  };
  const hasDocument = selectedSections.length > 0 && !analysis.isLoading;

  function renderContent() {
    if (tab === 'audio' && note.audio) return <AudioActions note={note} audio={note.audio} />;
    if (analysis.isLoading) return <LoadingState label="Loading the note" />;
    return (
      <>
        {analysis.isUnavailable && (
          <Banner
            inset={false}
            tone="warning"
            icon={CloudOff}
            title="The AI notes aren't on this device yet"
            message="Go online to include them."
          />
        )}
        {tab === 'notes' && sections.length > 0 && (
          <ChipGroup
            multiple
            label="Sections"
            options={options}
            value={selectedIds}
            onChange={setChosenIds}
          />
        )}
        {tab === 'transcript' && (
          <Stack direction="row" gap="sm" wrap>
            <ShareButton label="Subtitles" onShare={() => noteSharing.shareSubtitles(analysis, 'srt')} />
            <ShareButton label="Web subtitles" onShare={() => noteSharing.shareSubtitles(analysis, 'vtt')} />
          </Stack>
        )}
        {hasDocument ? (
          <DocumentPreview model={model} />
        ) : (
          <MinorEmptyState
            icon={FileText}
            message={
              sections.length > 0
                ? 'Choose at least one section to send.'
                : 'There is no text to send yet. Write in this note first.'
            }
          />
        )}
        {tab === 'notes' && (
          <Stack>
            <ShareButton
              variant="text"
              label="Whole note as Markdown"
              onShare={() => noteSharing.shareMarkdown(note)}
            />
          </Stack>
        )}
      </>
    );
  }

  return (
    <BottomSheet
      {...sheetProps}
      title="Share"
      scroll={false}
      padded={false}
      footer={hasDocument && <FormatButtons model={model} />}
    >
      {tabs.length > 1 && <ScrollableTabs tabs={tabs} value={tab} onChange={setChosenTab} />}
      <ScrollContainer key={tab} contentStyle={styles.sheetContent}>
        {renderContent()}
      </ScrollContainer>
    </BottomSheet>
  );
}

/** Reads nothing of the note until it is first opened. */
export function ShareSheet(props: ShareSheetProps) {
  const [openedNoteId, setOpenedNoteId] = useState<string | null>(null);
  if (props.visible && openedNoteId !== props.note.id) setOpenedNoteId(props.note.id);
  return openedNoteId === props.note.id ? <NoteShareSheet key={openedNoteId} {...props} /> : null;
}
