import Share from 'lucide-react-native/icons/share';
import { type DocumentModel, formatPlainText } from '../../documents';
import { useServices } from '../../hooks/useServices';
import { Button, type ButtonProps } from '../Button';
import { Stack } from '../Stack';
import { useToast } from '../ToastHost';
import { useAsyncAction } from '../useAsyncAction';
import { usePdfSharing } from '../usePdfSharing';
import { useStyles } from './ShareSheet.styles';

/** Shows its own progress while `onShare` runs. */
export function ShareButton({
  onShare,
  ...buttonProps
}: Omit<ButtonProps, 'onPress'> & { onShare: () => Promise<void> }) {
  const styles = useStyles();
  const [startSharing, isBusy] = useAsyncAction(onShare);
  return (
    <Button
      variant="outlined"
      {...buttonProps}
      busy={isBusy}
      onPress={startSharing}
      style={styles.formatButton}
    />
  );
}

export function FormatButtons({ model }: { model: DocumentModel }) {
  const { dependencies, documentSharing } = useServices();
  const { showToast } = useToast();
  const sharePdf = usePdfSharing();

  async function copyText() {
    await dependencies.system.copyText(formatPlainText(model));
    showToast('Copied');
  }

  return (
    <Stack gap="sm">
      <ShareButton label="Share PDF" icon={Share} variant="filled" onShare={() => sharePdf(model)} />
      <Stack direction="row" gap="sm" wrap>
        <ShareButton label="Word" onShare={() => documentSharing.shareDocument(model, 'word')} />
        <ShareButton label="Plain text" onShare={() => documentSharing.shareDocument(model, 'text')} />
        <ShareButton label="Copy" onShare={copyText} />
      </Stack>
    </Stack>
  );
}
