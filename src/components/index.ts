export { ActionSheet, type SheetAction } from './ActionSheet';
export { Badge } from './Badge';
export { Banner } from './Banner';
export { BottomSheet } from './BottomSheet';
export { Button, type ButtonProps } from './Button';
export { Card, ReadingCard } from './Card';
export { Checkbox } from './Checkbox';
export { Chip } from './Chip';
export { ChipGroup } from './ChipGroup';
export { DISCARD_CONFIRMATION, useConfirm, useDiscardGuard, type ConfirmOptions } from './ConfirmDialog';
export { DateField } from './DateField';
export { Dialog } from './Dialog';
export { EmptyState, MinorEmptyState } from './EmptyState';
export { ErrorBoundary } from './ErrorBoundary';
export { ErrorState } from './ErrorState';
export { Field } from './Field';
export { FloatingButton } from './FloatingButton';
export {
  FormDateField,
  FormMultiSelectField,
  FormSelectField,
  FormTagField,
  FormTextField,
} from './FormFields';
export { Header } from './Header';
export { Icon } from './Icon';
export { IconButton, type IconButtonProps } from './IconButton';
export { ListRow } from './ListRow';
export { LoadingState } from './LoadingState';
export { MultiSelectField } from './MultiSelectField';
export { OptionCard } from './OptionCard';
export { OverlayProvider } from './OverlayProvider';
export { ProgressBar, ProgressRing } from './Progress';
export { Screen } from './Screen';
export { ScrollableTabs } from './ScrollableTabs';
export { ScrollContainer } from './ScrollContainer';
export { SearchField } from './SearchField';
export { SectionHeading } from './SectionHeading';
export { SelectField } from './SelectField';
export { SettingsGroup } from './SettingsGroup';
export { SettingsItem } from './SettingsItem';
export { SettingsSwitch } from './SettingsSwitch';
export { Spinner } from './Spinner';
export { Stack } from './Stack';
export { TagField } from './TagField';
export { Text } from './Text';
export { TextField } from './TextField';
export { TextInput } from './TextInput';
export { Thumbnail } from './Thumbnail';
export { TimestampChip } from './TimestampChip';
export { useToast } from './ToastHost';
export { Touchable } from './Touchable';
export type { Action, IconComponent, Option } from './types';
export { useAsyncAction } from './useAsyncAction';
export { useUiAdapters } from './useUiAdapters';
export { WaveformArtwork } from './WaveformArtwork';
