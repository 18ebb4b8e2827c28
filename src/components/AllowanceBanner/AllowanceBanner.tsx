import { ALLOWANCE_NAMES, type AllowanceKind, describeReset, isNearLimit } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import { formatLimitStatus } from '../../billing';
import { useServices } from '../../hooks/useServices';
import { useAllowanceStatus } from '../../hooks/useUsage';
import { Banner } from '../Banner';

/** Renders nothing until most of the allowance is used. */
export function AllowanceBanner({ kind, inset }: { kind: AllowanceKind; inset?: boolean }) {
  const navigation = useNavigation();
  const { clock } = useServices().dependencies;
  const status = useAllowanceStatus(kind);
  if (!isNearLimit(status)) return null;
  return (
    <Banner
      inset={inset}
      tone="warning"
      title={`${formatLimitStatus(status)} ${ALLOWANCE_NAMES[kind]} used`}
      message={describeReset(status, clock.now())}
      action={{ label: 'See limits', onPress: () => navigation.navigate('Usage') }}
    />
  );
}
