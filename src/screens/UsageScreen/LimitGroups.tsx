import {
  createUsage,
  DAILY_LIMITS,
  getAllowanceStatus,
  getUsageId,
  isNearLimit,
  type LimitStatus,
  MAX_ACTIVE_JOB_COUNT,
  type MonthlyAllowanceKind,
} from '@cuemark/domain';
import { formatLimitStatus } from '../../billing';
import { ProgressBar, SettingsGroup, Stack, Text } from '../../components';
import { useEntitlements } from '../../hooks/useEntitlements';
import { useRecord, useRecords, useRecordsBy } from '../../hooks/useRecords';
import { useServerTime } from '../../hooks/useServerTime';
import { useAllowanceStatus, useStorageStatus } from '../../hooks/useUsage';
import { formatDateTime, formatFileSize } from '../../utils/format';
import { useStyles } from './UsageScreen.styles';

const PROCESSING_LIMITS_TEXT = `${MAX_ACTIVE_JOB_COUNT} recordings are processed at a time, and the rest wait their turn. After ${DAILY_LIMITS.failedJob} failed recordings in a day, or ${DAILY_LIMITS.refundedMinute / 60} hours of them, processing pauses until the next day.`;

const ALLOWANCE_TITLES: Record<MonthlyAllowanceKind, string> = {
  question: 'Assistant questions',
  generation: 'Rewrites, Skills and comics',
  extraction: 'Document and photo scans',
};

interface LimitRowProps {
  title: string;
  status: LimitStatus;
  formatValue?: (value: number) => string;
}

function LimitRow({ title, status, formatValue }: LimitRowProps) {
  const styles = useStyles();
  const isNear = isNearLimit(status);
  return (
    <Stack gap="sm" style={styles.limitRow}>
      <Stack direction="row" justify="space-between" gap="sm" wrap>
        <Text variant="rowTitle" style={styles.limitTitle}>
          {title}
        </Text>
        <Text variant="mono" color={isNear ? 'warning' : 'textSecondary'}>
          {formatLimitStatus(status, formatValue)}
        </Text>
      </Stack>
      <ProgressBar
        label={title}
        progress={Math.min(1, status.used / status.limit)}
        color={isNear ? 'warning' : 'accent'}
      />
    </Stack>
  );
}

function StorageRow({ title, orgId }: { title: string; orgId: string | null }) {
  return <LimitRow title={title} status={useStorageStatus(orgId)} formatValue={formatFileSize} />;
}

function AllowanceRow({ kind }: { kind: MonthlyAllowanceKind }) {
  return <LimitRow title={ALLOWANCE_TITLES[kind]} status={useAllowanceStatus(kind)} />;
}

export function StorageLimitGroup() {
  const organizations = useRecords('organizations');
  const organizationText =
    organizations.length > 0 ? " Each member's plan adds its storage to the organisation's." : '';
  return (
    <SettingsGroup
      title="Cloud storage"
      footnote={`When it's full, new files stay on your phone and nothing is deleted.${organizationText}`}
    >
      <StorageRow title="Private" orgId={null} />
      {organizations.map(({ id, name }) => (
        <StorageRow key={id} title={name} orgId={id} />
      ))}
    </SettingsGroup>
  );
}

export function AllowanceGroup() {
  const { hasAi, hasComic } = useEntitlements();
  const { resetsAt } = useAllowanceStatus('generation');
  if (!hasAi && !hasComic) return null;
  const resetText =
    resetsAt === null
      ? "A test purchase gives a few minutes and small limits, which don't renew."
      : `These use no minutes, and renew on ${formatDateTime(resetsAt)}.`;
  return (
    <SettingsGroup
      title={resetsAt === null ? 'Test limits' : 'This month'}
      footnote={hasAi ? `${resetText} ${PROCESSING_LIMITS_TEXT}` : resetText}
    >
      {hasAi && <AllowanceRow kind="question" />}
      <AllowanceRow kind="generation" />
      {hasAi && <AllowanceRow kind="extraction" />}
    </SettingsGroup>
  );
}

export function SharedAllowanceGroup({ orgId }: { orgId: string }) {
  const usage = useRecord('usage', getUsageId(orgId)) ?? createUsage(orgId);
  const entitlements = useRecordsBy('entitlements', 'orgId', orgId);
  const now = useServerTime();
  const getStatus = (kind: MonthlyAllowanceKind) => getAllowanceStatus(usage, entitlements, kind, now);
  if (getStatus('question').limit === 0) return null;
  return (
    <SettingsGroup
      title="Shared limits"
      footnote="These use no minutes and renew each month. Each pack with minutes left adds to them."
    >
      <LimitRow title={ALLOWANCE_TITLES.question} status={getStatus('question')} />
      <LimitRow title="Rewrites and Skills" status={getStatus('generation')} />
      <LimitRow title={ALLOWANCE_TITLES.extraction} status={getStatus('extraction')} />
    </SettingsGroup>
  );
}
