import type { Sentence } from './sentences';

/** About five minutes of speech: a memo or a call this short can be about a client without any cue. */
const MAX_UNCHECKED_SENTENCE_COUNT = 80;
const MIN_DISTINCT_CUE_COUNT = 2;

/** What a seller asks or offers, what a client says of their household, and the templates' trades. */
const CUE_PATTERN =
  /\b(?:your (?:budget|needs|requirements|timeline|business|order)|(?:you're|you) looking (?:for|to)|you have in mind|(?:can|may) i help|(?:i|we) (?:charge|stock)|thanks? (?:you )?for (?:calling|your time|having me)|(?:call|ring) you|(?:a|the) (?:quote|contract|invoice)|(?:our|my|your) (?:son|daughter|wife|husband|partner)|my budget|asking price|mortgage|deposit|landlord|lease|a viewing|bedroom|bathroom|garden|parking|lesson|tutor|exam|homework|in stock|delivery|warranty|discount)(?=s?\b)/g;

/** Whether the recording is about what a client wants. In other long meetings "we need" introduces anything. */
export function isConsultation(sentences: readonly Sentence[]): boolean {
  if (sentences.length <= MAX_UNCHECKED_SENTENCE_COUNT) return true;

  const cues = sentences.flatMap(({ question, text }) => `${question} ${text}`.match(CUE_PATTERN) ?? []);
  return new Set(cues).size >= MIN_DISTINCT_CUE_COUNT;
}
