// Inner loops over the length of the first vector.

export function addScaled(target: Float64Array, source: Float64Array, scale: number): void {
  for (let index = 0; index < target.length; index++) target[index]! += source[index]! * scale;
}

export function getDotProduct(left: Float64Array, right: Float64Array): number {
  let sum = 0;
  for (let index = 0; index < left.length; index++) sum += left[index]! * right[index]!;
  return sum;
}

export function getSquaredDistance(left: Float64Array, right: Float64Array): number {
  let sum = 0;
  for (let index = 0; index < left.length; index++) {
    const difference = left[index]! - right[index]!;
    sum += difference * difference;
  }
  return sum;
}

/** A copy of length 1. The zero vector stays zero. */
export function normalizeLength(vector: Float64Array): Float64Array {
  const result = new Float64Array(vector.length);
  addScaled(result, vector, 1 / (Math.sqrt(getDotProduct(vector, vector)) || 1));
  return result;
}

export function findMinimumIndex(values: number[]): number {
  let minimumIndex = 0;
  for (let index = 1; index < values.length; index++)
    if (values[index]! < values[minimumIndex]!) minimumIndex = index;
  return minimumIndex;
}
