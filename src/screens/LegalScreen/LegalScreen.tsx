import { Header, Screen } from '../../components';
import type { ScreenProps } from '../../types';
import { LegalArticle } from './LegalArticle';
import { LicenseList } from './LicenseList';
import { PRIVACY_POLICY } from './privacyPolicy';
import { TERMS_OF_USE } from './termsOfUse';

const TITLES = { privacy: 'Privacy policy', terms: 'Terms of use', licenses: 'Licences' };

export function LegalScreen({ navigation, route }: ScreenProps<'Legal'>) {
  const { page } = route.params;
  return (
    <Screen
      scroll
      padded={page === 'licenses'}
      header={<Header title={TITLES[page]} onBack={navigation.goBack} />}
    >
      {page === 'licenses' ? (
        <LicenseList />
      ) : (
        <LegalArticle {...(page === 'privacy' ? PRIVACY_POLICY : TERMS_OF_USE)} />
      )}
    </Screen>
  );
}
