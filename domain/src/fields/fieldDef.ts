import { z } from 'zod';
import { idSchema, nameSchema, workspaceRecordSchema } from '../common';

export const MAX_FIELD_OPTION_COUNT = 100;
export const MAX_FIELD_TEXT_LENGTH = 2000;

export const templateIdSchema = z.enum(['general', 'real_estate', 'education', 'retail']);
export type TemplateId = z.infer<typeof templateIdSchema>;

export const fieldDefSchema = workspaceRecordSchema.extend({
  scope: z.enum(['client', 'product']),
  templateId: templateIdSchema,
  key: idSchema,
  label: nameSchema,
  type: z.enum(['text', 'number', 'date', 'select', 'multiselect']),
  options: z.array(nameSchema).max(MAX_FIELD_OPTION_COUNT),
  required: z.boolean(),
  order: z.int(),
  /** A deleted definition is kept, so that adding its label again finds the key of its values. */
  isDeleted: z.boolean().default(false),
});
export type FieldDef = z.infer<typeof fieldDefSchema>;

/** A number is a decimal string, a date is `YYYY-MM-DD`, a multiselect is an array of options. */
export const fieldValueSchema = z.union([
  z.string().max(MAX_FIELD_TEXT_LENGTH),
  z.array(nameSchema).max(MAX_FIELD_OPTION_COUNT),
]);
export type FieldValue = z.infer<typeof fieldValueSchema>;

export const fieldValuesSchema = z.record(idSchema, fieldValueSchema);
export type FieldValues = z.infer<typeof fieldValuesSchema>;

export type FieldScope = FieldDef['scope'];
export type FieldType = FieldDef['type'];

/** What a form needs of a field, whether it belongs to a template or is a stored `FieldDef`. */
export type FieldSpec = Pick<FieldDef, 'key' | 'label' | 'type' | 'options' | 'required'>;

export const FIELD_TYPE_LABELS: Record<FieldType, string> = {
  text: 'Text',
  number: 'Number',
  date: 'Date',
  select: 'Select',
  multiselect: 'Multi-select',
};

export function hasFieldOptions(type: FieldType): boolean {
  return type === 'select' || type === 'multiselect';
}
