import { SettingsGroup, SettingsItem, Text, useAsyncAction } from '../../components';
import { useProgressiveItems } from '../../hooks/useFirstFrame';
import { useServices } from '../../hooks/useServices';
import { CREDITS_BY_CATEGORY } from './credits';

export function LicenseList() {
  const { system } = useServices().dependencies;
  const [openUrl] = useAsyncAction((url: string) => system.openUrl(url));
  const categories = useProgressiveItems(Object.entries(CREDITS_BY_CATEGORY), 1);
  return (
    <>
      <Text variant="prose" color="textSecondary">
        Cuemark is built on open work. Tap an entry for its authors and its full licence.
      </Text>
      {categories.map(([category, credits]) => (
        <SettingsGroup key={category} title={category}>
          {credits.map(({ name, attribution, license, url }) => (
            <SettingsItem
              key={name}
              title={name}
              description={attribution ? `${attribution} · ${license}` : license}
              onPress={() => openUrl(url)}
            />
          ))}
        </SettingsGroup>
      ))}
    </>
  );
}
