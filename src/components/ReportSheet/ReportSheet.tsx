import {
  type AiReport,
  createCommonError,
  reportAiContentContract,
  reportFormSchema,
  type ReportTarget,
} from '@cuemark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useServices } from '../../hooks/useServices';
import { FormChipField } from '../FormChipField';
import { FormTextField } from '../FormFields';
import { FormSheet } from '../FormSheet';
import { Text } from '../Text';
import { useToast } from '../ToastHost';

const REASON_LABELS: Record<AiReport['reason'], string> = {
  incorrect: 'Wrong',
  offensive: 'Offensive',
  private: 'Private data',
  other: 'Other',
};

const TEXTS_BY_KIND = {
  answer: { title: 'Report this answer', content: 'this answer' },
  note: { title: 'Report these AI notes', content: 'what AI wrote about this recording' },
};

interface ReportSheetProps {
  kind: ReportTarget['kind'];
  /** Null closes the sheet. */
  recordId: string | null;
  onClose: () => void;
}

export function ReportSheet({ kind, recordId, onClose }: ReportSheetProps) {
  const { server } = useServices();
  const { showToast } = useToast();
  const form = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { reason: 'incorrect' as const, comment: '' },
  });
  const { title, content } = TEXTS_BY_KIND[kind];

  async function sendReport(values: Pick<AiReport, 'reason' | 'comment'>) {
    if (!server || recordId === null)
      throw createCommonError('unauthenticated', 'sendReport requires an account and a recordId');
    await server.functions.call(reportAiContentContract, { kind, recordId, ...values });
    showToast('Report sent. Thank you.');
  }

  return (
    <FormSheet
      visible={recordId !== null}
      title={title}
      saveLabel="Send report"
      form={form}
      onSave={sendReport}
      onClose={onClose}
    >
      <FormChipField
        control={form.control}
        name="reason"
        label="What's the problem?"
        optionLabels={REASON_LABELS}
      />
      <FormTextField control={form.control} name="comment" label="Details" placeholder="Optional" multiline />
      <Text variant="supporting" color="textSecondary">
        The people who run Cuemark can read {content}, with its quotations, for 90 days. Your audio is not
        included.
      </Text>
    </FormSheet>
  );
}
