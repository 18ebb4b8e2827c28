export { ActionSheet, type SheetAction } from './ActionSheet';
export { AgendaRow, useAgendaSheet } from './AgendaRow';
export { AiSections, NoteTimestampChip } from './AiItems';
export { AnalysisGuard } from './AnalysisGuard';
export { AnalysisScreen } from './AnalysisScreen';
export { AppointmentOffers } from './AppointmentOffers';
export { AssignmentHistory } from './AssignmentHistory';
export { AssignSheet } from './AssignSheet';
export { AttachmentList, AttachmentTimestamp } from './AttachmentList';
export { AttachmentThumbnail } from './AttachmentThumbnail';
export { BackupSwitch } from './BackupSwitch';
export { Badge } from './Badge';
export { Banner } from './Banner';
export { BluetoothBanner } from './BluetoothBanner';
export { BottomSheet } from './BottomSheet';
export { Button, type ButtonProps } from './Button';
export { Card } from './Card';
export { Checkbox } from './Checkbox';
export { Chip } from './Chip';
export { ChipGroup } from './ChipGroup';
export { ClientBadges } from './ClientBadges';
export { ClientLinkOffer } from './ClientLinkOffer';
export { ClientPickerSheet } from './ClientPickerSheet';
export { ClientRow } from './ClientRow';
export * from './Comments';
export { type ConfirmOptions, DISCARD_CONFIRMATION, useConfirm, useDiscardGuard } from './ConfirmDialog';
export { ConflictBanner } from './ConflictBanner';
export { CURRENCY_OPTIONS } from './currencyOptions';
export { DashboardGuard } from './DashboardGuard';
export { DateField } from './DateField';
export { DealFields, DealSheet } from './DealFields';
export { Deferred } from './Deferred';
export { DetailItem } from './DetailItem';
export { DeviceCard } from './DeviceCard';
export { Dialog } from './Dialog';
export { DownloadGuard } from './DownloadGuard';
export { DynamicFields } from './DynamicFields';
export { EmptyState, MinorEmptyState } from './EmptyState';
export { DISPLAY_NAME_FIELD_PROPS, EnrollmentForm } from './EnrollmentForm';
export { ErrorBoundary } from './ErrorBoundary';
export { ErrorState } from './ErrorState';
export { Field } from './Field';
export { FeedbackGroups } from './FeedbackGroups';
export { FieldValueGroup } from './FieldValueGroup';
export { FloatingButton } from './FloatingButton';
export { FormChipField } from './FormChipField';
export {
  FormDateField,
  FormMultiSelectField,
  FormSelectField,
  FormTagField,
  FormTextField,
} from './FormFields';
export { FormSheet } from './FormSheet';
export { Header } from './Header';
export { Icon } from './Icon';
export { IconButton } from './IconButton';
export { LegalLinks } from './LegalLinks';
export { AllowanceBanner, StorageQuotaBanner } from './LimitBanners';
export { ListRow } from './ListRow';
export { LiveParagraphs } from './LiveParagraphs';
export { LoadingState } from './LoadingState';
export { ManagerGuard } from './ManagerGuard';
export { MarkdownView } from './MarkdownView';
export { MarkerSheet, useMarkerEditor } from './MarkerSheet';
export { MatchRow } from './MatchRow';
export { MatchSection } from './MatchSection';
export { MediaBars, useHasActiveMedia } from './MediaBars';
export { MindMapGuard, type MindMapProps } from './MindMapGuard';
export { NoteActionSheet } from './NoteActionSheet';
export { NotePlayer, SkipButton } from './NotePlayer';
export { NoteProductsItem } from './NoteProductsItem';
export { NotePreview, NoteRow } from './NoteRow';
export { NoteSuggestions } from './NoteSuggestions';
export { NoteThumbnail } from './NoteThumbnail';
export { OptionCard } from './OptionCard';
export { OverlayProvider } from './OverlayProvider';
export { PagedGroup } from './PagedGroup';
export { PickerSheet } from './PickerSheet';
export {
  DealRow,
  type DrillDown,
  DrillDownSheet,
  FigureBar,
  FigureScrollView,
  PipelineFigures,
  ValueChart,
} from './PipelineFigures';
export { PlayButton } from './PlayButton';
export { PoolList } from './PoolList';
export { ProcessingPanel } from './ProcessingPanel';
export { ProductHistory } from './ProductHistory';
export { ProductThumbnail } from './ProductThumbnail';
export { ProgressBar } from './Progress';
export { QueryList } from './QueryList';
export { QueryStatusItem } from './QueryStatusItem';
export { RecordFormScreen } from './RecordFormScreen';
export { RecordHeader } from './RecordHeader';
export { ActiveRecordingBar, UnsavedRecordingBanner } from './RecordingBar';
export { RecordListScreen } from './RecordListScreen';
export { RecordPickerSheet } from './RecordPickerSheet';
export { RefusedFilesSheet } from './RefusedFilesSheet';
export { ReminderBanner } from './ReminderBanner';
export { ReportSheet } from './ReportSheet';
export { ScheduleField } from './ScheduleField';
export { Screen } from './Screen';
export { ScrollableTabs } from './ScrollableTabs';
export { ScrollContainer, useScrollIntoView } from './ScrollContainer';
export { SearchBar } from './SearchBar';
export { SearchField } from './SearchField';
export { SectionHeading } from './SectionHeading';
export { SelectField } from './SelectField';
export { SettingsGroup } from './SettingsGroup';
export { SettingsItem } from './SettingsItem';
export { SettingsSwitch } from './SettingsSwitch';
export { ClipSheet } from './ShareSheet';
export { Spinner } from './Spinner';
export { Stack } from './Stack';
export { SuggestionList } from './SuggestionList';
export { SyncNotices } from './SyncNotices';
export { TagField } from './TagField';
export { TEMPLATE_ICONS } from './templateIcons';
export { Text } from './Text';
export { TextField } from './TextField';
export { TextInput } from './TextInput';
export { Thumbnail } from './Thumbnail';
export { TimestampChip } from './TimestampChip';
export { useToast } from './ToastHost';
export { Touchable } from './Touchable';
export type { Action, IconComponent, Option } from './types';
export { UnavailableScreen } from './UnavailableScreen';
export { useAsyncAction } from './useAsyncAction';
export { useImageSharing } from './useImageSharing';
export { useFilePicker } from './useFilePicker';
export { usePdfSharing } from './usePdfSharing';
export { useNoteMove } from './useNoteMove';
export { usePayerGate } from './usePayerGate';
export { useReleaseClients } from './useReleaseClients';
export { useSyncSummary } from './useSyncSummary';
export { useUiAdapters } from './useUiAdapters';
export { VirtualList } from './VirtualList';
export { WaveformArtwork } from './WaveformArtwork';
export { WorkspaceGroup } from './WorkspaceGroup';
export { WorkspaceHeader } from './WorkspaceHeader';
