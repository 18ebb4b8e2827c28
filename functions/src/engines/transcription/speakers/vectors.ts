// Allocation-free inner loops over vectors of equal length.

export function addScaled(target: Float64Array, source: Float64Array, scale: number): void {
  for (let index = 0; index < source.length; index++) target[index]! += source[index]! * scale;
}

export function getDotProduct(left: Float64Array, right: Float64Array): number {
  let sum = 0;
  for (let index = 0; index < left.length; index++) sum += left[index]! * right[index]!;
  return sum;
}

export function getSquaredDistance(left: Float64Array, right: Float64Array): number {
  let sum = 0;
  for (let index = 0; index < left.length; index++) sum += (left[index]! - right[index]!) ** 2;
  return sum;
}

export function findMinimumIndex(values: number[]): number {
  return values.indexOf(Math.min(...values));
}
