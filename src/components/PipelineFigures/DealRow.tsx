import { type CalendarDate, formatMoney } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type ClientSummary, describeClose } from '../../clients';
import { ClientBadges } from '../ClientBadges';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { Thumbnail } from '../Thumbnail';

interface DealRowProps {
  summary: ClientSummary;
  currency: string;
  today: CalendarDate;
  trailing?: ReactNode;
}

export function DealRow({ summary: { client, risk }, currency, today, trailing }: DealRowProps) {
  const navigation = useNavigation();
  const closeText = describeClose(client, today);
  return (
    <ListRow
      title={client.name}
      subtitle={
        <>
          {client.dealValue ? (
            <Text variant="label">{formatMoney(client.dealValue, currency)}</Text>
          ) : (
            'No value yet'
          )}
          {closeText && ` · ${closeText}`}
        </>
      }
      leading={<Thumbnail name={client.name} />}
      trailing={trailing}
      onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
    >
      <ClientBadges client={client} priority={risk.priority} />
    </ListRow>
  );
}
