/** Caches `compute` by the identity of an immutable record, for as long as that record is referenced. */
export function memoizeByRecord<Key extends object, Result extends object | string>(
  computeValue: (record: Key) => Result,
): (record: Key) => Result {
  const resultByRecord = new WeakMap<Key, Result>();
  return (record) => {
    let result = resultByRecord.get(record);
    if (result === undefined) {
      result = computeValue(record);
      resultByRecord.set(record, result);
    }
    return result;
  };
}
