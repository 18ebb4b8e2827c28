import {
  type Condition,
  createCondition,
  createWordSet,
  FUNCTION_WORDS,
  getFieldOptions,
  memoizeByText,
  type QueryContext,
  type QueryField,
  type QueryTable,
  removeClitic,
  splitWords,
} from '@cuemark/domain';

type Role = keyof typeof PHRASES_BY_ROLE | 'noun' | 'pronoun' | 'filler';

/** What a phrase can mean in a question about one entity. */
export interface Meaning {
  role?: Role;
  condition?: Condition;
  /** The fields that it accompanies, and those of them that it names. */
  fields: QueryField[];
  namedFields: QueryField[];
  /** "Cheapest" or "cheaper". Without `fields`, it applies to any field. */
  order?: { isDescending: boolean; isComparative: boolean; fields: QueryField[] };
}

/** Function words that change which records are meant, so that ignoring one would drop a condition. */
const SIGNIFICANT_WORDS =
  createWordSet(`above after against ago away before behind below between down during each
  enough few further he him least less more most near other others over own per same several she since soon they too under
  unless until where who whom whose why anybody anyone anything everybody everyone everything someone something somewhere`);
const FILLERS = `${[...FUNCTION_WORDS].filter((word) => !SIGNIFICANT_WORDS.has(word)).join()}, ask for, asked for, come,
  came, consider, count, currently, current, exactly, exist, find, get, give, got, happy with, hello, hey, hi, hope, include,
  interested, keen, know, like, lets see, list, look, mention, moment, name, need, number of, ok, okay, overall, plan to, prefer,
  regarding, remind, require, right now, search, seek, show, so far, still need to, supposed, tell me about, tell, thanks, thing, try, want,
  whole, entire, anywhere, on the books, on our books, on my books, on file, in total, this client, my team, our team, the team,
  we offer, we run, we sell, we carry, we stock, stuff`;
const OVERVIEW_FILLERS =
  'summarise, summarize, summary, overview, describe, compare, profile, info, information, detail';

const PHRASES_BY_ROLE = {
  negation: `no, not, no longer, never, without, neither, cannot, missing, lack, yet to, outside, except, exclude, other than,
    apart from, rather than, instead of, anything but`,
  trailingNegation: 'not allowed, not permitted, not included, not welcome',
  proximity: 'near, close to, next to',
  total: 'total, combined, sum',
  average: 'average',
  /** These reverse or qualify a condition in a way that a query cannot express. */
  unknown: 'to get, still need, still need to get, none, nothing, nobody',
};
const SUPERLATIVES = [
  'lowest, least, fewest, smallest',
  'highest, most, greatest, biggest, largest, top, sorted by, ranked by',
];
const DATE_SUPERLATIVES = ['earliest, soonest, first'];

/** The labels of options, and what people say instead. */
const OPTION_ALIASES = Object.entries({
  buy: 'buyer, purchase, purchaser',
  sell: 'seller, vendor',
  'rent, for rent, to rent, to let, rental, letting':
    'rent, to let, lets, rental, letting, lease, renter, tenant, a month, per month, monthly, pcm',
  'for sale, sale': 'for sale, sale, buy, purchase, selling',
  'apartment, flat': 'apartment, flat, condo',
  townhouse: 'town house',
  lift: 'elevator',
  parking: 'parking space',
  'pets allowed': 'pet, dog, cat',
  'mortgage approved': 'approved, approval, pre approved, preapproved, in principle',
  referral: 'referred',
  'walk-in': 'walked in',
  advertising: 'advert, advertisement, ad',
  lead: 'prospect',
  won: 'win',
  lost: 'lose',
  available: 'on the market',
  sold: 'did we sell, did i sell',
  withdrawn: 'off the market, taken off the market',
  open: 'outstanding, unfinished, pending, remaining, left',
  done: 'complete, completed, finished',
  'client visit': 'visit, viewing',
  delivery: 'deliver, delivered',
  pickup: 'pick up, collect, collection',
  maths: 'mathematics',
  'in person': 'face to face',
});

/** The singular of each is also a function word, which a query ignores. */
const PLURAL_ONLY_NOUNS = createWordSet('cans lets mines wills');
const toSingular = (word: string) =>
  word.length > 2 && !PLURAL_ONLY_NOUNS.has(word)
    ? word.replace(/ies$/, 'y').replace(/(?<=ss|[cs]h|x)es$|(?<!s)s$/, '')
    : word;
const toPhraseKey = (words: readonly string[]) => words.map(toSingular).join(' ');
const parsePhrase = memoizeByText((phrase) => toPhraseKey(splitWords(phrase).map(removeClitic)));
const parsePhrases = (phrases = '') => phrases.split(',').map(parsePhrase).filter(Boolean);

const FILLER_KEYS = new Set(parsePhrases(FILLERS));
const ALIASES_BY_OPTION = new Map(
  OPTION_ALIASES.flatMap(([labels, aliases]) =>
    parsePhrases(labels).map((key) => [key, parsePhrases(aliases)]),
  ),
);

/** "Renting" also means "rent", and "moving" "move", but "evening" not "even". */
function getKeyVariants(key: string): string[] {
  const baseForms = ['', 'e'].map((ending) => key.replace(/ing\b/, ending));
  return [key, ...baseForms.filter((form) => !FUNCTION_WORDS.has(form))];
}

const isFiller = (key: string) => getKeyVariants(key).some((variant) => FILLER_KEYS.has(variant));

/** Every phrase that a question about `table` can contain, by its key. */
export class Vocabulary extends Map<string, Meaning> {
  constructor(context: QueryContext, table: QueryTable, extraFillers: string) {
    super();
    for (const field of table.fields) {
      for (const [phrases, parts] of Object.entries(field.presets ?? {}))
        for (const key of parsePhrases(phrases))
          this.getMeaning(key).condition ??= createCondition(field.key, parts);
      if (field.type === 'option') this.addOptions(field, getFieldOptions(context, table, field));
      this.addFieldWords(field);
      this.addSuperlatives(field.superlatives ?? [], [field]);
    }
    this.addSuperlatives(SUPERLATIVES, []);
    this.addSuperlatives(
      DATE_SUPERLATIVES,
      table.fields.filter(({ type }) => type === 'date'),
    );

    const roles = { ...PHRASES_BY_ROLE, noun: table.nouns, pronoun: table.pronouns };
    for (const [role, phrases] of Object.entries(roles)) this.addRole(role as Role, parsePhrases(phrases));
    this.addRole('filler', [...FILLER_KEYS, ...parsePhrases(`${OVERVIEW_FILLERS}, ${extraFillers}`)]);
    this.addRole('unknown', [...SIGNIFICANT_WORDS].map(parsePhrase));
  }

  findMeaning(words: readonly string[]): Meaning | undefined {
    return getKeyVariants(toPhraseKey(words)).flatMap((key) => this.get(key) ?? [])[0];
  }

  private getMeaning(key: string): Meaning {
    const meaning = this.get(key) ?? { fields: [], namedFields: [] };
    this.set(key, meaning);
    return meaning;
  }

  private addRole(role: Role, keys: readonly string[]): void {
    for (const meaning of keys.map((key) => this.getMeaning(key)))
      if (!meaning.condition && meaning.namedFields.length === 0) meaning.role ??= role;
  }

  /** "Mortgage" also selects "Mortgage approved". */
  private addOptions(field: QueryField, options: readonly string[]): void {
    const optionKeys = options.map(parsePhrase);
    options.forEach((option, index) => {
      const optionKey = optionKeys[index] ?? '';
      const prefixKeys = field.options ? optionKeys.filter((key) => optionKey.startsWith(`${key} `)) : [];
      for (const key of [optionKey, ...prefixKeys, ...(ALIASES_BY_OPTION.get(optionKey) ?? [])]) {
        if (FUNCTION_WORDS.has(key)) continue;
        const condition = (this.getMeaning(key).condition ??= createCondition(field.key, {}));
        if (condition.field === field.key) condition.values = [...new Set([...condition.values, option])];
      }
    });
  }

  /** A label's last word names its field too, and each word of a date's label accompanies it: "the exam in May". */
  private addFieldWords(field: QueryField): void {
    const labelWords = parsePhrase(field.label).split(' ');
    const labelKeys = labelWords.every(isFiller) ? [] : [labelWords.join(' ')];
    const lastWords = labelWords.slice(-1).filter((word) => field.type !== 'date' && !isFiller(word));
    const nouns = [...labelKeys, ...lastWords, ...parsePhrases(field.nouns)];
    const verbs = [
      ...parsePhrases(field.verbs),
      ...(field.type === 'date' ? [...labelWords, 'when', 'date'] : []),
    ];
    for (const key of new Set([...nouns, ...verbs])) {
      this.getMeaning(key).fields.push(field);
      if (nouns.includes(key) && !field.relation) this.getMeaning(key).namedFields.push(field);
    }
  }

  private addSuperlatives(superlatives: readonly string[], fields: readonly QueryField[]): void {
    superlatives.forEach((phrases, index) => {
      for (const superlative of parsePhrases(phrases)) {
        const comparative = superlative
          .replace('most', 'more')
          .replace('least', 'less')
          .replace(/est$/, 'er');
        for (const key of new Set([superlative, comparative])) {
          const order = { isDescending: index === 1, isComparative: key !== superlative, fields: [] };
          (this.getMeaning(key).order ??= order).fields.push(...fields);
        }
      }
    });
  }
}
