export function sumBy<Item>(items: ArrayLike<Item>, getValue: (item: Item, index: number) => number): number {
  let sum = 0;
  for (let index = 0; index < items.length; index++) sum += getValue(items[index] as Item, index);
  return sum;
}

export function sumValues(values: ArrayLike<number>): number {
  return sumBy(values, (value) => value);
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(minimum, value), maximum);
}
