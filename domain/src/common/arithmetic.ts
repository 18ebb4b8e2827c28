export function sumBy<Item>(items: readonly Item[], getValue: (item: Item, index: number) => number): number {
  return items.reduce((sum, item, index) => sum + getValue(item, index), 0);
}

export function sumValues(values: readonly number[]): number {
  return sumBy(values, (value) => value);
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(minimum, value), maximum);
}
