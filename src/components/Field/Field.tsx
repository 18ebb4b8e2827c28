import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useImperativeHandle, useRef, type PropsWithChildren, type Ref } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { useScrollIntoView } from '../ScrollContainer';
import { Text } from '../Text';
import { useStyles } from './Field.styles';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  required?: boolean;
  disabled?: boolean;
  /** react-hook-form calls `focus` on the first invalid field after a failed submission. */
  ref?: Ref<{ focus: () => void }>;
}

export function Field({
  label,
  error,
  hint,
  required = false,
  ref,
  onFocusRequest,
  children,
}: PropsWithChildren<FieldProps & { onFocusRequest?: () => void }>) {
  const styles = useStyles();
  const scrollIntoView = useScrollIntoView();
  const containerRef = useRef<View>(null);

  useImperativeHandle(ref, () => ({
    focus() {
      onFocusRequest?.();
      if (containerRef.current) scrollIntoView?.(containerRef.current);
    },
  }));

  return (
    <View ref={containerRef} collapsable={false} style={styles.field}>
      <View style={styles.line}>
        <Text variant="label" color={error ? 'error' : 'textSecondary'} style={styles.lineText}>
          {label}
        </Text>
        {required && (
          <Text variant="caption" color="textTertiary">
            Required
          </Text>
        )}
      </View>
      {children}
      {error ? (
        <View role="alert" aria-live="polite" style={styles.line}>
          <Icon icon={CircleAlert} size={16} color="error" />
          <Text variant="supporting" color="error" style={styles.lineText}>
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="supporting" color="textTertiary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface FieldBoxProps extends PropsWithChildren, Pick<FieldProps, 'error' | 'disabled'> {
  focused?: boolean;
}

export function FieldBox({ error, disabled, focused, children }: FieldBoxProps) {
  const styles = useStyles();
  const focusStyle = error ? styles.focusedInvalid : styles.focused;
  return (
    <View
      style={[
        styles.box,
        Boolean(error) && styles.invalid,
        focused && focusStyle,
        disabled && styles.disabled,
      ]}
    >
      {children}
    </View>
  );
}
