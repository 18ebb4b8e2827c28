import type { FollowUp } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { canAddFollowUp, canEditRecord, createEmailUrl, createPhoneUrl } from '../../clients';
import { Button, Icon, Stack, Text, Touchable, useAsyncAction, useToast } from '../../components';
import { useServices } from '../../hooks/useServices';
import { useIsLargeText } from '../../theme';
import { useStyles } from './ClientDetailScreen.styles';
import type { ClientSectionProps } from './types';

export function ClientActions({ client, workspace }: ClientSectionProps) {
  const { id: clientId, phone, email } = client;
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const { system } = useServices().dependencies;
  const [openUrl] = useAsyncAction((url: string) => system.openUrl(url));
  const { showErrorToast } = useToast();
  // Preselects the type of the follow-up that records this contact.
  const [contactKind, setContactKind] = useState<FollowUp['kind']>();

  function bindUrl(kind: FollowUp['kind'], fieldName: string, url: string | null) {
    function contactClient() {
      if (url) {
        setContactKind(kind);
        openUrl(url);
      } else {
        showErrorToast(`Add ${fieldName} first.`);
        navigation.navigate('ClientForm', { clientId });
      }
    }
    return { disabled: !url && !canEditRecord(workspace, client), onPress: contactClient };
  }

  const actions = [
    {
      label: 'Call',
      icon: Phone,
      ...bindUrl('call', 'a phone number', phone && createPhoneUrl('tel', phone)),
    },
    {
      label: 'Message',
      icon: MessageCircle,
      ...bindUrl('message', 'a phone number', phone && createPhoneUrl('sms', phone)),
    },
    {
      label: 'E-mail',
      icon: Mail,
      ...bindUrl('message', 'an e-mail address', email && createEmailUrl(email)),
    },
    {
      label: 'Record',
      icon: Mic,
      disabled: false,
      onPress: () => navigation.navigate('Recorder', { clientId }),
    },
    {
      label: 'Ask',
      icon: Sparkles,
      disabled: false,
      onPress: () =>
        navigation.navigate('Tabs', { screen: 'Assistant', params: { clientId } }, { pop: true }),
    },
  ];

  return (
    <Stack gap="sm">
      <Stack direction="row" gap="sm" align="stretch" wrap={isLargeText}>
        {actions.map(({ label, icon, disabled, onPress }) => (
          <Touchable
            key={label}
            aria-label={icon === Sparkles ? 'Ask about this client' : undefined}
            disabled={disabled}
            onPress={onPress}
            style={[styles.action, isLargeText && styles.halfWidth]}
            contentStyle={[styles.actionContent, disabled && styles.disabled]}
          >
            <Icon icon={icon} size={20} color="accent" />
            <Text variant="caption" color="accent" align="center">
              {label}
            </Text>
          </Touchable>
        ))}
      </Stack>
      {canAddFollowUp(workspace, client) && (
        <Stack direction="row" gap="sm" wrap>
          <Button
            label="Send follow-up"
            icon={Send}
            style={styles.button}
            onPress={() => navigation.navigate('SendFollowUp', { clientId })}
          />
          <Button
            label="Add follow-up"
            icon={Plus}
            variant="tinted"
            style={styles.button}
            onPress={() => navigation.navigate('FollowUpForm', { clientId, kind: contactKind })}
          />
        </Stack>
      )}
    </Stack>
  );
}
