import type { IdentityKey, IdentityReason } from './identityKeys';

/** Bounds a lookup. Further items with the same value are found only by equal qualifiers. */
const MAX_BUCKET_SIZE = 16;

export interface IdentityMatch<Item> {
  item: Item;
  reason: IdentityReason;
}

const getBucketKey = ({ reason, value }: IdentityKey) => `${reason}|${value}`;
const getOverflowKey = (key: IdentityKey) => `${getBucketKey(key)}|${key.qualifiers.join('|')}`;

const areCompatible = (left: string[], right: string[]) =>
  left.every((qualifier, index) => !qualifier || !right[index] || qualifier === right[index]);

/** Finds the clients or products that are the same person or thing as another, in constant time. */
export class IdentityIndex<Item> {
  private readonly buckets = new Map<string, { item: Item; qualifiers: string[] }[]>();

  addItem(item: Item, keys: readonly IdentityKey[]): void {
    for (const key of keys) {
      let bucketKey = getBucketKey(key);
      if (this.buckets.get(bucketKey)?.length === MAX_BUCKET_SIZE) bucketKey = getOverflowKey(key);
      const bucket = this.buckets.get(bucketKey);
      const entry = { item, qualifiers: key.qualifiers };
      if (!bucket) this.buckets.set(bucketKey, [entry]);
      else if (bucket.length < MAX_BUCKET_SIZE) bucket.push(entry);
    }
  }

  /** Each matching item once, with the strongest reason, strongest first. */
  findMatches(keys: readonly IdentityKey[]): IdentityMatch<Item>[] {
    const matches: IdentityMatch<Item>[] = [];
    for (const key of keys) {
      let entries = this.buckets.get(getBucketKey(key)) ?? [];
      if (entries.length === MAX_BUCKET_SIZE)
        entries = [...(this.buckets.get(getOverflowKey(key)) ?? []), ...entries];
      for (const { item, qualifiers } of entries) {
        if (areCompatible(key.qualifiers, qualifiers) && !matches.some((match) => match.item === item))
          matches.push({ item, reason: key.reason });
      }
    }
    return matches;
  }
}
