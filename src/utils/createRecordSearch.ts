import { foldCaseAndAccents, memoizeByRecord, normalizeText } from '@cuemark/domain';

/** A record matches when its texts contain every word of the query. */
export function createRecordSearch<Row extends object>(
  getTexts: (record: Row) => (string | string[] | null)[],
) {
  const getSearchText = memoizeByRecord((record: Row) => foldCaseAndAccents(getTexts(record).join(' ')));
  /** `getExtraText` returns folded text that is stored outside the record. */
  function createPredicate(query: string, getExtraText?: (record: Row) => string | undefined) {
    const words = normalizeText(query).split(' ').filter(Boolean);
    return (record: Row) =>
      words.every((word) => getSearchText(record).includes(word) || getExtraText?.(record)?.includes(word));
  }
  return { getSearchText, createPredicate };
}
