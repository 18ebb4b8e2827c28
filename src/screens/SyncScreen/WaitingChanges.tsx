import { SettingsGroup, SettingsItem } from '../../components';
import { useDatabaseReader } from '../../hooks/useDatabaseReader';
import { useLocalRows } from '../../hooks/useRecords';
import { SYNC_QUEUE } from '../../storage';
import { describeChange } from '../../sync';

const MAX_ROW_COUNT = 30;

export function WaitingChanges() {
  const database = useDatabaseReader();
  const entries = useLocalRows(SYNC_QUEUE).filter(({ refusal }) => !refusal);
  const hiddenCount = entries.length - MAX_ROW_COUNT;
  if (entries.length === 0) return null;
  return (
    <SettingsGroup title="Waiting" footnote={hiddenCount > 0 ? `And ${hiddenCount} more` : undefined}>
      {entries.slice(0, MAX_ROW_COUNT).map((entry) => {
        const { title, summary } = describeChange(database, entry);
        return <SettingsItem key={entry.id} title={title} description={summary} />;
      })}
    </SettingsGroup>
  );
}
