/**
 * A context-free grammar of the English statements that can be displayed. It has no rule for a restart,
 * a missing complement or a comma splice, so those do not parse.
 *
 * `|` separates alternatives, `?` and `*` repeat a symbol, and `=` looks ahead for one. A symbol without
 * a rule is a terminal: a word, a punctuation mark or a class from wordClasses.ts.
 * `A&B` has both classes, and `A&!B` lacks B.
 */
const createVerbRule = (form: string, bareForm = form) => `
  ${form}&Be Adverb* Predicative Adjunct* | ${form}&Have&!Gerund not? Floating* ParticiplePhrase |
  ${form}&Lexical&!Intransitive Particle? Objects Adjunct* | ${form}&Lexical only Objects Adjunct* |
  ${form}&Be Particle | ${bareForm}&Lexical&!Transitive | ${form}&Lexical&!Transitive Adjunct Adjunct* |
  ${form}&Lexical Adverb* Complement Adjunct* | ${form}&Lexical Object? Question |
  ${form}&Reporting that? Embedded | ${form}&Reporting&Ditransitive Object that? Embedded |
  ${form}&Ditransitive SimpleObject Objects Adjunct* | ${form}&Causative Object BasePhrase |
  ${form}&Resultative Object State Adjunct* | ${form}&Linking State Adjunct* |
  ${form}&Catenative GerundPhrase | ${form}&Causative sure that? Clause`;

export const GRAMMAR = {
  Sentence: 'Main Conjunct*',
  Conjunct: ',? Coordinator Main | ,? so Main | ,? otherwise Main | : Main | : Objects',
  // Other imperatives are excluded because many noun phrases look like one: "Garden design."
  Main: `Opener* Clause Tail* | Opener* DirectivePhrase Tail* | Opener* please Action | do not Action |
    think Complement Adjunct*`,
  Action: 'Adverb? BasePhrases Tail*',
  Opener: `Adverb&!not&!well ,? | PrepositionPhrase , | PrepositionPhrase SubjectStart= | for example |
    TimePhrase ,? | Subordinate ,? | Infinitive ,? SubjectStart= | so far ,? | Name , | Noun Noun? :`,
  SubjectStart: 'Nominative | Determiner | there | Name | people',
  Tail: `,? Adverb? Subordinate | ,? which Predicate | , which Gapped | , Adverb? PrepositionPhrase |
    than Gapped | as Gapped | , Adverb Objects | , Infinitive | , GerundPhrase`,
  Subordinate: `Subordinator Clause | Subordinator Clause and Clause | so that Clause | in case Clause |
    now that Clause | as Adjective as Clause | as Adverb as Clause`,
  Embedded: 'Adverb? Clause | Subordinate ,? then? Clause | PrepositionPhrase Clause',

  Clause: 'Subject Predicate OtherPredicate* | PluralSubject Floating* PluralPredicate OtherPredicate*',
  Subject: `Nominative | you Number | you guys | there | NounPhrases | GerundPhrase | what Gapped Be= |
    what Predicate Be= | Determiner? Nominal , you | NounPhrase , Relative , |
    NounPhrase , Determiner Nominal ,`,
  PluralSubject: `Nominative&Plural | Pronoun&Plural&!all | Pronoun&Plural Modifier |
    Amount Noun of NounPhrase | Quantifier&Plural Modifier? |
    Specifier? Attribute* Noun* Noun&Plural Modifier? | Specifier? Attribute* Noun* Collective |
    Amount PrepositionPhrase | a Noun of NounPhrase | NounPhrase and NounPhrase`,
  Floating: 'Adverb&!not | all | both | each',
  Predicate: `Floating* Modal Floating* not? Floating* BasePhrases |
    Floating* Finite&Do Adverb* BasePhrases | Floating* FinitePhrase | ought Infinitive`,
  PluralPredicate: 'PresentPhrase | do Adverb* BasePhrases',
  OtherPredicate: ',? Coordinator Predicate | ,? Coordinator Adverb? PluralPredicate',

  // A final word that can be a noun is not a whole predicate: "The remaining costs."
  FinitePhrase: createVerbRule('Finite', 'Finite&!Noun'),
  PresentPhrase: createVerbRule('Base&!Be', 'Base&!Noun'),
  DirectivePhrase: createVerbRule('Directive'),
  BasePhrase: createVerbRule('Base'),
  ParticiplePhrase: createVerbRule('Participle'),
  GerundPhrase: createVerbRule('Gerund'),
  BasePhrases: 'BasePhrase | BasePhrase ListedAction* ,? Coordinator Adverb? BasePhrases',
  ListedAction: ', BasePhrase',
  Infinitive: 'not? to Adverb? BasePhrases',
  Predicative: `Objects | all? State | all? GerundPhrase | Complement | Question | that Embedded | there |
    here | because Clause`,
  State: `AdjectivePhrases | ParticiplePhrase | Participle&Lexical | AdjectivePhrase that Clause |
    Participle that Clause | sure Clause | worried Clause | afraid Clause | AdjectivePhrase Question`,
  Complement: 'PrepositionPhrase | Infinitive | Particle&!Preposition | Particle and Gerund',
  Adjunct: `Complement | Particle | Degree? Adverb | Comparative | TimePhrase | as well | a lot | a bit |
    first | more | less | pretty much | and so on | of course | as Degree? Adjective as Adjective |
    as Adverb as Adjective | at all | at least | so far | Coordinator not? PrepositionPhrase | as Adjective`,

  Question: `Interrogative Clause | if Clause | Questioned Gapped | Questioned Predicate |
    Questioned Infinitive | Interrogative Infinitive | Questioned to Base`,
  Questioned: 'what Nominal? | which Nominal | who | how Quantifier Nominal? | how Adjective | how | where',
  Relative: `that Predicate | that PluralPredicate | which Predicate | which PluralPredicate |
    who Predicate | who PluralPredicate | that Gapped | which Gapped | where Clause |
    Preposition which Clause | whose Clause`,
  // A clause whose object is the noun before it: "(the plan) that we wanted to use".
  Gapped: 'Nominative GappedVerb | NounPhrase GappedVerb',
  GappedVerb: 'Auxiliary* Lexical Chained* Preposition? | Auxiliary* Be',
  Auxiliary: 'Modal | Be | Have | Do | Adverb',
  Chained: 'to Base | to be Participle',

  Objects: `Object | Object Coordinator Adverb? Objects |
    Object ListedObject ListedObject* ,? Coordinator Objects | Head ListedNoun ListedNoun ListedNoun*`,
  ListedNoun: ', Nominal',
  ListedObject: ', NounPhrase',
  Object: 'Accusative | NounPhrase',
  SimpleObject: 'Accusative | Determiner? Noun | Determiner Noun Noun | this | that',
  NounPhrases: 'NounPhrase | NounPhrase ListedObject* Coordinator NounPhrase | NounPhrase and i',
  NounPhrase: 'Head Modifier? | Head TimePhrase | Head PrepositionPhrase Relative',
  Head: `Specifier? Nominal | Indefinite SingularNominal | Pronoun | Pronoun&!Determiner Adjective |
    Pronoun else | Degree? Quantifier | Determiner? Attribute* Amount | the Adjective&Superlative |
    the same | Article Attribute* Convertible`,
  Specifier: `Determiner&!Indefinite | Determiner? Amount | Determiner? Degree? Quantifier |
    too Quantifier | Approximator? all Determiner | half Determiner | both the | such a | such an |
    quite a | Determiner Adjective Amount | Amount Quantifier | Amount to Amount`,
  Amount: `Approximator? Number Number* | Quantifier than Amount | at least Amount | up to Amount |
    Number Number* and a half | Number Number* point Number Number* | Number Number* times Quantifier`,
  Nominal: 'SingularNominal | Attribute* Noun? Noun? Noun? Noun Number*',
  SingularNominal: `Attribute* Noun? Noun? Noun? Noun&!Plural Number* | Attribute Convertible&Base |
    Noun Convertible&Base | Attribute* Noun? Gerund&Lexical&!Transitive Noun?`,
  Attribute: `AdjectivePhrase | Adjective , Adjective | Adjective Coordinator Adjective | Noun? Possessive |
    Adverb? Participle&Lexical&!Transitive | Gerund&Lexical&!Transitive`,
  Modifier: `Adverb? PrepositionPhrase | Relative | Nominative&!i&!it GappedVerb | the Noun Modal Base |
    i Auxiliary* Lexical&!Reporting | Infinitive | Participle&Lexical PrepositionPhrase | GerundPhrase |
    a Time | an Time | Adjective PrepositionPhrase | itself`,
  AdjectivePhrases: 'AdjectivePhrase | AdjectivePhrase ListedAdjective* ,? Coordinator State',
  ListedAdjective: ', AdjectivePhrase',
  AdjectivePhrase: 'Intensifier? Adverb? Degree? Adjective',
  Intensifier: 'Adverb | much | a lot | a little? bit | a little | Amount Noun',
  PrepositionPhrase: `Preposition Objects | Preposition Adverb? GerundPhrase | Preposition Question |
    Particle Preposition Objects | because of Objects | as of Objects | instead of Subject |
    such as Objects | rather than Subject | in general | in order Infinitive | Preposition later |
    Preposition now`,
  TimePhrase: 'Determiner? Adjective? Amount? Time Time? ago?',
};
