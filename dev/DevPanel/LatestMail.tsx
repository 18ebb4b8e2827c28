import { useEffect, useState } from 'react';
import { Card, SectionHeading, Stack, Text } from '../../src/components';
import type { ReceivedMail } from '../devApi';
import { fetchDevApi } from '../devApiClient';

const POLL_INTERVAL_MS = 1500;

export function LatestMail() {
  const [summary, setSummary] = useState({ title: 'No e-mail yet', detail: 'Sign in with any address.' });

  useEffect(() => {
    const refreshMail = () =>
      void fetchDevApi<ReceivedMail | null>('/latest-mail').then(
        (mail) => mail && setSummary({ title: mail.subject, detail: `To ${mail.to}` }),
        (error: unknown) => setSummary({ title: 'The inbox is unreachable', detail: String(error) }),
      );
    refreshMail();
    const timer = setInterval(refreshMail, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <Stack gap="sm">
      <SectionHeading title="Latest e-mail" />
      <Card>
        <Text variant="rowTitle" selectable>
          {summary.title}
        </Text>
        <Text variant="supporting" color="textSecondary">
          {summary.detail}
        </Text>
      </Card>
    </Stack>
  );
}
