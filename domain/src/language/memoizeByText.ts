const MAX_ENTRY_COUNT = 50_000;

/** Caches `computeValue` by its argument. The cache is emptied when it is full. */
export function memoizeByText<Result extends object | string | number>(
  computeValue: (text: string) => Result,
): (text: string) => Result {
  const resultByText = new Map<string, Result>();
  return (text) => {
    let result = resultByText.get(text);
    if (result === undefined) {
      result = computeValue(text);
      if (resultByText.size >= MAX_ENTRY_COUNT) resultByText.clear();
      resultByText.set(text, result);
    }
    return result;
  };
}
