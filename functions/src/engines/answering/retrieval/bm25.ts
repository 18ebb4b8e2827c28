const SATURATION = 1.2;

export function computeInverseFrequency(matchCount: number, totalCount: number): number {
  return Math.log(1 + (totalCount - matchCount + 0.5) / (matchCount + 0.5));
}

/** 1 for one occurrence in a text of average length; approaches 2.2. */
export function saturateFrequency(frequency: number, lengthFactor = 1): number {
  return (frequency * (SATURATION + 1)) / (frequency + SATURATION * lengthFactor);
}
