import {
  type CalendarDate,
  calendarDateSchema,
  type ClientForm,
  CUSTOM_FIELD_PREFIX,
  decimalSchema,
  encodeBudget,
  type FieldSpec,
  findAmounts,
  foldText,
  isBudgetOrdered,
  MAX_NAME_LENGTH,
  MONTH_SOURCE,
  ORDINAL_WORD_SOURCE,
  splitWords,
  WEEKDAY_NAMES,
} from '@cuemark/domain';
import { z } from 'zod';
import { areFiguresSupported } from '../languageModel';

/** The words around a value's quotation. */
export interface Evidence {
  text: string;
  isEnglish: boolean;
  recordingDate: CalendarDate;
}

interface ValueType {
  /** Shown to the model. */
  format: string | { oneOf: string[] };
  schema: z.ZodType;
  /** The stored form of a value that passed `schema`; null when `evidence` does not support it. */
  verifyValue(value: unknown, evidence: Evidence): string | null;
}

/** One field that the model can fill. `name` identifies it in the reply. */
export interface ReplyField extends ValueType {
  name: string;
  meaning: string;
  fieldKey: string;
  isRemoval?: boolean;
}

const OTHER_DAY_PATTERN = new RegExp(
  String.raw`\d(?:st|nd|rd|th)|\b(?:${ORDINAL_WORD_SOURCE}|${MONTH_SOURCE}|tomorrow|today|tonight|weeks|days|fortnight)\b`,
  'i',
);

function defineValueType<Value>(
  format: ValueType['format'],
  schema: z.ZodType<Value>,
  verifyValue: (value: Value, evidence: Evidence) => string | null,
): ValueType {
  return { format, schema, verifyValue };
}

function verifyNumber(number: number, { text, isEnglish }: Evidence): string | null {
  // "Three to four hundred thousand" also states 300,000.
  const spokenText = [text, ...findAmounts(text).flatMap(({ lowerValue }) => lowerValue ?? [])].join('; ');
  const value = String(number);
  return decimalSchema.safeParse(value).success && areFiguresSupported(value, spokenText, isEnglish)
    ? value
    : null;
}

/** Models miscount days, so where only weekdays are named, a date must fall on one of them. */
function verifyDate(date: string, { text }: Evidence): string | null {
  if (!calendarDateSchema.safeParse(date).success) return null;
  const weekdays = WEEKDAY_NAMES.filter((weekday) => foldText(text).includes(weekday));
  const isNamedWeekday = weekdays.includes(WEEKDAY_NAMES[new Date(date).getUTCDay()] ?? '');
  return isNamedWeekday || weekdays.length === 0 || OTHER_DAY_PATTERN.test(text) ? date : null;
}

const textSchema = z.string().max(MAX_NAME_LENGTH);
const dateSchema = z.string().max('YYYY-MM-DD'.length);

const TEXT = defineValueType('a few words', textSchema, (text) => text.trim() || null);
const AREA = defineValueType('its name', textSchema, (name, { text }) => {
  const letters = splitWords(name).join('');
  return letters && splitWords(text).join('').includes(letters) ? name.trim() : null;
});
const BUDGET = defineValueType(
  '{"min":number or null,"max":number or null}',
  z.object({ min: z.number().nullable(), max: z.number().nullable() }),
  ({ min, max }, evidence) => {
    // A minimum of 0, or one equal to the maximum, is how models write "up to".
    const budgetMin = min && min !== max ? verifyNumber(min, evidence) : null;
    const budgetMax = max ? verifyNumber(max, evidence) : null;
    const isVerified = (max ? budgetMax : budgetMin) !== null && isBudgetOrdered({ budgetMin, budgetMax });
    return isVerified ? encodeBudget({ budgetMin, budgetMax }) : null;
  },
);
const FUTURE_DATE = defineValueType('YYYY-MM-DD', dateSchema, (date, evidence) =>
  date >= evidence.recordingDate ? verifyDate(date, evidence) : null,
);

const STANDARD_FIELDS: ReplyField[] = [
  {
    ...BUDGET,
    name: 'budget',
    fieldKey: 'budget',
    meaning: 'What the client will spend. A single figure is "max"',
  },
  {
    ...TEXT,
    name: 'need',
    fieldKey: 'needs',
    meaning: 'A feature or service that the client wants and no other field holds',
  },
  {
    ...FUTURE_DATE,
    name: 'next_follow_up',
    fieldKey: 'nextFollowUpAt',
    meaning: 'The agreed day of the next call or meeting with the client',
  },
];
const AREA_FIELDS: ReplyField[] = [
  { ...AREA, name: 'preferred_area', fieldKey: 'preferredAreas', meaning: 'An area that the client wants' },
  {
    ...AREA,
    name: 'excluded_area',
    fieldKey: 'preferredAreas',
    meaning: 'An area that the client rules out',
    isRemoval: true,
  },
];

function getValueType({ type, options }: FieldSpec): ValueType {
  switch (type) {
    case 'text':
      return TEXT;
    case 'number':
      return defineValueType('number', z.number(), verifyNumber);
    case 'date':
      return defineValueType('YYYY-MM-DD', dateSchema, verifyDate);
    default:
      return defineValueType({ oneOf: options }, z.enum(options), (option) => option);
  }
}

export function listReplyFields({ fields, usesAreas }: ClientForm): ReplyField[] {
  const replyFields = [...STANDARD_FIELDS, ...(usesAreas ? AREA_FIELDS : [])];
  for (const [index, field] of fields.entries()) {
    // A meaningful name helps a small model; a custom field's key is a hash.
    const slug =
      foldText(field.label)
        .match(/[a-z]+/g)
        ?.join('_') ?? '';
    const isUsable = slug !== '' && replyFields.every(({ name }) => name !== slug);
    const name = isUsable ? slug : `field_${index + 1}`;
    const meaning = field.type === 'multiselect' ? `${field.label} (can be several)` : field.label;
    replyFields.push({ ...getValueType(field), name, meaning, fieldKey: CUSTOM_FIELD_PREFIX + field.key });
  }
  return replyFields;
}
