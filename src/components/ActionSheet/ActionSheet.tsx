import { BottomSheet } from '../BottomSheet';
import { SettingsItem, type SettingsItemProps } from '../SettingsItem';
import type { Action } from '../types';

export type SheetAction = Action &
  Pick<SettingsItemProps, 'description' | 'destructive' | 'disabled' | 'selected' | 'value'>;

interface ActionSheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  actions: readonly SheetAction[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <BottomSheet {...sheetProps} padded={false}>
      {actions.map(({ label, onPress, ...itemProps }, index) => (
        <SettingsItem
          key={index}
          {...itemProps}
          title={label}
          chevron={false}
          onPress={() => {
            sheetProps.onClose();
            onPress();
          }}
        />
      ))}
    </BottomSheet>
  );
}
