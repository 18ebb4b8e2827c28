import { ClientBadges, Stack, Text, Thumbnail } from '../../components';
import { useIsLargeText } from '../../theme';
import { useStyles } from './ClientDetailScreen.styles';
import type { ClientSectionProps } from './types';
import { useClientRisk } from './useClientRisk';

export function ClientOverview({ client, workspace }: ClientSectionProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { priority } = useClientRisk({ client, workspace });
  return (
    <Stack direction="row">
      {!isLargeText && <Thumbnail name={client.name} shape="circle" size={64} tone="accent" />}
      <Stack gap="xs" style={styles.identity}>
        <Text role="heading" variant="headline" selectable>
          {client.name}
        </Text>
        {client.company ? <Text color="textSecondary">{client.company}</Text> : null}
        <ClientBadges client={client} priority={priority} />
      </Stack>
    </Stack>
  );
}
