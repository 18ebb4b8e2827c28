import { hasErrorCode } from '@cuemark/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Banner } from '../../components';
import { getErrorMessage } from '../../utils/getErrorMessage';

export function SignInErrorBanner({ error }: { error: unknown }) {
  if (error === null) return null;
  const title = getErrorMessage(error);
  if (!hasErrorCode(error, 'sign_in_unavailable')) return <Banner tone="error" title={title} inset={false} />;
  return (
    <Banner
      tone="error"
      icon={CloudOff}
      title={title}
      message="Check your connection and try again. You can keep recording without an account."
      inset={false}
    />
  );
}
