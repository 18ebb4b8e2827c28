import {
  type AiOutputOf,
  type ClientValue,
  CUSTOM_FIELD_PREFIX,
  getClientFieldsSourceKey,
  joinSegmentTexts,
  splitWords,
} from '@cuemark/domain';
import { type Conversation, findClientValues } from '@cuemark/domain/src/suggestions/findClientValues';
import { TimeSlicer } from '../utils/TimeSlicer';

const AREA_KEYS = ['preferredAreas', 'excludedArea'];

const getAreaKey = (area: string) => splitWords(area).join('');

function isApplicable({ fieldKey, value }: ClientValue, { fields, knownAreas }: Conversation): boolean {
  if (!fieldKey.startsWith(CUSTOM_FIELD_PREFIX)) return knownAreas !== null || !AREA_KEYS.includes(fieldKey);
  const options = fields.find(({ key }) => CUSTOM_FIELD_PREFIX + key === fieldKey)?.options;
  return options?.length === 0 || [value].flat().every((option) => options?.includes(option));
}

/** The model is not told the workspace's areas, which come from records that a note's readers may not see. */
function applyKnownSpellings(values: readonly ClientValue[], { knownAreas }: Conversation): ClientValue[] {
  const areaByKey = new Map(knownAreas?.map((area) => [getAreaKey(area), area]));
  return values.map((clientValue) => {
    const area =
      AREA_KEYS.includes(clientValue.fieldKey) && areaByKey.get(getAreaKey(String(clientValue.value)));
    return area ? { ...clientValue, value: area } : clientValue;
  });
}

/**
 * The language model's values while its `output` is current. After a correction or a change of fields, those
 * whose quotation and field remain; the built-in engine then fills the other fields.
 */
export async function resolveClientValues(
  conversation: Conversation,
  output?: Pick<AiOutputOf<'clientFields'>, 'content'>,
) {
  const { segments, fields, knownAreas } = conversation;
  const modelValues = applyKnownSpellings(output?.content.values ?? [], conversation);
  if (
    output &&
    output.content.sourceKey ===
      getClientFieldsSourceKey({ fields, usesAreas: knownAreas !== null }, segments)
  )
    return { values: modelValues, isModelCurrent: true };

  const transcriptText = joinSegmentTexts(segments);
  const keptValues = modelValues.filter(
    (value) => transcriptText.includes(value.quote) && isApplicable(value, conversation),
  );
  const keptKeys = new Set(
    keptValues.flatMap(({ fieldKey }) => (AREA_KEYS.includes(fieldKey) ? AREA_KEYS : fieldKey)),
  );
  const slicer = new TimeSlicer();
  const builtInValues = await findClientValues(conversation, () => slicer.yieldIfDue());
  return {
    values: [...builtInValues.filter(({ fieldKey }) => !keptKeys.has(fieldKey)), ...keptValues],
    isModelCurrent: false,
  };
}
