import { memoizeByRecord, parseSearchQuery, toSearchText } from '@cuemark/domain';

/** A record matches when its texts contain every term of the query. */
export function createRecordSearch<Row extends object>(
  getTexts: (record: Row) => (string | string[] | null)[],
) {
  const getSearchText = memoizeByRecord((record: Row) => toSearchText(getTexts(record).join('|')));
  /** `getExtraText` returns the `toSearchText` of what is stored outside the record. */
  function createPredicate(query: string, getExtraText?: (record: Row) => string | undefined) {
    const terms = parseSearchQuery(query);
    return (record: Row) =>
      terms.every((term) => getSearchText(record).includes(term) || getExtraText?.(record)?.includes(term));
  }
  return { getSearchText, createPredicate };
}
