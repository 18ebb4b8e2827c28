import { memoizeByRecord, normalizeText } from '@cuemark/domain';

/** Returns a predicate factory: a record matches when its texts contain every word of the query. */
export function createRecordSearch<Row extends object>(
  getTexts: (record: Row) => (string | string[] | null)[],
) {
  const getSearchText = memoizeByRecord((record: Row) => normalizeText(getTexts(record).join(' ')));
  return (query: string) => {
    const words = normalizeText(query).split(' ').filter(Boolean);
    return (record: Row) => words.every((word) => getSearchText(record).includes(word));
  };
}
