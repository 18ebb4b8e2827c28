import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View, type TextInputProps } from 'react-native';
import { useIsLargeText } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { TextInput } from '../TextInput';
import { useStyles } from './SearchField.styles';

interface SearchFieldProps extends Pick<TextInputProps, 'placeholder' | 'autoFocus' | 'onSubmitEditing'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, placeholder = label, ...inputProps }: SearchFieldProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.field}>
      <Icon icon={Search} size={18} color="textTertiary" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={isLargeText ? 'Search' : placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          size={32}
          color="textSecondary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
