/** Keeps the names of local tables apart from those of collections. */
export const LOCAL_TABLE_PREFIX = 'local-';
