import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import pluralize from 'pluralize';
import { useState } from 'react';
import { ActionSheet, Banner } from '../../components';
import { useLocalRows } from '../../hooks/useRecords';
import { formatReleaseWarning, type ReleaseWarning } from '../../organizations';
import { SYNC_NOTICES } from '../../sync';

/** Waits for `SyncNotices`, so that the list shows one banner at most. */
export function ReleaseBanner({ warnings }: { warnings: readonly ReleaseWarning[] }) {
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasSyncNotice = useLocalRows(SYNC_NOTICES).length > 0;
  if (warnings.length === 0 || hasSyncNotice) return null;
  return (
    <>
      <Banner
        tone="warning"
        icon={Hourglass}
        title={`${pluralize('client', warnings.length, true)} will soon return to the pool`}
        message="Add a follow-up to keep them."
        action={{ label: 'Review', onPress: () => setIsSheetVisible(true) }}
      />
      <ActionSheet
        visible={isSheetVisible}
        title="Returning to the pool"
        onClose={() => setIsSheetVisible(false)}
        actions={warnings.map((warning) => ({
          label: warning.client.name,
          description: formatReleaseWarning(warning),
          onPress: () => navigation.navigate('ClientDetail', { clientId: warning.client.id }),
        }))}
      />
    </>
  );
}
