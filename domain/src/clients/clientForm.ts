import Decimal from 'decimal.js';
import { z } from 'zod';
import {
  calendarDateSchema,
  createWorkspaceRecord,
  idSchema,
  MAX_RECORD_NOTES_LENGTH,
  type Scope,
} from '../common';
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
  MAX_OTHER_CONTACT_COUNT,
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
  stageId: 'Stage',
  dealValue: 'Deal value',
  expectedCloseDate: 'Expected close',
  closedOn: 'Closed on',
  closeReason: 'Win or loss reason',
  otherPhones: 'Other numbers',
  otherEmails: 'Other e-mail addresses',
  notes: 'Extra notes',
} satisfies Partial<Record<keyof Client, string>>;

export function isBudgetOrdered({ budgetMin, budgetMax }: Budget): boolean {
  return budgetMin === null || budgetMax === null || new Decimal(budgetMin).lte(budgetMax);
}

function createContactListSchema(contactSchema: typeof phoneInputSchema) {
  return createNameListInputSchema(MAX_OTHER_CONTACT_COUNT).pipe(z.array(contactSchema));
}

export function createDealFormSchema(currency: string) {
  return z.object({
    status: clientStatusSchema,
    stageId: idSchema.nullable(),
    dealValue: createMoneyInputSchema(currency),
    expectedCloseDate: calendarDateSchema.nullable(),
    closedOn: calendarDateSchema.nullable(),
    closeReason: optionalTextInputSchema,
  });
}
export type DealFormInput = z.input<ReturnType<typeof createDealFormSchema>>;

export function getDealFormInput(client?: Client): DealFormInput {
  return {
    status: client?.status ?? 'lead',
    stageId: client?.stageId ?? null,
    dealValue: formatDecimalInput(client?.dealValue ?? ''),
    expectedCloseDate: client?.expectedCloseDate ?? null,
    closedOn: client?.closedOn ?? null,
    closeReason: client?.closeReason ?? '',
  };
}

/** The rules for a typed client. */
export function createClientFormSchema(fields: readonly FieldSpec[], currency: string) {
  return z
    .object({
      name: nameInputSchema,
      phone: phoneInputSchema.pipe(optionalTextInputSchema),
      email: emailInputSchema.pipe(optionalTextInputSchema),
      otherPhones: createContactListSchema(phoneInputSchema),
      otherEmails: createContactListSchema(emailInputSchema),
      company: optionalTextInputSchema,
      ...createDealFormSchema(currency).shape,
      needs: createTextInputSchema(MAX_NEEDS_LENGTH),
      preferredAreas: createNameListInputSchema(MAX_PREFERRED_AREA_COUNT),
      budgetMin: createMoneyInputSchema(currency),
      budgetMax: createMoneyInputSchema(currency),
      nextFollowUpAt: calendarDateSchema.nullable(),
      notes: createTextInputSchema(MAX_RECORD_NOTES_LENGTH),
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
    otherPhones: client?.otherPhones ?? [],
    otherEmails: client?.otherEmails ?? [],
    company: client?.company ?? '',
    ...getDealFormInput(client),
    needs: client?.needs ?? '',
    preferredAreas: client?.preferredAreas ?? [],
    budgetMin: formatDecimalInput(client?.budgetMin ?? ''),
    budgetMax: formatDecimalInput(client?.budgetMax ?? ''),
    nextFollowUpAt: client?.nextFollowUpAt ?? null,
    notes: client?.notes ?? '',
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
    dealHistory: [],
    ...values,
    customFields: mergeFieldValues({}, values.customFields),
    templateId: workspace.templateId,
  };
}
