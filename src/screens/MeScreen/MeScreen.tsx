import { useNavigation } from '@react-navigation/native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import FileText from 'lucide-react-native/icons/file-text';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { Header, Screen, SettingsGroup, SettingsItem, Text } from '../../components';
import { useServices } from '../../hooks/useServices';
import { AccountActions } from './AccountActions';
import { AccountSection } from './AccountSection';
import { AppearanceItem } from './AppearanceItem';
import { DataSection } from './DataSection';
import { DiagnosticLogItem } from './DiagnosticLogItem';
import { ExportSection } from './ExportSection';
import { PlanSection } from './PlanSection';
import { WorkspaceSection } from './WorkspaceSection';

const LEGAL_PAGES = [
  { page: 'privacy', title: 'Privacy policy', icon: ShieldCheck },
  { page: 'terms', title: 'Terms of use', icon: FileText },
  { page: 'licenses', title: 'Licences', icon: Scale },
] as const;

export function MeScreen() {
  const navigation = useNavigation();
  const { account, dependencies } = useServices();
  return (
    <Screen scroll header={<Header title="Me" />}>
      <AccountSection />
      {dependencies.backend && <PlanSection />}
      {dependencies.backend && <WorkspaceSection />}
      <SettingsGroup title="Make it yours">
        <SettingsItem
          icon={LayoutTemplate}
          title="Template and fields"
          description="Fit clients and products to your industry"
          onPress={() => navigation.navigate('Templates')}
        />
        <SettingsItem
          icon={WandSparkles}
          title="Skills"
          description="Your own prompts to run on a note"
          onPress={() => navigation.navigate('Skills')}
        />
        <SettingsItem
          icon={SpellCheck}
          title="Vocabulary"
          description="Names that transcripts should spell your way"
          onPress={() => navigation.navigate('Vocabulary')}
        />
        <SettingsItem
          icon={Bluetooth}
          title="Devices"
          description="Recorder card and watch"
          onPress={() => navigation.navigate('Devices')}
        />
        <AppearanceItem />
      </SettingsGroup>
      <DataSection />
      <ExportSection />
      <SettingsGroup title="About">
        {LEGAL_PAGES.map(({ page, title, icon }) => (
          <SettingsItem
            key={page}
            icon={icon}
            title={title}
            onPress={() => navigation.navigate('Legal', { page })}
          />
        ))}
        <DiagnosticLogItem />
      </SettingsGroup>
      {account && <AccountActions />}
      <Text variant="caption" color="textTertiary" align="center">
        Cuemark {dependencies.appVersion}
      </Text>
    </Screen>
  );
}
