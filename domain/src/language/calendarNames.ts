export const MONTH_NAMES: readonly string[] =
  'january february march april may june july august september october november december'.split(' ');

/** Indexed as by `Date.getDay`. */
export const WEEKDAY_NAMES: readonly string[] =
  'sunday monday tuesday wednesday thursday friday saturday'.split(' ');

// Sources for regular expressions: each is one non-capturing group in lower case.
export const MONTH_SOURCE = `(?:${MONTH_NAMES.join('|')})`;
export const MONTH_PREFIX_SOURCE = `(?:${MONTH_NAMES.map((name) => name.slice(0, 3)).join('|')})`;
export const WEEKDAY_SOURCE = `(?:${WEEKDAY_NAMES.join('|')})`;
