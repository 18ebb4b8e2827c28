import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import pluralize from 'pluralize';
import { useState } from 'react';
import { ActionSheet, Banner } from '../../components';
import { useReleaseWarnings } from '../../hooks/useReleaseWarnings';
import { useWorkspace } from '../../hooks/useWorkspace';
import { formatReleaseWarning } from '../../organizations';
import { useIsLargeText } from '../../theme';

export function ReleaseBanner() {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const workspace = useWorkspace();
  const warnings = useReleaseWarnings(workspace, workspace.userId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (warnings.length === 0) return null;
  return (
    <>
      <Banner
        tone="warning"
        icon={Hourglass}
        title={`${pluralize('client', warnings.length, true)} will soon return to the pool`}
        // The banner does not scroll, so it must leave room for the list.
        message={isLargeText ? undefined : 'Add a follow-up to keep them.'}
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
