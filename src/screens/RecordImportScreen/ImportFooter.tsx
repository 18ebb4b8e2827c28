import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../clients';
import { Button, ProgressBar, Stack, Text, useAsyncAction, useToast } from '../../components';
import { useDatabaseReader } from '../../hooks/useDatabaseReader';
import { useServices } from '../../hooks/useServices';
import { countPooledRows, type ImportPlan } from '../../recordFiles';
import { describeOutcome, describeRemainder, getImportLabel } from './describeImport';
import type { ReviewProps } from './types';
import { useProgress } from './useProgress';
import { useUndoImport } from './useUndoImport';

interface ImportFooterProps extends ReviewProps {
  plan: ImportPlan | undefined;
  /** Null once `plan` reflects the current choices. */
  planProgress: number | null;
  onFailure: () => Promise<unknown>;
}

export function ImportFooter({ source, target, noun, plan, planProgress, onFailure }: ImportFooterProps) {
  const { recordImporter } = useServices();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const [writeProgress, reportProgress] = useProgress();
  const database = useDatabaseReader();
  const pooledCount = plan ? countPooledRows(database, target, plan) : 0;
  const [undoImport] = useUndoImport(noun, pooledCount > 0);

  const [importRecords, isImporting] = useAsyncAction(async () => {
    if (!plan) return;
    try {
      const outcome = await recordImporter.applyPlan(target, plan, source.name, reportProgress);
      showToast(describeOutcome(outcome, noun), { label: 'Undo', onPress: undoImport });
    } catch (error) {
      await onFailure();
      throw error;
    }
    if (navigation.isFocused()) navigation.goBack();
  });

  const remainder = plan && describeRemainder(plan);
  return (
    <Stack gap="sm">
      {pooledCount > 0 && (
        <Text variant="caption">
          {`${formatCount(pooledCount, noun)} will go to the pool, because you'd be over your claim limit. Only an admin can delete clients there.`}
        </Text>
      )}
      {remainder ? (
        <Text variant="caption" color="textSecondary">
          {remainder}
        </Text>
      ) : null}
      {planProgress !== null && <ProgressBar label="Checking rows" progress={planProgress} />}
      {isImporting && <ProgressBar label="Importing" progress={writeProgress} />}
      <Button
        label={plan ? getImportLabel(plan, noun) : 'Checking rows'}
        busy={isImporting}
        disabled={planProgress !== null || !plan || plan.newRows.length + plan.updatedRows.length === 0}
        onPress={importRecords}
      />
    </Stack>
  );
}
