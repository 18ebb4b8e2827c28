import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';
import { useStableCallback } from '../../hooks/useStableCallback';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useStyles } from './Checkbox.styles';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  labelHidden?: boolean;
  disabled?: boolean;
}

export function Checkbox({ label, checked, onChange, labelHidden = false, disabled = false }: CheckboxProps) {
  const styles = useStyles();
  const handlePress = useStableCallback(() => onChange(!checked));
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.target, labelHidden && styles.centered, disabled && styles.disabled]}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.box, checked && styles.checked, pressed && styles.pressed]}>
            {checked && <Icon icon={Check} size={16} color="textOnFill" />}
          </View>
          {!labelHidden && <Text style={styles.label}>{label}</Text>}
        </>
      )}
    </Pressable>
  );
}
