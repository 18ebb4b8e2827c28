import type { Mention, Slot } from './trackSlot';

const OBJECT = String.raw`((?:(?!,? (?:not|no|without|but|because|so|in|for|under|up to|by|before|if|when|while|that|which|where|with (?:the|our|my)|minimum|as well|too|please|any ?more|after all|now|then|(?:and )?(?:i(?! mean)|we|it))\b)[^.!?;])+)`;
const WISH = String.raw`\b(?:i|we|she|he|they|it(?= \w+ (?:got )?to have)|you(?= need)|son|daughter|wife|husband|partner|kids|client|customer)(?: \w+){0,3}? (?:needs?|wants?|requires?|would (?:\w+ )?(?:like|love|prefer)|(?:looking|hoping) for|(?:must|(?:has|have|got) to) have|struggl(?:es?|ing) with|not (?:live|do) without|(?:am|are) after) (?:to (?:have|find|buy|rent|get|be(?= near| close)) |help (?:with|in) )?${OBJECT}`;
const SUBJECT = String.raw`(?<=^|, |but )([^,]+?) (?:(?:is|are) (?:\w+ )?(?:a must|essential|important|a priority)|would be (?<=\ban? .*)(?:\w+ )?(?:nice|great|ideal|lovely))\b`;
const BARE_LIST = String.raw`^(?!.*\b(?:i|we|you|it|is|are|was|no|not|nothing|would|needs|wants)\b)${OBJECT}`;
/** The object of a verb of wanting, or the subject of "is a must". */
const NEED_LIST_PATTERN = new RegExp(`${WISH}|${SUBJECT}`, 'g');
const TOPIC_PATTERN =
  /\b(?:live without|must haves?|matters most|most important|requirements|what (?:else )?\w+ you (?:need|want|looking for|after))\b/;
const ITEM_PATTERN =
  /(?:^|,? (?:and|or|with|plus) |, | (?=near |close to ))(?:(?:an?|and|(?:lots?|bit) of|the|some|any|also|maybe|just|\w+ly(?= an? )|ideally|at least|something|somewhere|sorry,|i mean) )*(.+?)(?=$|,| (?:and|or|with|plus|near|close to) )/g;
/** Without one of these, "we need" introduces anything, and counts only while the subject is open. */
const REQUIREMENT_PATTERN =
  /\b(?:looking for|must|to have|without|essential|priority|help with|struggl\w+|near|close to|\w*rooms?|garden|yard|garage|parking|balcony|lift|kitchen|office|space|storage|furnished|lessons|practice|support|training|reports?)\b/;
/** Actions, pronouns, amounts, whole clauses and conversational objects ("a minute") describe no product. */
const NON_NEED_PATTERN =
  /^(?:to|of|at|on|out|make|see|do|go|get|be|been|more|both|either)\b|\d{3}|^(?!.*[a-z]{3})|(?:\S+ ){5}|.{100}|\b(?:i|we|you|your|it|they|them|him|her|what|how|me|us|this|that|these|those|one|is|are|something|somewhere|anything|place|minute|moment|second$|time|look|think|idea|answer|information|details|budget|mortgage|call|viewing|sorry|will|yes|yeah|okay|right|really|thanks|\w+ly$)\b/;

function splitNeeds(
  { 0: phrase, 1: object, 2: subject = '', index }: RegExpExecArray,
  isFact: boolean,
): Mention[] {
  // "To view it and make an offer" is a list of actions.
  const items = object?.startsWith('to ') ? [] : [...(object ?? subject).matchAll(ITEM_PATTERN)];
  return items.flatMap(({ 0: item, 1: value = '', index: itemIndex }) => {
    const endIndex = index + (object ? phrase.length - object.length : 0) + itemIndex + item.length;
    const mention = { value, startIndex: endIndex - value.length, endIndex, isFact };
    return NON_NEED_PATTERN.test(value) ? [] : { ...mention, isAmbiguous: !REQUIREMENT_PATTERN.test(phrase) };
  });
}

export const NEEDS_SLOT: Slot = {
  fieldKey: 'needs',
  topicPattern: TOPIC_PATTERN,
  findMentions({ text, question }) {
    const isAnswer = question?.reply?.text === text && TOPIC_PATTERN.test(question.text);
    const bareList =
      (isAnswer || /^(?:and|plus) (?:an?|\d+) /.test(text)) && new RegExp(BARE_LIST).exec(text);
    if (bareList) return splitNeeds(bareList, isAnswer);
    return [...text.matchAll(NEED_LIST_PATTERN)].flatMap((list) => splitNeeds(list, false));
  },
};
