import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { BusinessCardDetails } from '../../businessCard';
import { Icon, Stack, Text, Thumbnail } from '../../components';
import { useStyles } from './BusinessCardScreen.styles';

export interface CardContent {
  details: BusinessCardDetails;
  photoUri: string | null;
}

export function CardPreview({ details, photoUri, children }: PropsWithChildren<CardContent>) {
  const styles = useStyles();
  const { name, title, company, phone, email } = details;
  const contactLines = [
    { key: 'phone', icon: Phone, text: phone },
    { key: 'email', icon: Mail, text: email },
  ].filter(({ text }) => text !== '');

  return (
    <View role="group" aria-label="Card preview" style={styles.card}>
      <View style={styles.accentBand} />
      <View style={styles.details}>
        <Stack direction="row">
          <Thumbnail
            imageUri={photoUri}
            icon={name ? undefined : User}
            name={name}
            tone="accent"
            shape="circle"
            size={68}
          />
          <Stack gap="xxs" style={styles.fill}>
            <Text variant="headline" color={name ? 'textPrimary' : 'textTertiary'}>
              {name || 'Your name'}
            </Text>
            {title ? (
              <Text variant="supporting" color="textSecondary">
                {title}
              </Text>
            ) : null}
            {company ? (
              <Text variant="label" color="accent">
                {company}
              </Text>
            ) : null}
          </Stack>
        </Stack>
        {contactLines.length > 0 && (
          <Stack gap="sm">
            {contactLines.map(({ key, icon, text }) => (
              <Stack key={key} direction="row" gap="md">
                <Icon icon={icon} size={16} color="accent" />
                <Text style={styles.fill}>{text}</Text>
              </Stack>
            ))}
          </Stack>
        )}
      </View>
      {children}
    </View>
  );
}
