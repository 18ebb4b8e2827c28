import { CancelledError, keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import {
  createSheet,
  findHeaderIndex,
  type ImportChoices,
  inferColumnMapping,
  planImport,
  type RecordTarget,
} from '../../recordFiles';
import { findLongestTableIndex, type Table } from '../../tables';
import { getObjectId } from '../../utils/getObjectId';
import { useProgress } from './useProgress';

/** Where the records are in a file. Without a `headerIndex`, it is inferred. */
export interface SheetLocation {
  tableIndex: number;
  headerIndex?: number;
}

/** `plan` is the latest finished plan; `isUpToDate` is false while the one for the current choices is computed. */
export function useImportPlan(tables: readonly Table[], target: RecordTarget) {
  const { clock } = useServices().dependencies;
  const [progress, reportProgress] = useProgress();
  const [userChoices, setUserChoices] = useState<SheetLocation & Partial<ImportChoices>>({
    tableIndex: findLongestTableIndex(tables),
  });
  const { tableIndex, headerIndex: chosenHeaderIndex } = userChoices;
  const table = tables[tableIndex];
  const headerIndex = useMemo(
    () => chosenHeaderIndex ?? (table ? findHeaderIndex(table, target) : 0),
    [chosenHeaderIndex, table, target],
  );

  const { data: sheet, error: sheetError } = useQuery({
    queryKey: ['importSheet', getObjectId(tables), tableIndex, headerIndex],
    queryFn: table ? () => createSheet(table, headerIndex) : skipToken,
    // Comparing 50,000 rows with the previous result would block the screen.
    structuralSharing: false,
  });
  const choices = useMemo(
    () => ({ mapping: sheet ? inferColumnMapping(sheet, target) : [], ...userChoices }),
    [sheet, target, userChoices],
  );
  const {
    data: plan,
    error: planError,
    isSuccess,
    isPlaceholderData,
  } = useQuery({
    queryKey: ['importPlan', getObjectId(choices)],
    queryFn: sheet
      ? ({ signal }) =>
          planImport(sheet, target, choices, clock.now(), (fraction) => {
            if (signal.aborted) throw new CancelledError();
            reportProgress(fraction);
          })
      : skipToken,
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });

  return {
    location: { tableIndex, headerIndex },
    sheet,
    choices,
    plan,
    progress,
    error: sheetError ?? planError,
    isUpToDate: isSuccess && !isPlaceholderData,
    /** Discards the other choices, which were about other columns. */
    setLocation: (location: SheetLocation) => setUserChoices(location),
    updateChoices: (changes: Partial<ImportChoices>) =>
      setUserChoices((current) => ({ ...current, ...changes })),
  };
}
