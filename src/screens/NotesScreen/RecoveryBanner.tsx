import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components';
import { useRecovery } from '../../hooks/useRecovery';
import { useServices } from '../../hooks/useServices';

export function RecoveryBanner() {
  const navigation = useNavigation();
  const { summary } = useRecovery();
  const { isFallback } = useServices();
  if (isFallback)
    return (
      <Banner
        tone="warning"
        title="Your other notes aren't open"
        message="What you record now joins them once Cuemark can open them."
      />
    );
  return (
    summary && (
      <Banner {...summary} action={{ label: 'Review', onPress: () => navigation.navigate('Recovery') }} />
    )
  );
}
