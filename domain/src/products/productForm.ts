import { z } from 'zod';
import { createWorkspaceRecord, MAX_RECORD_NOTES_LENGTH, type Scope } from '../common';
import {
  createFieldInputsSchema,
  createMoneyInputSchema,
  createTextInputSchema,
  type FieldSpec,
  getFieldInputs,
  mergeFieldValues,
  nameInputSchema,
  optionalTextInputSchema,
  type TemplateId,
} from '../fields';
import { formatDecimalInput } from '../language';
import { MAX_DESCRIPTION_LENGTH, type Product, productSchema } from './product';

export const PRODUCT_FIELD_LABELS = {
  name: 'Name',
  category: 'Category',
  area: 'Area',
  price: 'Price',
  availability: 'Availability',
  description: 'Description',
  notes: 'Extra notes',
} satisfies Partial<Record<keyof Product, string>>;

/** The rules for a typed product. */
export function createProductFormSchema(fields: readonly FieldSpec[], currency: string) {
  return z.object({
    name: nameInputSchema,
    category: createTextInputSchema(),
    area: optionalTextInputSchema,
    price: createMoneyInputSchema(currency),
    availability: productSchema.shape.availability,
    description: createTextInputSchema(MAX_DESCRIPTION_LENGTH),
    notes: createTextInputSchema(MAX_RECORD_NOTES_LENGTH),
    attributes: createFieldInputsSchema(fields),
  });
}
type ProductFormInput = z.input<ReturnType<typeof createProductFormSchema>>;
export type ProductFormValues = z.output<ReturnType<typeof createProductFormSchema>>;

export function getProductFormInput(fields: readonly FieldSpec[], product?: Product): ProductFormInput {
  return {
    name: product?.name ?? '',
    category: product?.category ?? '',
    area: product?.area ?? '',
    price: formatDecimalInput(product?.price ?? ''),
    availability: product?.availability ?? 'available',
    description: product?.description ?? '',
    notes: product?.notes ?? '',
    attributes: getFieldInputs(fields, product?.attributes),
  };
}

export function createProduct(
  id: string,
  workspace: Scope & { templateId: TemplateId },
  values: ProductFormValues,
  now: number,
): Product {
  return {
    ...createWorkspaceRecord(id, workspace, now),
    ...values,
    attributes: mergeFieldValues({}, values.attributes),
    templateId: workspace.templateId,
  };
}
