import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton, SettingsGroup, SettingsItem, Stack, Text, Thumbnail } from '../../components';
import { useProfile } from '../../hooks/useProfile';
import { useProfilePhotoUri } from '../../hooks/useProfilePhotoUri';
import { useServices } from '../../hooks/useServices';
import { useIsLargeText } from '../../theme';
import { useStyles } from './AccountSection.styles';
import { DisplayNameSheet } from './DisplayNameSheet';

export function AccountSection() {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const { account, dependencies } = useServices();
  const { displayName, businessCard } = useProfile();
  const photoUri = useProfilePhotoUri();
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <>
      <SettingsGroup>
        <View style={styles.identity}>
          <Stack direction="row" gap="md">
            {!isLargeText && (
              <Thumbnail
                imageUri={photoUri}
                icon={displayName ? undefined : User}
                name={displayName}
                shape="circle"
                size={56}
              />
            )}
            <View style={styles.texts}>
              <Text variant="headline" numberOfLines={2}>
                {displayName || (account ? 'Your account' : 'Not signed in')}
              </Text>
              <Text
                variant="supporting"
                color="textSecondary"
                numberOfLines={account ? 1 : undefined}
                ellipsizeMode="middle"
              >
                {account?.email ?? 'Your notes stay on this phone'}
              </Text>
            </View>
            {account && (
              <IconButton
                icon={Pencil}
                label="Edit your name"
                size={36}
                color="textSecondary"
                onPress={() => setIsEditingName(true)}
              />
            )}
          </Stack>
          {!account && dependencies.backend && (
            <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
          )}
        </View>
        <SettingsItem
          icon={QrCode}
          title="Business card"
          description={businessCard.name ? 'Show or share your QR code' : 'Make a card that people can scan'}
          onPress={() => navigation.navigate('BusinessCard')}
        />
      </SettingsGroup>
      <DisplayNameSheet visible={isEditingName} onClose={() => setIsEditingName(false)} />
    </>
  );
}
