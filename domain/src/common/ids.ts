import { v4, v5 } from 'uuid';

const ID_NAMESPACE = '6f1c1c0e-52b3-4b5e-9d0a-3c8e7a41d2f6';

export function createId(): string {
  return v4();
}

/** The same `parts` give the same id on every device, which makes a repeated creation idempotent. */
export function deriveId(...parts: (string | number)[]): string {
  return v5(JSON.stringify(parts), ID_NAMESPACE);
}
