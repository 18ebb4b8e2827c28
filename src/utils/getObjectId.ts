const idByObject = new WeakMap<object, number>();
let lastId = 0;

/** Stands for `value` in a query key, which would otherwise serialise it at every render. */
export function getObjectId(value: object): number {
  const id = idByObject.get(value) ?? ++lastId;
  idByObject.set(value, id);
  return id;
}
