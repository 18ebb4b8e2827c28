import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components';
import { useRecovery } from '../../hooks/useRecovery';

export function RecoveryBanner() {
  const navigation = useNavigation();
  const { summary } = useRecovery();
  return (
    summary && (
      <Banner {...summary} action={{ label: 'Review', onPress: () => navigation.navigate('Recovery') }} />
    )
  );
}
