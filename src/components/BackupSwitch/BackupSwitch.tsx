import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { usePreference } from '../../hooks/usePreference';
import { useServices } from '../../hooks/useServices';
import { SettingsSwitch } from '../SettingsSwitch';

export function BackupSwitch() {
  const { account, preferences } = useServices();
  // Sign-in offers backup by default, whereas an account that was never asked has none.
  const isEnabled = usePreference('isBackupEnabled') ?? account === null;
  const connection = usePreference('backsUpOnCellular') ? '' : ' on Wi-Fi';
  return (
    <SettingsSwitch
      icon={CloudUpload}
      title="Back up recordings and files"
      description={
        isEnabled
          ? `Copied to your account${connection}, where only you can open them`
          : 'Off: if you lose this phone, you lose them too'
      }
      value={isEnabled}
      onChange={(isBackupEnabled) => preferences.setState({ isBackupEnabled })}
    />
  );
}
