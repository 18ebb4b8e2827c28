import { z } from 'zod';
import { calendarDateSchema, MAX_NAME_LENGTH } from '../common';
import {
  fieldDefSchema,
  type FieldSpec,
  type FieldValue,
  type FieldValues,
  hasFieldOptions,
  MAX_FIELD_OPTION_COUNT,
  MAX_FIELD_TEXT_LENGTH,
} from './fieldDef';
import { parseMoney } from './money';
import { foldText, formatDecimalInput, parseDecimal, type ParseResult } from '../language';

/** Form values by field key. Null, an empty string and an empty array all mean no value. */
type FieldInputs = Record<string, FieldValue | null>;

export function createTextInputSchema(maxLength = MAX_NAME_LENGTH) {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);
}

export const nameInputSchema = createTextInputSchema().min(1, 'Enter a name.');
export const optionalTextInputSchema = createTextInputSchema().transform((text) => text || null);

/** Keeps the first spelling of names that differ only in case, accents or spaces. */
export function deduplicateNames(names: readonly string[]): string[] {
  const nameByKey = new Map<string, string>();
  for (const name of new Set(names)) {
    const key = foldText(name);
    if (key && !nameByKey.has(key)) nameByKey.set(key, name);
  }
  return [...nameByKey.values()];
}

/** Issues are reported on the list, not on an item, because one control edits the whole list. */
export function createNameListInputSchema(maxCount: number) {
  return z
    .array(z.string().trim())
    .max(maxCount, `Add at most ${maxCount}.`)
    .refine(
      (names) => names.every((name) => name.length <= MAX_NAME_LENGTH),
      `Use at most ${MAX_NAME_LENGTH} characters for each.`,
    )
    .transform(deduplicateNames);
}

function createParsedInputSchema(parseText: (text: string) => ParseResult<string>) {
  return z.string().transform((text, context) => {
    if (!text.trim()) return null;
    const result = parseText(text);
    if (result.kind === 'parsed') return result.value;
    context.addIssue({ code: 'custom', message: result.message });
    return z.NEVER;
  });
}

export function createMoneyInputSchema(currency: string) {
  return createParsedInputSchema((text) => parseMoney(text, currency));
}

function createFieldInputSchema({ type, label, required }: FieldSpec) {
  const schemaByType = {
    text: createTextInputSchema(MAX_FIELD_TEXT_LENGTH),
    number: createParsedInputSchema(parseDecimal),
    date: calendarDateSchema.nullable(),
    // A stored value stays valid after its option is removed from the definition.
    select: z.string().nullable(),
    multiselect: createNameListInputSchema(MAX_FIELD_OPTION_COUNT),
  };
  const schema: z.ZodType<FieldValue | null, FieldValue | null> = schemaByType[type];
  return required ? schema.refine((value) => Boolean(value?.length), `${label} is required.`) : schema;
}

export function createFieldInputsSchema(fields: readonly FieldSpec[]) {
  return z.object(Object.fromEntries(fields.map((field) => [field.key, createFieldInputSchema(field)])));
}

function getFieldInput({ type }: FieldSpec, value: FieldValue | undefined): FieldValue | null {
  if (type === 'multiselect') return Array.isArray(value) ? value : [];
  const text = typeof value === 'string' ? value : '';
  if (type === 'number') return formatDecimalInput(text);
  return type === 'text' ? text : text || null;
}

export function getFieldInputs(fields: readonly FieldSpec[], values: FieldValues = {}): FieldInputs {
  return Object.fromEntries(fields.map((field) => [field.key, getFieldInput(field, values[field.key])]));
}

/** Applies validated `inputs`. Values of hidden fields, which have no input, are kept. */
export function mergeFieldValues(storedValues: FieldValues, inputs: Partial<FieldInputs>): FieldValues {
  const values = { ...storedValues };
  for (const [key, value] of Object.entries(inputs)) {
    if (value?.length) values[key] = value;
    else delete values[key];
  }
  return values;
}

/** `usedLabels` are the labels of the form's other fields; CSV columns are mapped by label. */
export function createFieldDefFormSchema(usedLabels: readonly string[]) {
  const usedKeys = new Set(usedLabels.map(foldText));
  return z
    .object({
      label: nameInputSchema.refine(
        (label) => !usedKeys.has(foldText(label)),
        'Another field already has this name.',
      ),
      type: fieldDefSchema.shape.type,
      options: createNameListInputSchema(MAX_FIELD_OPTION_COUNT),
      required: z.boolean(),
    })
    .refine(({ type, options }) => !hasFieldOptions(type) || options.length > 0, {
      path: ['options'],
      message: 'Add at least one option.',
    })
    .transform((values) => (hasFieldOptions(values.type) ? values : { ...values, options: [] }));
}
export type FieldDefFormValues = Pick<FieldSpec, 'label' | 'type' | 'options' | 'required'>;
