import { sumBy } from '@cuemark/domain';

export function concatBytes(parts: readonly ArrayLike<number>[]): Uint8Array {
  const result = new Uint8Array(sumBy(parts, (part) => part.length));
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
}
