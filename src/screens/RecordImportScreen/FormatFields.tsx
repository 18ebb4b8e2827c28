import { Card, SelectField, Text } from '../../components';
import type { ImportPlan, ValueFormats } from '../../recordFiles';
import { getOptions } from '../../utils/getOptions';

const DECIMAL_SEPARATOR_OPTIONS = getOptions({
  '.': '1,234.56 (decimal point)',
  ',': '1.234,56 (decimal comma)',
});
const DATE_ORDER_OPTIONS = getOptions({
  day_first: 'Day first (31/01/2027)',
  month_first: 'Month first (01/31/2027)',
});

interface FormatFieldsProps {
  plan: ImportPlan;
  formats: Partial<ValueFormats>;
  onChange: (formats: Partial<ValueFormats>) => void;
}

/** Asks for a format only when the file leaves it ambiguous. */
export function FormatFields({ plan, formats, onChange }: FormatFieldsProps) {
  const isAmbiguous = (format: keyof ValueFormats) => format in formats || plan.ambiguousFormats.has(format);
  if (!isAmbiguous('decimalSeparator') && !isAmbiguous('dateOrder')) return null;
  return (
    <Card tone="warning">
      <Text>Some values can be read in two ways. How does this file write them?</Text>
      {isAmbiguous('decimalSeparator') && (
        <SelectField
          label="Number format"
          hint={plan.ambiguousFormats.get('decimalSeparator')}
          options={DECIMAL_SEPARATOR_OPTIONS}
          value={formats.decimalSeparator ?? null}
          onChange={(decimalSeparator) => onChange({ ...formats, decimalSeparator })}
        />
      )}
      {isAmbiguous('dateOrder') && (
        <SelectField
          label="Date format"
          hint={plan.ambiguousFormats.get('dateOrder')}
          options={DATE_ORDER_OPTIONS}
          value={formats.dateOrder ?? null}
          onChange={(dateOrder) => onChange({ ...formats, dateOrder })}
        />
      )}
    </Card>
  );
}
