import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { type ColumnMapping, type CsvTable, type CsvTarget, planImport, type ValueFormats } from '../../csv';
import { useServices } from '../../hooks/useServices';
import { getObjectId } from '../../utils/getObjectId';

/** `plan` is the latest finished plan; `isUpToDate` is false while the one for these arguments is computed. */
export function useImportPlan(
  table: CsvTable,
  target: CsvTarget,
  mapping: ColumnMapping,
  formats: Partial<ValueFormats>,
) {
  const { clock } = useServices().dependencies;
  const [progress, setProgress] = useState(0);
  const {
    data: plan,
    isSuccess,
    isPlaceholderData,
  } = useQuery({
    queryKey: ['importPlan', getObjectId(table), getObjectId(target), mapping, formats],
    queryFn: ({ signal }) =>
      planImport(table, target, {
        mapping,
        formats,
        now: clock.now(),
        onProgress: (fraction) => {
          if (!signal.aborted) setProgress(fraction);
        },
      }),
    placeholderData: keepPreviousData,
  });
  return { plan, isUpToDate: isSuccess && !isPlaceholderData, progress };
}
