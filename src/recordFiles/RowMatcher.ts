import {
  getIdentityKeys,
  IdentityIndex,
  type IdentityKey,
  type IdentityMatch,
  type IdentityReason,
} from '@cuemark/domain';
import { dequal } from 'dequal';
import { applyRow } from './applyRow';
import type { RowValues } from './readRow';
import type { TargetRecord } from './recordTarget';

/** Two rows of one file that differ are one record only for these reasons. */
const COMBINING_REASONS: IdentityReason[] = ['name and phone number', 'name and e-mail address'];

/** A record with the rows that have been applied to it so far. */
export interface Draft {
  /** Null for a record that the import adds. */
  storedRecord: TargetRecord | null;
  record: TargetRecord;
  /** Of the first such row. */
  rowNumber: number | null;
  values?: Pick<RowValues, 'standardValues' | 'dynamicValues'>;
}

/** Finds the stored record or earlier row that a row is about. */
export class RowMatcher {
  private readonly index = new IdentityIndex<Draft>();

  addDraft(draft: Draft, keys = getIdentityKeys(draft.record)): void {
    this.index.addItem(draft, keys);
  }

  /** Among namesakes, one that already says what `row` says is preferred, so a repeated import changes nothing. */
  findMatch(row: RowValues, keys: readonly IdentityKey[]): IdentityMatch<Draft> | undefined {
    const matches = this.index.findMatches(keys);
    const isAvailable = ({ item, reason }: IdentityMatch<Draft>) =>
      item.rowNumber === null || COMBINING_REASONS.includes(reason);
    const availableMatch = matches.find(isAvailable);
    if (availableMatch && matches.length === 1) return availableMatch;
    const equalMatches = matches.filter(({ item: { record } }) => dequal(applyRow(record, row), record));
    return equalMatches.find(isAvailable) ?? equalMatches[0] ?? availableMatch;
  }
}

/** Where two rows of a record disagree, the earlier one holds. */
export function addRowToDraft(draft: Draft, row: RowValues): void {
  const { phone: _phones, email: _emails, ...earlierValues } = draft.values?.standardValues ?? {};
  draft.values = {
    standardValues: { ...row.standardValues, ...earlierValues },
    dynamicValues: { ...row.dynamicValues, ...draft.values?.dynamicValues },
  };
  draft.record = applyRow(draft.record, { ...row, ...draft.values });
}
