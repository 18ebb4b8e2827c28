import { type Client, formatBudget, formatMoney, type Product } from '@cuemark/domain';
import { Banner, PagedGroup, SettingsItem } from '../../components';
import type { ImportPlan, SkippedRow } from '../../csv';
import { formatCalendarDate } from '../../utils/format';

function describeRecord(record: Client | Product, currency: string): string {
  const details =
    'needs' in record
      ? [
          record.phone,
          record.email,
          formatBudget(record, currency),
          record.preferredAreas.join(', '),
          record.nextFollowUpAt && `Follow-up ${formatCalendarDate(record.nextFollowUpAt)}`,
        ]
      : [record.category, record.area, record.price && formatMoney(record.price, currency)];
  return details.filter(Boolean).join(' · ');
}

function SkippedRowGroup({ title, rows }: { title: string; rows: readonly SkippedRow[] }) {
  if (rows.length === 0) return null;
  return (
    <PagedGroup
      title={`${title} (${rows.length})`}
      items={rows}
      renderItem={({ rowNumber, reason }) => (
        <SettingsItem key={rowNumber} title={`Row ${rowNumber}`} description={reason} />
      )}
    />
  );
}

interface ImportPreviewProps {
  plan: ImportPlan;
  currency: string;
  hasNameColumn: boolean;
}

export function ImportPreview({ plan, currency, hasNameColumn }: ImportPreviewProps) {
  if (!hasNameColumn)
    return (
      <Banner
        inset={false}
        tone="warning"
        title="Which column holds the name?"
        message="Set one of the columns below to Name."
      />
    );
  return (
    <>
      {plan.records.length > 0 ? (
        <PagedGroup
          title={`Ready to import (${plan.records.length})`}
          items={plan.records}
          renderItem={(record) => (
            <SettingsItem
              key={record.id}
              title={record.name}
              description={describeRecord(record, currency)}
            />
          )}
        />
      ) : (
        <Banner
          inset={false}
          tone="neutral"
          title="Nothing new to import"
          message="Each row is listed below with its reason."
        />
      )}
      <SkippedRowGroup title="Can't be imported" rows={plan.rejectedRows} />
      <SkippedRowGroup title="Duplicates to skip" rows={plan.duplicateRows} />
    </>
  );
}
