import { type CalendarDate, type Client, isFollowUpOverdue, type Priority } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { formatDueDate } from '../../clients';
import { ClientBadges } from '../ClientBadges';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { Thumbnail } from '../Thumbnail';

interface ClientRowProps {
  client: Client;
  priority: Priority;
  today: CalendarDate;
}

export const ClientRow = memo(function ClientRow({ client, priority, today }: ClientRowProps) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={client.name}
      subtitle={
        <>
          <Text variant="supporting" color={isFollowUpOverdue(client, today) ? 'error' : 'textSecondary'}>
            {client.nextFollowUpAt
              ? `Follow-up ${formatDueDate(client.nextFollowUpAt, today)}`
              : 'No follow-up planned'}
          </Text>
          {client.company && ` · ${client.company}`}
        </>
      }
      leading={<Thumbnail name={client.name} />}
      onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
    >
      <ClientBadges client={client} priority={priority} />
    </ListRow>
  );
});
