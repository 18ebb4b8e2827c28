import type { FieldDef, FieldScope, FieldSpec, FieldType, TemplateId } from './fieldDef';

interface Template {
  name: string;
  description: string;
  /** Lower-case nouns for a product. */
  productNoun: { singular: string; plural: string };
  /** Whether forms and details show preferred areas and a product's area. */
  usesAreas: boolean;
  needsExample: string;
  categoryExample: string;
  fields: Record<FieldScope, FieldSpec[]>;
}

function defineField(key: string, label: string, type: FieldType, options: string[] = []): FieldSpec {
  return { key, label, type, options, required: false };
}

const LEAD_SOURCE_FIELD = defineField('leadSource', 'Lead source', 'select', [
  'Referral',
  'Website',
  'Walk-in',
  'Social media',
  'Advertising',
  'Trade show',
]);
const REFERENCE_FIELD = defineField('reference', 'Reference', 'text');
export const PROPERTY_TYPES = ['House', 'Apartment', 'Townhouse', 'Bungalow', 'Land', 'Commercial'];
const SUBJECTS = [
  'Maths',
  'English',
  'Physics',
  'Chemistry',
  'Biology',
  'History',
  'Languages',
  'Computing',
  'Music',
];
const LEVEL_FIELD = defineField('level', 'Level', 'select', ['Primary', 'Secondary', 'University', 'Adult']);
const LESSON_FORMAT_FIELD = defineField('lessonFormat', 'Lesson format', 'select', [
  'In person',
  'Online',
  'Hybrid',
]);

/** Field keys are part of the storage format. Templates that share a key share its definition. */
export const TEMPLATES: Record<TemplateId, Template> = {
  general: {
    name: 'General',
    description: 'Sales, consulting and services',
    productNoun: { singular: 'product', plural: 'products' },
    usesAreas: false,
    needsExample: 'Onboarding, monthly reports, phone support',
    categoryExample: 'Service',
    fields: {
      client: [
        defineField('jobTitle', 'Job title', 'text'),
        LEAD_SOURCE_FIELD,
        defineField('decisionDate', 'Decision date', 'date'),
      ],
      product: [
        REFERENCE_FIELD,
        defineField('billingPeriod', 'Billing', 'select', ['One-off', 'Hourly', 'Monthly', 'Yearly']),
      ],
    },
  },
  real_estate: {
    name: 'Real estate',
    description: 'Buyers, tenants, properties and preferred areas',
    productNoun: { singular: 'property', plural: 'properties' },
    usesAreas: true,
    needsExample: 'Garden, parking, near a school',
    categoryExample: 'For sale',
    fields: {
      client: [
        defineField('intent', 'Looking to', 'select', ['Buy', 'Rent', 'Sell']),
        defineField('propertyTypes', 'Property types', 'multiselect', PROPERTY_TYPES),
        defineField('minimumBedrooms', 'Bedrooms', 'number'),
        defineField('financing', 'Financing', 'select', ['Cash', 'Mortgage', 'Mortgage approved']),
        defineField('moveInDate', 'Move-in date', 'date'),
        LEAD_SOURCE_FIELD,
      ],
      product: [
        defineField('address', 'Address', 'text'),
        defineField('propertyType', 'Property type', 'select', PROPERTY_TYPES),
        defineField('bedrooms', 'Bedrooms', 'number'),
        defineField('bathrooms', 'Bathrooms', 'number'),
        defineField('floorArea', 'Floor area', 'number'),
        defineField('features', 'Features', 'multiselect', [
          'Garden',
          'Parking',
          'Balcony',
          'Lift',
          'Furnished',
          'Pets allowed',
        ]),
        defineField('availableFrom', 'Available from', 'date'),
        REFERENCE_FIELD,
      ],
    },
  },
  education: {
    name: 'Education',
    description: 'Students, subjects, lessons and courses',
    productNoun: { singular: 'product', plural: 'products' },
    usesAreas: false,
    needsExample: 'Algebra, exam practice, evening lessons',
    categoryExample: 'Course',
    fields: {
      client: [
        defineField('subjects', 'Subjects', 'multiselect', SUBJECTS),
        LEVEL_FIELD,
        LESSON_FORMAT_FIELD,
        defineField('examDate', 'Exam date', 'date'),
        defineField('guardian', 'Parent or guardian', 'text'),
      ],
      product: [
        defineField('subject', 'Subject', 'select', SUBJECTS),
        LEVEL_FIELD,
        LESSON_FORMAT_FIELD,
        defineField('lessonCount', 'Lessons', 'number'),
        defineField('startDate', 'Start date', 'date'),
      ],
    },
  },
  retail: {
    name: 'Retail',
    description: 'Customers, sizes, brands and stock',
    productNoun: { singular: 'product', plural: 'products' },
    usesAreas: false,
    needsExample: 'Waterproof jacket, dark colours',
    categoryExample: 'Outerwear',
    fields: {
      client: [
        defineField('customerType', 'Customer type', 'select', ['Individual', 'Business', 'Wholesale']),
        defineField('favouriteBrands', 'Favourite brands', 'text'),
        defineField('sizes', 'Sizes', 'text'),
        defineField('fulfilment', 'Fulfilment', 'select', ['Pickup', 'Delivery']),
        defineField('birthday', 'Birthday', 'date'),
      ],
      product: [
        defineField('sku', 'SKU', 'text'),
        defineField('brand', 'Brand', 'text'),
        defineField('variants', 'Sizes and colours', 'text'),
        defineField('stockCount', 'In stock', 'number'),
      ],
    },
  },
};

export interface TemplateSelection {
  orgId: string | null;
  templateId: TemplateId;
}

/** The workspace's custom fields for its current template, in form order. */
export function getCustomFields(
  fieldDefs: readonly FieldDef[],
  { orgId, templateId }: TemplateSelection,
  scope: FieldScope,
  { isDeleted } = { isDeleted: false },
): FieldDef[] {
  return fieldDefs
    .filter((field) => Boolean(field.isDeleted) === isDeleted)
    .filter((field) => field.orgId === orgId && field.templateId === templateId && field.scope === scope)
    .sort((left, right) => left.order - right.order || left.createdAt - right.createdAt);
}

/** Template fields, then custom fields. A stored value without an active field is hidden and kept. */
export function getActiveFields(
  fieldDefs: readonly FieldDef[],
  selection: TemplateSelection,
  scope: FieldScope,
): FieldSpec[] {
  return [...TEMPLATES[selection.templateId].fields[scope], ...getCustomFields(fieldDefs, selection, scope)];
}
