import { getWordStem } from '@cuemark/domain';
import { TASK_VERBS } from './lexicon';
import { getLexiconTags, hasTag, type Token } from './tokens';
import { isContentWord } from './words';

function indexClasses(wordsByClass: Record<string, string>, getKey = (word: string) => word) {
  const classesByWord = new Map<string, string[]>();
  for (const [name, words] of Object.entries(wordsByClass))
    for (const key of words.split(/\s+/).map(getKey))
      classesByWord.set(key, [...(classesByWord.get(key) ?? []), name]);
  return classesByWord;
}

/** These words have only the classes listed here, whatever the tagger says. */
const CLOSED_CLASSES = indexClasses({
  Determiner: `a an the this that these those some any each every no another either neither both all my our
    your their his her its`,
  Indefinite: 'a an',
  Article: 'a an the my our your their its',
  Quantifier: 'several many much more most few less fewer enough',
  Nominative: 'i we you he she it they',
  Accusative: 'me us you him her it them myself ourselves yourself itself himself herself themselves',
  Pronoun: `this that these those some all both each any none something anything everything nothing someone
    anyone everyone somebody anybody everybody nobody mine ours yours theirs`,
  Plural: 'i we you they these those some all both many most several few',
  Modal: 'will would can could shall should might must cannot',
  Be: 'am is are was were be been being',
  Have: 'have has had having',
  Do: 'do does did',
  Lexical: 'have has had having do does did',
  Finite: 'am is are was were has had does did',
  Base: 'be have do',
  Participle: 'been had',
  Gerund: 'being having',
  Preposition: `about above across after against along among around as at before behind below beside between
    beyond by despite during except for from in including inside into near of off on onto outside over per since than
    through throughout to toward towards under until upon versus via with within without`,
  Particle: 'up down out off over back away in on around through ahead along together outside inside',
  Subordinator:
    'if when because although though unless until while since once before after whereas as where whenever whilst',
  Interrogative: 'what which who where when why how whether whatever',
  Coordinator: 'and or but nor',
  Adverb:
    'not never also just still already always really too very quite then now only even there here maybe perhaps',
  Degree: 'more most less least much so as',
  Interjection: 'okay ok yeah yes yep oh alright thanks',
});

const ADDITIONAL_CLASSES = indexClasses({
  Preposition: 'like past plus down up',
  Modal: 'may',
  Directive: 'let remind remember suppose imagine consider notice note',
  Adverb:
    'online early late fast hard long live overnight right well instead home abroad underground yet later earlier pretty',
  Adjective: 'other own same next last first second third',
  Plural: 'people children men women',
  Collective: 'staff team police data management board committee family',
  Approximator: 'about around roughly approximately almost nearly over under only just exactly',
});

/** The complements that a verb takes besides an object. */
const VERB_CLASSES = indexClasses(
  {
    Reporting: `think thought say said know knew believe feel felt mean meant hope agree decide show shown
      find found suggest propose recommend assume suppose guess realise realize notice note remember tell told
      mention confirm state expect imagine hear heard reckon suspect see saw ensure learn argue prove check`,
    Ditransitive: `give gave given send sent tell told show offer email text bring brought buy bought get got
      cost charge pay paid owe call make made take took save ask teach taught lend refund`,
    Causative: 'make made let help have see saw hear watch',
    Resultative: 'make made keep kept get got find found leave left want have had consider call paint turn',
    Linking: `look seem sound feel felt get got become became stay remain go goes went turn keep grow appear`,
    Catenative: 'keep kept start stop begin began finish avoid consider try like love hate enjoy need mean',
    Intransitive: 'think guess hope suppose wonder reckon',
    Transitive: `have has had need want make made get got put take took give gave use like say said think mean
      look seem keep find found bring include require go do does did let`,
  },
  getWordStem,
);

const CLASSES_BY_TAG = {
  Noun: ['Noun'],
  Plural: ['Plural'],
  Adjective: ['Adjective'],
  Comparative: ['Comparative'],
  Adverb: ['Adverb'],
  Value: ['Number', 'Plural'],
  Date: ['Noun', 'Time'],
  Duration: ['Noun', 'Time'],
  Person: ['Name'],
  Superlative: ['Superlative'],
  Possessive: ['Possessive'],
};

function getVerbForms({ word, tags }: Token): string[] {
  if (/[aeiouy].*ing$/.test(word)) return ['Gerund'];
  if (/[^su]s$/.test(word)) return ['Finite'];
  if (/^(?:put|cut|set|let|cost|hit|read|shut|split|spread|quit|run|come|become)$/.test(word))
    return ['Base', 'Finite', 'Participle'];
  return tags.has('PastTense') || tags.has('Participle') || /[^e]ed$/.test(word)
    ? ['Finite', 'Participle']
    : ['Base'];
}

/** Every class that `token` can have. The grammar, not the tagger, resolves an ambiguous word. */
export function getWordClasses(token: Token): string[] {
  const { word, text, lexiconTags } = token;
  const classes = [
    word,
    ...(ADDITIONAL_CLASSES.get(word) ?? []),
    ...(VERB_CLASSES.get(getWordStem(word)) ?? []),
  ];
  const isAcronym = /^\p{Lu}{2,5}s?$/u.test(text);
  const closedClasses = isAcronym ? undefined : CLOSED_CLASSES.get(word);
  if (closedClasses) return [...classes, ...closedClasses];

  if (/^[a-z]$/.test(text)) return classes;
  if (isAcronym) return [word, 'Noun', ...(text.endsWith('s') ? ['Plural'] : [])];

  for (const [tag, names] of Object.entries(CLASSES_BY_TAG)) if (hasTag(token, tag)) classes.push(...names);
  if (/Noun|Singular|Plural|Uncountable|Actor/.test(lexiconTags)) classes.push('Noun');
  if (/Plural/.test(lexiconTags)) classes.push('Plural');
  if (
    /Adj/.test(lexiconTags) ||
    (word.endsWith('er') && /Adj|Comparable/.test(getLexiconTags(word.slice(0, -2))))
  )
    classes.push('Adjective');
  // The lexicon lacks many nouns that are also verbs or adjectives: "a quote", "our flat".
  if (
    /^(?:Infinitive|Adjective|Comparable)/.test(lexiconTags) &&
    isContentWord(word) &&
    !/(?:al|ive|ous|ble|ful|ic|y)$/.test(word)
  )
    classes.push('Convertible');
  const isVerb =
    hasTag(token, 'Verb') ||
    TASK_VERBS.has(word) ||
    (lexiconTags ? /Verb|Infinitive|Present|Past|Gerund/.test(lexiconTags) : /(?:e[sd]|ing)$/.test(word));
  return isVerb ? [...classes, 'Lexical', ...getVerbForms(token)] : classes;
}
