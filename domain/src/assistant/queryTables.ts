// The fields that a question can filter, sort and show. A field added to a table is parsed, offered to the
// language model and editable as a chip.
import { TEMPLATES } from '../fields';
import { AVAILABILITY_LABELS, type Product } from '../products';
import { createClientTable } from './clientQueryTable';
import { AREA_NOUNS, createAddedField, createMatchFields, createStoredField } from './commonQueryFields';
import { createCustomQueryFields } from './customQueryFields';
import { createNoteTable, createTodoTable } from './noteQueryTables';
import type { QueryContext, QueryTable } from './queryField';
import type { QueryEntity } from './recordQuery';

function createProductTable(context: QueryContext): QueryTable<Product> {
  const { available } = AVAILABILITY_LABELS;
  return {
    noun: TEMPLATES[context.templateId].productNoun,
    nouns: 'product, property, listing, home, course, inventory, catalogue',
    pronouns: 'anything, something, everything, somewhere, place, item, option, class, which one',
    rows: context.products,
    listedKeys: ['price', 'area'],
    defaultCondition: { field: 'availability', values: [available] },
    fields: [
      createStoredField('name', 'Name', 'name'),
      createStoredField('description', 'Description', 'text'),
      createStoredField('price', 'Price', 'money', {
        nouns: 'how much, cost, priced, asking price, value, worth, the rent',
        verbs: 'budget, go, listed, rent',
        superlatives: ['cheapest, least expensive, most affordable', 'most expensive, priciest, dearest'],
        impliedOperator: 'at_most',
      }),
      createStoredField('area', 'Area', 'option', { isArea: true, nouns: AREA_NOUNS, verbs: 'located' }),
      createStoredField('availability', 'Availability', 'option', {
        labels: AVAILABILITY_LABELS,
        nouns: 'status',
      }),
      ...createCustomQueryFields<Product>(context, 'product', {
        getValues: ({ attributes }) => attributes,
        getDescription: ({ description }) => description,
        getHeading: ({ name, category }) => `${name}\n${category}`,
      }),
      createStoredField('category', 'Category', 'option', { isKind: true }),
      ...createMatchFields(context, 'client', 'Within budget of'),
      createAddedField(context, 'Added', 'add, new, created, listed'),
    ],
  };
}

const TABLE_FACTORIES = {
  client: createClientTable,
  product: createProductTable,
  todo: createTodoTable,
  note: createNoteTable,
};

/** Areas are hidden values in a template without them. */
export function createQueryTable(context: QueryContext, entity: QueryEntity): QueryTable {
  const table: QueryTable = TABLE_FACTORIES[entity](context);
  if (TEMPLATES[context.templateId].usesAreas) return table;
  return { ...table, fields: table.fields.filter(({ isArea }) => !isArea) };
}
