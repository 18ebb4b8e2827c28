const SMALL_WORDS = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

export const VALUE_BY_NUMBER_WORD: ReadonlyMap<string, number> = new Map([
  ...SMALL_WORDS.map((word, index) => [word, index] as const),
  ...TENS_WORDS.map((word, index) => [word, 10 * (index + 2)] as const),
]);

export const EXPONENT_BY_SCALE_WORD: ReadonlyMap<string, number> = new Map(
  Object.entries({
    k: 3,
    thousand: 3,
    grand: 3,
    lakh: 5,
    m: 6,
    mil: 6,
    million: 6,
    crore: 7,
    bn: 9,
    billion: 9,
  }),
);

/** Source for regular expressions: a cardinal number word, except "one", which is also a pronoun. */
export const CARDINAL_WORD_SOURCE = `(?:${[...VALUE_BY_NUMBER_WORD.keys()].filter((word) => word !== 'one').join('|')}|hundred|thousand|[mb]illion)`;

export const ORDINAL_WORD_SOURCE =
  '(?:first|second|third|(?:four|fif|six|seven|eigh|nin|ten|eleven|twelf|[a-z]{3,5}teen|[a-z]{3,5}tie)th)';
