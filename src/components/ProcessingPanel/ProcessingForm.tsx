import {
  DEFAULT_PROCESSING_OPTIONS,
  findPayer,
  getLanguageName,
  getRemainingRetryCount,
  getRequiredMinutes,
  getSpendableMinutes,
  type Job,
  MAX_JOB_RETRY_COUNT,
  type Note,
} from '@cuemark/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import pluralize from 'pluralize';
import { useState } from 'react';
import { formatMinutes } from '../../billing';
import { type EntitlementSummary, useEntitlements } from '../../hooks/useEntitlements';
import { usePreference } from '../../hooks/usePreference';
import { useLocalRow, useRecord } from '../../hooks/useRecords';
import { useServerCapabilities } from '../../hooks/useServerCapabilities';
import { useServices } from '../../hooks/useServices';
import { useServerTime } from '../../hooks/useServerTime';
import { useUsageAction } from '../../hooks/useUsageAction';
import { updateNote } from '../../notes';
import { moveNoteToOrganization } from '../../organizations';
import { getPrepaidMinutes, LIVE_SESSIONS, PROCESSING_REQUESTS } from '../../processing';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { AllowanceBanner, StorageQuotaBanner } from '../LimitBanners';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { useAsyncAction } from '../useAsyncAction';
import { usePayerGate } from '../usePayerGate';
import { NotesLanguageField } from './NotesLanguageField';
import { ProcessingOptionFields } from './ProcessingOptionFields';
import { SharedMinutesOffer } from './SharedMinutesOffer';

const LIMIT_ERROR_CODES = ['allowance_exceeded', 'storage_quota_exceeded', 'organization_quota_exceeded'];

function describeCost(
  requiredMinutes: number,
  { payers, hasAi, availableMinutes }: EntitlementSummary,
  now: number,
): string {
  // An import can have no duration until the server has measured it.
  const cost =
    requiredMinutes > 0 ? `Uses ${formatMinutes(requiredMinutes)}` : "Uses the recording's length in minutes";
  const payer = findPayer(payers, { feature: 'ai', requiredMinutes }, now);
  if (payer?.orgId)
    return `${cost} · your team pays · ${formatMinutes(getSpendableMinutes(payer, now))} left`;
  return hasAi ? `${cost} · ${formatMinutes(availableMinutes)} left` : `${cost} from a plan or a pack`;
}

function describeCharge(prepaidMinutes: number): string {
  return prepaidMinutes > 0
    ? `Your recording is safe, and the ${formatMinutes(prepaidMinutes)} of its live transcript won't be charged again.`
    : 'Your recording is safe and no minutes were used.';
}

function describeRetries(failedJob: Job | undefined): string {
  if (!failedJob) return '';
  const remainingRetryCount = getRemainingRetryCount(failedJob);
  return remainingRetryCount > 0
    ? ` ${pluralize('retry', remainingRetryCount, true)} left.`
    : ` It still failed after ${MAX_JOB_RETRY_COUNT} retries; you can start again from the beginning.`;
}

export function ProcessingForm({ note }: { note: Note }) {
  const request = useLocalRow(PROCESSING_REQUESTS, note.id);
  const job = useRecord('jobs', note.id);
  const entitlementSummary = useEntitlements(note.orgId);
  const currentServices = useServices();
  const now = useServerTime();
  const failedJob = job?.status === 'failed' ? job : undefined;
  const failure = request?.failure ?? failedJob?.failure;
  const isLimitFailure = LIMIT_ERROR_CODES.some((code) => code === failure?.code);
  const usageAction = useUsageAction();
  const [areOptionsExpanded, setOptionsExpanded] = useState(false);
  const showsOptions = areOptionsExpanded || failure?.code === 'unsupported_language';
  const { languages, canWrite } = useServerCapabilities({ shouldRefresh: showsOptions });
  const defaultOptions = { ...DEFAULT_PROCESSING_OPTIONS, language: usePreference('spokenLanguage') };
  const [selectedOptions, setOptions] = useState(request?.options ?? job?.options ?? defaultOptions);
  const options = languages.includes(selectedOptions.language)
    ? selectedOptions
    : { ...selectedOptions, language: DEFAULT_PROCESSING_OPTIONS.language };
  const lastNotesLanguage = usePreference('notesLanguage');
  const [selectedNotesLanguage, setNotesLanguage] = useState(note.notesLanguage ?? lastNotesLanguage);
  const notesLanguage = canWrite ? selectedNotesLanguage : null;
  const optionLabels = [
    getLanguageName(options.language),
    options.speakerCount ? pluralize('speaker', options.speakerCount, true) : 'Detect speakers',
    notesLanguage && `Notes in ${getLanguageName(notesLanguage)}`,
  ];

  const liveSession = useLocalRow(LIVE_SESSIONS, note.id);
  const prepaidMinutes = failedJob?.prepaidMinutes ?? getPrepaidMinutes(liveSession, note.orgId);
  const requiredMinutes = Math.max(
    0,
    getRequiredMinutes(job?.durationMs ?? note.durationMs) - prepaidMinutes,
  );
  const isPrepaid = prepaidMinutes > 0 && requiredMinutes === 0;
  const isRetry = failedJob ? getRemainingRetryCount(failedJob) > 0 : Boolean(failure);
  const payerGate = usePayerGate(note, requiredMinutes, {
    label: 'Share and process',
    onShare: (orgId) => moveNoteToOrganization(currentServices, note, orgId),
  });
  const [requestProcessing, isRequesting] = useAsyncAction(async () => {
    const services = isPrepaid ? currentServices : await payerGate.requirePayer();
    if (!services) return;
    services.preferences.setState({ spokenLanguage: options.language, notesLanguage });
    if (notesLanguage !== note.notesLanguage) await updateNote(services.database, note.id, { notesLanguage });
    await services.processing.requestProcessing(note.id, options);
  });

  return (
    <Card>
      {failure ? (
        <Banner
          inset={false}
          tone="error"
          icon={CircleAlert}
          title={failure.userMessage}
          message={`${describeCharge(prepaidMinutes)}${describeRetries(failedJob)}`}
          action={isLimitFailure ? usageAction : undefined}
        />
      ) : (
        <Stack gap="xs">
          <Text variant="contentTitle">Turn this recording into notes</Text>
          <Text variant="supporting" color="textSecondary">
            Get a transcript, a summary, decisions and to-dos. Each one plays its moment.
          </Text>
        </Stack>
      )}
      {showsOptions ? (
        <>
          <ProcessingOptionFields languages={languages} options={options} onChange={setOptions} />
          {canWrite && <NotesLanguageField value={notesLanguage} onChange={setNotesLanguage} />}
        </>
      ) : (
        <Stack direction="row">
          <Chip
            icon={SlidersHorizontal}
            label={optionLabels.filter(Boolean).join(' · ')}
            onPress={() => setOptionsExpanded(true)}
          />
        </Stack>
      )}
      {!isLimitFailure && (
        <>
          <AllowanceBanner kind="failedJob" inset={false} />
          <AllowanceBanner kind="refundedMinute" inset={false} />
          {note.remoteUrl === null && <StorageQuotaBanner orgId={note.orgId} inset={false} />}
        </>
      )}
      <Button
        label={isRetry ? 'Retry' : 'Process with AI'}
        icon={isRetry ? RotateCw : Sparkles}
        busy={isRequesting}
        onPress={requestProcessing}
      />
      <Text variant="caption" color="textTertiary" align="center">
        {isPrepaid
          ? 'Already paid for by its live transcript'
          : describeCost(requiredMinutes, entitlementSummary, now)}
      </Text>
      {!isPrepaid && <SharedMinutesOffer note={note} requiredMinutes={requiredMinutes} />}
      {payerGate.dialog}
    </Card>
  );
}
