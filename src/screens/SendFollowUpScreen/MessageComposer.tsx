import { addCalendarDays, type CalendarDate, mergeText, type Product } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { Platform } from 'react-native';
import { createEmailUrl, createSmsUrl } from '../../clients';
import {
  Button,
  DateField,
  Header,
  Screen,
  Stack,
  TextField,
  useAsyncAction,
  useConfirm,
  useDiscardGuard,
  useToast,
} from '../../components';
import { useRiskContext } from '../../hooks/useRiskContext';
import { useServices } from '../../hooks/useServices';
import { formatCalendarDate } from '../../utils/format';
import { toggleItem } from '../../utils/toggleItem';
import {
  formatFollowUpMessage,
  logSentFollowUp,
  MAX_SENT_PRODUCT_COUNT,
  type MessageParts,
} from '../../visits';
import { ProductChoices } from './ProductChoices';
import { useStyles } from './SendFollowUpScreen.styles';

const DEFAULT_INTERVAL_DAYS = 3;

export function MessageComposer({ parts }: { parts: MessageParts }) {
  const { client, workspace } = parts;
  const styles = useStyles();
  const navigation = useNavigation();
  const { database, dependencies } = useServices();
  const { system, sharing, clock } = dependencies;
  const confirm = useConfirm();
  const { showToast } = useToast();
  const { today } = useRiskContext(workspace);
  const [products, setProducts] = useState<Product[]>([]);
  const generatedMessage = formatFollowUpMessage(parts, products);
  const [message, setMessage] = useState(generatedMessage);
  const [nextAt, setNextAt] = useState<CalendarDate | null>(
    client.nextFollowUpAt && client.nextFollowUpAt > today
      ? client.nextFollowUpAt
      : addCalendarDays(today, DEFAULT_INTERVAL_DAYS),
  );
  const allowLeave = useDiscardGuard(message !== generatedMessage);

  function toggleProduct(productId: string) {
    const productIds = toggleItem(
      products.map(({ id }) => id),
      productId,
      MAX_SENT_PRODUCT_COUNT,
    );
    const nextProducts = productIds.flatMap((id) => database.getTable('products').get(id) ?? []);
    setProducts(nextProducts);
    // A three-way merge keeps what the user has typed.
    setMessage(mergeText(generatedMessage, message, formatFollowUpMessage(parts, nextProducts)));
  }

  // The phone's apps do not report whether a message was sent, so the user is asked.
  const [sendMessage] = useAsyncAction(async (openApp: () => Promise<void>) => {
    await openApp();
    const isSent = await confirm({
      title: 'Did you send it?',
      message: `It goes into the timeline${nextAt ? `, with the next follow-up on ${formatCalendarDate(nextAt)}` : ''}.`,
      confirmLabel: 'Yes, log it',
      cancelLabel: 'Not yet',
    });
    if (!isSent) return;
    await logSentFollowUp(database, workspace, { clientId: client.id, products, nextAt }, clock.now());
    allowLeave();
    navigation.goBack();
    showToast('Follow-up logged');
  });
  const channels = [
    {
      label: 'E-mail',
      icon: Mail,
      isAddressed: client.email,
      openApp: () =>
        system.openUrl(createEmailUrl(client.email ?? '', { subject: 'Following up', body: message })),
    },
    {
      label: 'SMS',
      icon: MessageCircle,
      isAddressed: client.phone,
      openApp: () => system.openUrl(createSmsUrl(client.phone ?? '', message, Platform.OS)),
    },
    { label: 'Share', icon: Share, isAddressed: true, openApp: () => sharing.shareText(message) },
  ];
  const primaryChannel = channels.find(({ isAddressed }) => isAddressed);
  return (
    <Screen
      scroll
      header={<Header title="Send follow-up" caption={client.name} onBack={() => navigation.goBack()} />}
      footer={
        <Stack direction="row" gap="sm" wrap>
          {channels.map((channel) => (
            <Button
              key={channel.label}
              label={channel.label}
              icon={channel.icon}
              variant={channel === primaryChannel ? 'filled' : 'tinted'}
              disabled={message.trim() === ''}
              style={styles.channel}
              onPress={() => sendMessage(channel.openApp)}
            />
          ))}
        </Stack>
      }
    >
      <ProductChoices
        client={client}
        workspace={workspace}
        selectedProducts={products}
        onToggle={toggleProduct}
      />
      <TextField label="Message" value={message} onChangeText={setMessage} multiline numberOfLines={12} />
      <DateField label="Next follow-up" value={nextAt} onChange={setNextAt} minimumDate={today} />
    </Screen>
  );
}
