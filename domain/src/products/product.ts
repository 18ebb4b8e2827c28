import { z } from 'zod';
import {
  decimalSchema,
  nameSchema,
  recordNotesSchema,
  shortTextSchema,
  workspaceRecordSchema,
} from '../common';
import { fieldValuesSchema, templateIdSchema } from '../fields';

export const MAX_DESCRIPTION_LENGTH = 10_000;

export const productSchema = workspaceRecordSchema.extend({
  name: nameSchema,
  category: shortTextSchema,
  area: shortTextSchema.nullable(),
  price: decimalSchema.nullable(),
  availability: z.enum(['available', 'sold', 'withdrawn']),
  attributes: fieldValuesSchema,
  description: z.string().max(MAX_DESCRIPTION_LENGTH),
  notes: recordNotesSchema,
  templateId: templateIdSchema,
});
export type Product = z.infer<typeof productSchema>;

export const AVAILABILITY_LABELS: Record<Product['availability'], string> = {
  available: 'Available',
  sold: 'Sold',
  withdrawn: 'Withdrawn',
};
