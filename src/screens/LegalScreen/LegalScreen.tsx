import { PRIVACY_POLICY, TERMS_OF_USE } from '@cuemark/domain';
import { Header, Screen } from '../../components';
import type { ScreenProps } from '../../types';
import { LegalArticle } from './LegalArticle';
import { LicenseList } from './LicenseList';

const TITLES = { privacy: PRIVACY_POLICY.title, terms: TERMS_OF_USE.title, licenses: 'Licences' };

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
