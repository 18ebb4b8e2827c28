import Decimal from 'decimal.js';
import { z } from 'zod';
import { calendarDateSchema, createWorkspaceRecord, type Scope } from '../common';
import {
  createFieldInputsSchema,
  createMoneyInputSchema,
  createNameListInputSchema,
  createTextInputSchema,
  type FieldSpec,
  getFieldInputs,
  mergeFieldValues,
  nameInputSchema,
  optionalTextInputSchema,
  type TemplateId,
} from '../fields';
import { emailInputSchema, formatDecimalInput, phoneInputSchema } from '../language';
import {
  type Budget,
  type Client,
  CLIENT_SERVER_FIELDS,
  clientStatusSchema,
  MAX_NEEDS_LENGTH,
  MAX_PREFERRED_AREA_COUNT,
} from './client';

export const CLIENT_FIELD_LABELS = {
  name: 'Name',
  phone: 'Phone',
  email: 'E-mail',
  company: 'Company',
  status: 'Status',
  needs: 'Needs',
  preferredAreas: 'Preferred areas',
  budgetMin: 'Minimum budget',
  budgetMax: 'Maximum budget',
  nextFollowUpAt: 'Next follow-up',
} satisfies Partial<Record<keyof Client, string>>;

export function isBudgetOrdered({ budgetMin, budgetMax }: Budget): boolean {
  return budgetMin === null || budgetMax === null || new Decimal(budgetMin).lte(budgetMax);
}

/** The rules for a typed or imported client. */
export function createClientFormSchema(fields: readonly FieldSpec[], currency: string) {
  return z
    .object({
      name: nameInputSchema,
      phone: phoneInputSchema.pipe(optionalTextInputSchema),
      email: emailInputSchema.pipe(optionalTextInputSchema),
      company: optionalTextInputSchema,
      status: clientStatusSchema,
      needs: createTextInputSchema(MAX_NEEDS_LENGTH),
      preferredAreas: createNameListInputSchema(MAX_PREFERRED_AREA_COUNT),
      budgetMin: createMoneyInputSchema(currency),
      budgetMax: createMoneyInputSchema(currency),
      nextFollowUpAt: calendarDateSchema.nullable(),
      customFields: createFieldInputsSchema(fields),
    })
    .refine(isBudgetOrdered, { path: ['budgetMax'], message: "The maximum can't be below the minimum." });
}
type ClientFormInput = z.input<ReturnType<typeof createClientFormSchema>>;
export type ClientFormValues = z.output<ReturnType<typeof createClientFormSchema>>;

export function getClientFormInput(fields: readonly FieldSpec[], client?: Client): ClientFormInput {
  return {
    name: client?.name ?? '',
    phone: client?.phone ?? '',
    email: client?.email ?? '',
    company: client?.company ?? '',
    status: client?.status ?? 'lead',
    needs: client?.needs ?? '',
    preferredAreas: client?.preferredAreas ?? [],
    budgetMin: formatDecimalInput(client?.budgetMin ?? ''),
    budgetMax: formatDecimalInput(client?.budgetMax ?? ''),
    nextFollowUpAt: client?.nextFollowUpAt ?? null,
    customFields: getFieldInputs(fields, client?.customFields),
  };
}

/** In an organisation, the server assigns the client when it is synced. */
export function createClient(
  id: string,
  workspace: Scope & { templateId: TemplateId },
  values: ClientFormValues,
  now: number,
): Client {
  return {
    ...createWorkspaceRecord(id, workspace, now),
    ...CLIENT_SERVER_FIELDS,
    nextFollowUpTime: null,
    productStates: {},
    ...values,
    customFields: mergeFieldValues({}, values.customFields),
    templateId: workspace.templateId,
  };
}
