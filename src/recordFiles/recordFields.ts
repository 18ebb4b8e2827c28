import {
  AVAILABILITY_LABELS,
  type Client,
  CLIENT_FIELD_LABELS,
  CLIENT_STATUS_LABELS,
  type ClientStatus,
  type FieldScope,
  type FieldSpec,
  type FieldType,
  getClientStage,
  hasCustomStages,
  MAX_DESCRIPTION_LENGTH,
  MAX_FIELD_TEXT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NEEDS_LENGTH,
  PRODUCT_FIELD_LABELS,
  TEMPLATES,
} from '@cuemark/domain';
import { getOptions } from '../utils/getOptions';
import type { Workspace } from '../workspaces';

/** A field of a client or product, as a column of a file can hold it. */
export interface RecordField {
  key: string;
  label: string;
  type: FieldType | 'list' | 'money' | 'money_range' | 'phone' | 'email';
  /** A stage also sets its `status`. */
  options: { value: string; label: string; status?: ClientStatus }[];
  /** Of a text. */
  maxLength: number;
  /** Whether the value is stored in `customFields` or `attributes`. */
  isDynamic: boolean;
  /** Not stored under its key: a budget fills both bounds, and the parts of a name fill the name. */
  isImportOnly: boolean;
  /** Replaces the value that is stored under `key`. */
  getClientValue?: (client: Client) => string;
}

const NAME_PART_LABELS = { firstName: 'First name', middleName: 'Middle name', lastName: 'Last name' };
const CLIENT_LABELS = { ...CLIENT_FIELD_LABELS, ...NAME_PART_LABELS, budget: 'Budget' };

type StandardKey = keyof typeof CLIENT_LABELS | keyof typeof PRODUCT_FIELD_LABELS;

/** The other standard fields are short texts. */
const STANDARD_DETAILS: Partial<Record<StandardKey, Partial<RecordField>>> = {
  firstName: { isImportOnly: true },
  middleName: { isImportOnly: true },
  lastName: { isImportOnly: true },
  phone: { type: 'phone' },
  otherPhones: { type: 'phone' },
  email: { type: 'email' },
  otherEmails: { type: 'email' },
  status: { type: 'select', options: getOptions(CLIENT_STATUS_LABELS) },
  needs: { maxLength: MAX_NEEDS_LENGTH },
  preferredAreas: { type: 'list' },
  budget: { type: 'money_range', isImportOnly: true },
  budgetMin: { type: 'money' },
  budgetMax: { type: 'money' },
  nextFollowUpAt: { type: 'date' },
  dealValue: { type: 'money' },
  expectedCloseDate: { type: 'date' },
  closedOn: { type: 'date' },
  price: { type: 'money' },
  availability: { type: 'select', options: getOptions(AVAILABILITY_LABELS) },
  description: { maxLength: MAX_DESCRIPTION_LENGTH },
};

function getStageDetails(stages: Workspace['stages']): Partial<RecordField> {
  return {
    type: 'select',
    options: stages.map(({ id, name, status }) => ({ value: id, label: name, status })),
    getClientValue: (client) => getClientStage(client, stages).id,
  };
}

export function createDynamicField({ key, label, type, options }: FieldSpec): RecordField {
  return {
    key,
    label,
    type,
    options: options.map((value) => ({ value, label: value })),
    maxLength: MAX_FIELD_TEXT_LENGTH,
    isDynamic: true,
    isImportOnly: false,
  };
}

export function getRecordFields(
  scope: FieldScope,
  { templateId, stages }: Pick<Workspace, 'templateId' | 'stages'>,
  fieldSpecs: readonly FieldSpec[],
): RecordField[] {
  const hiddenKeys = TEMPLATES[templateId].usesAreas ? [] : ['area', 'preferredAreas'];
  if (!hasCustomStages(stages)) hiddenKeys.push('stageId');
  const labels = scope === 'client' ? getOptions(CLIENT_LABELS) : getOptions(PRODUCT_FIELD_LABELS);
  const standardFields = labels.map(({ value: key, label }): RecordField => ({
    key,
    label,
    type: 'text',
    options: [],
    maxLength: MAX_NAME_LENGTH,
    isDynamic: false,
    isImportOnly: false,
    ...STANDARD_DETAILS[key],
    ...(key === 'stageId' && getStageDetails(stages)),
  }));
  return [
    ...standardFields.filter(({ key }) => !hiddenKeys.includes(key)),
    ...fieldSpecs.map(createDynamicField),
  ];
}

const SEPARATOR_BY_KEY = new Map([
  ['needs', '\n'],
  ['description', '\n'],
  ['address', ', '],
  ['variants', ' / '],
]);

/** What joins the columns of a text field that takes several. */
export const getTextSeparator = ({ key }: RecordField) => SEPARATOR_BY_KEY.get(key);

export function acceptsSeveralColumns(field: RecordField): boolean {
  return SEPARATOR_BY_KEY.has(field.key) || ['list', 'multiselect', 'phone', 'email'].includes(field.type);
}
