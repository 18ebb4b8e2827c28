import { MAX_NAME_LENGTH } from '@cuemark/domain';
import { createMentionFinder } from './mentions';
import { CORRECTION_PATTERN, type Finding, PREFERENCE_PATTERN, type Sentence } from './sentences';

const AREA_TOPIC_PATTERN =
  /\b(?:(?:how|what) about|where(?:abouts)?|areas?|neighbou?rhoods?|locations?|districts?|part of town|somewhere|anywhere|move to|to (?:live|be|buy|rent) in)\b/;
/** Where someone lives or works, or where a listing is, is no preference. */
const OTHER_LOCATION_PATTERN =
  /\b(?:(?<!to )(?:lives?|rent)|living|lived|works?|working|grew up|office|job|commute|parents|coming|came|(?:this|that) (?:1|house|flat|apartment|property) is)\b(?: \w+){0,3} $/;
const PROPER_NAME = '\\p{Lu}\\p{Ll}+(?: \\p{Lu}\\p{Ll}+){0,2}';
const NEW_AREA_PATTERN = new RegExp(
  `\\b(?:(?:to live|to be|to buy|to rent|looking|interested|somewhere|something|place|house|home|flat|apartment) (?:in|around|near)|move to) (${PROPER_NAME}(?:(?:,|,? or|,? and) ${PROPER_NAME})*)`,
  'gu',
);
const DATE_NAME_PATTERN =
  /^(?:January|February|March|April|May|June|July|August|September|October|November|December|Spring|Summer|Autumn|Fall|Winter|Christmas|Easter|\w+day)$/;

/** Capitalised names after a phrase such as "to live in", for areas that no record has yet. */
function findNewAreaNames({ quote }: Sentence): string[] {
  return [...quote.matchAll(NEW_AREA_PATTERN)]
    .flatMap(([, names = '']) => names.split(/,? (?:or|and) |, /))
    .filter((name) => name.length <= MAX_NAME_LENGTH && !DATE_NAME_PATTERN.test(name));
}

/** The last statement about each area decides whether it is preferred or excluded. */
export function findAreas(sentences: readonly Sentence[], knownAreas: readonly string[]): Finding[] {
  const findMentions = createMentionFinder([...sentences.flatMap(findNewAreaNames), ...knownAreas]);
  const findingByArea = new Map<string, Finding>();
  for (const sentence of sentences) {
    const context = `${sentence.question} ${sentence.text}`;
    const statesPreference = [PREFERENCE_PATTERN, AREA_TOPIC_PATTERN, CORRECTION_PATTERN].some((pattern) =>
      pattern.test(context),
    );
    for (const { name, polarity, prefix } of findMentions(sentence)) {
      if (OTHER_LOCATION_PATTERN.test(prefix)) continue;
      if (polarity === 'retracted') findingByArea.delete(name);
      else if (polarity === 'negated')
        findingByArea.set(name, { fieldKey: 'excludedArea', value: name, sentence });
      else if (statesPreference)
        findingByArea.set(name, { fieldKey: 'preferredAreas', value: name, sentence });
    }
  }
  return [...findingByArea.values()];
}
