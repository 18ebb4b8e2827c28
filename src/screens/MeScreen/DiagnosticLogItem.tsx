import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Platform } from 'react-native';
import { SettingsItem, useAsyncAction } from '../../components';
import { useServices } from '../../hooks/useServices';
import { diagnosticLog } from '../../utils/diagnosticLog';

const LOG_PATH = 'cache/diagnosticLog.txt';

export function DiagnosticLogItem() {
  const { files, dependencies } = useServices();
  const [shareLog, isSharing] = useAsyncAction(async () => {
    const header = `Cuemark ${dependencies.appVersion} on ${Platform.OS} ${Platform.Version}`;
    await files.writeFile(LOG_PATH, [header, ...diagnosticLog.formatEntries(), ''].join('\n'));
    const uri = await files.getUri(LOG_PATH);
    await dependencies.sharing.shareFile({ uri, fileName: 'Cuemark error log.txt', mime: 'text/plain' });
  });
  return (
    <SettingsItem
      icon={LifeBuoy}
      title="Share error log"
      description="For support. It holds nothing that you wrote or recorded"
      busy={isSharing}
      chevron={false}
      onPress={shareLog}
    />
  );
}
