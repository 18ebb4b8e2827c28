import { useEffect, useMemo, useState } from 'react';
import {
  type ColumnMapping,
  type CsvTable,
  type CsvTarget,
  type ImportPlan,
  planImport,
  type ValueFormats,
} from '../../csv';
import { useServices } from '../../hooks/useServices';
import { runInBackground } from '../../utils/logError';

/** `plan` is the latest finished plan; `isCurrent` is false while the one for these arguments is computed. */
export function useImportPlan(
  table: CsvTable,
  target: CsvTarget,
  mapping: ColumnMapping,
  formats: Partial<ValueFormats>,
) {
  const { clock } = useServices().dependencies;
  const request = useMemo(() => ({ table, target, mapping, formats }), [table, target, mapping, formats]);
  const [result, setResult] = useState<{ request: object; plan: ImportPlan } | null>(null);
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const onProgress = (fraction: number) => isCurrent && setProgress(fraction);
    const planning = planImport(request.table, request.target, { ...request, now: clock.now(), onProgress });
    runInBackground(
      'Planning a CSV import',
      planning.then((plan) => isCurrent && setResult({ request, plan })),
    );
    return () => {
      isCurrent = false;
    };
  }, [request, clock]);

  return { plan: result?.plan, isCurrent: result?.request === request, progress };
}
