import { memoizeByRecord } from '../common';
import type { FieldDef, FieldValues } from './fieldDef';
import { getActiveFields, TEMPLATES, type TemplateSelection } from './templates';

type ValueRecord =
  { customFields: FieldValues; preferredAreas: string[] } | { attributes: FieldValues; area: string | null };

/** Returns a client or a product without its hidden values: the same object when it has none. */
export type ValueMask = <Row extends ValueRecord>(record: Row) => Row;

const originalByMaskedRecord = new WeakMap<object, object>();

/** The key for caching what no mask changes, since each change of the fields creates new masked copies. */
export function getUnmaskedRecord<Row extends object>(record: Row): Row {
  return (originalByMaskedRecord.get(record) as Row | undefined) ?? record;
}

function createMaskedCopy<Row extends object>(record: Row, visibleValues: Partial<Row>): Row {
  const maskedRecord = { ...record, ...visibleValues };
  originalByMaskedRecord.set(maskedRecord, record);
  return maskedRecord;
}

function createValueMask(fieldDefs: readonly FieldDef[], selection: TemplateSelection): ValueMask {
  const { usesAreas } = TEMPLATES[selection.templateId];
  const createValueFilter = (scope: FieldDef['scope']) => {
    const keys = new Set(getActiveFields(fieldDefs, selection, scope).map(({ key }) => key));
    return (values: FieldValues) =>
      Object.keys(values).every((key) => keys.has(key))
        ? values
        : Object.fromEntries(Object.entries(values).filter(([key]) => keys.has(key)));
  };
  const [filterClientValues, filterProductValues] = [
    createValueFilter('client'),
    createValueFilter('product'),
  ];
  return memoizeByRecord((record: ValueRecord): ValueRecord => {
    if ('attributes' in record) {
      const attributes = filterProductValues(record.attributes);
      const area = usesAreas ? record.area : null;
      return attributes === record.attributes && area === record.area
        ? record
        : createMaskedCopy(record, { attributes, area });
    }
    const customFields = filterClientValues(record.customFields);
    const preferredAreas = usesAreas ? record.preferredAreas : [];
    return customFields === record.customFields && preferredAreas.length === record.preferredAreas.length
      ? record
      : createMaskedCopy(record, { customFields, preferredAreas });
  }) as ValueMask;
}

const getMaskCache = memoizeByRecord((_fieldDefs: readonly FieldDef[]) => new Map<string, ValueMask>());

/** Search and matching read masked records, so that a hidden value has no effect. Never store one. */
export function getValueMask(fieldDefs: readonly FieldDef[], selection: TemplateSelection): ValueMask {
  const key = `${selection.orgId}/${selection.templateId}`;
  const mask = getMaskCache(fieldDefs).get(key) ?? createValueMask(fieldDefs, selection);
  getMaskCache(fieldDefs).set(key, mask);
  return mask;
}
