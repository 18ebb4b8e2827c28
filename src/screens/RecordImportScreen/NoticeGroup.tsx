import { PagedGroup, SettingsItem } from '../../components';
import type { RowNotice } from '../../recordFiles';

export function NoticeGroup({ title, notices }: { title: string; notices: readonly RowNotice[] }) {
  if (notices.length === 0) return null;
  return (
    <PagedGroup
      title={`${title} (${notices.length})`}
      items={notices}
      renderItem={({ rowNumber, reason }) => (
        <SettingsItem key={rowNumber + reason} title={`Row ${rowNumber}`} description={reason} />
      )}
    />
  );
}
