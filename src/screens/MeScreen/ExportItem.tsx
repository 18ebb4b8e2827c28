import Download from 'lucide-react-native/icons/download';
import pluralize from 'pluralize';
import { useState } from 'react';
import { exportEverything } from '../../account';
import { SettingsItem, useAsyncAction, useToast } from '../../components';
import { useServices } from '../../hooks/useServices';

export function ExportItem() {
  const services = useServices();
  const { showErrorToast } = useToast();
  const [percentage, setPercentage] = useState(0);

  const [startExport, isExporting] = useAsyncAction(async () => {
    setPercentage(0);
    const { missingFileCount } = await exportEverything(services, (fraction) =>
      setPercentage(Math.floor(fraction * 100)),
    );
    if (missingFileCount > 0) {
      showErrorToast(
        `Exported without ${pluralize('file', missingFileCount, true)} that couldn't be downloaded to this phone.`,
      );
    }
  });

  return (
    <SettingsItem
      icon={Download}
      title="Export everything"
      description={isExporting ? `Preparing… ${percentage}%` : 'Notes, audio, clients and products as a zip'}
      busy={isExporting}
      chevron={false}
      onPress={startExport}
    />
  );
}
