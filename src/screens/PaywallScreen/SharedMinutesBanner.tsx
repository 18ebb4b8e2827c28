import { getAvailableMinutes, type Payer } from '@cuemark/domain';
import { formatMinutes } from '../../billing';
import { Banner } from '../../components';
import { useServerTime } from '../../hooks/useServerTime';

/** Says why the organisation `payer` does not pay for the interrupted action. */
export function SharedMinutesBanner({ payer, organizationName }: { payer: Payer; organizationName: string }) {
  const minutes = getAvailableMinutes(payer.entitlements, useServerTime());
  const isCapped = payer.remainingCapMinutes < minutes;
  return (
    <Banner
      inset={false}
      title={
        isCapped
          ? `Your cap leaves you ${formatMinutes(Math.max(0, payer.remainingCapMinutes))} this month`
          : `${organizationName} has ${formatMinutes(minutes)} to share`
      }
      message={`An admin can ${isCapped ? 'raise it' : 'add more'} under Me › Shared minutes. A plan or pack of your own works too.`}
    />
  );
}
