import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { MinorEmptyState } from '../EmptyState';

interface ErrorStateProps {
  message: string;
  title?: string;
  onRetry?: () => void;
}

export function ErrorState({ onRetry, ...textProps }: ErrorStateProps) {
  return (
    <MinorEmptyState
      {...textProps}
      icon={CircleAlert}
      iconColor="error"
      action={onRetry && { label: 'Try again', icon: RotateCw, onPress: onRetry }}
    />
  );
}
