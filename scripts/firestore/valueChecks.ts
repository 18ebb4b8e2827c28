import { calendarDateSchema, decimalSchema, idSchema } from '@cuemark/domain';
import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

/** The rules' function for each frequent pattern. */
const FUNCTION_NAME_BY_PATTERN = new Map(
  Object.entries({ isId: idSchema, isDate: calendarDateSchema, isDecimal: decimalSchema }).map(
    ([name, schema]) => [z.toJSONSchema(schema).pattern ?? '', name],
  ),
);

export function formatLiteral(value: unknown): string {
  if (Array.isArray(value)) return `[${value.map(formatLiteral).join(', ')}]`;
  return typeof value === 'string' ? `'${value.replace(/['\\]/g, '\\$&')}'` : JSON.stringify(value);
}

export function formatPatternFunctions(): string[] {
  return [...FUNCTION_NAME_BY_PATTERN].map(
    ([pattern, name]) => `function ${name}(value) {\n  return value.matches(${formatLiteral(pattern)});\n}`,
  );
}

const joinChecks = (...checks: (string | false)[]) => checks.filter(Boolean).join(' && ');

function createStringCheck(value: string, { pattern, minLength, maxLength }: JsonSchema): string {
  const functionName = pattern && FUNCTION_NAME_BY_PATTERN.get(pattern);
  if (functionName) return `${functionName}(${value})`;
  return joinChecks(
    maxLength === undefined ? `${value} is string` : `isText(${value}, ${maxLength})`,
    pattern !== undefined && `${value}.matches(${formatLiteral(pattern)})`,
    minLength !== undefined && `${value}.size() >= ${minLength}`,
  );
}

function createNumberCheck(value: string, schema: JsonSchema): string {
  const { minimum, maximum, exclusiveMinimum, exclusiveMaximum } = schema;
  const boundByOperator = { '>=': minimum, '<=': maximum, '>': exclusiveMinimum, '<': exclusiveMaximum };
  return joinChecks(
    `${value} is ${schema.type === 'integer' ? 'int' : 'number'}`,
    ...Object.entries(boundByOperator).map(
      ([operator, bound]) =>
        typeof bound === 'number' &&
        Math.abs(bound) < Number.MAX_SAFE_INTEGER &&
        `${value} ${operator} ${bound}`,
    ),
  );
}

function createListCheck(value: string, { items, maxItems }: JsonSchema): string {
  if (maxItems === undefined) throw new Error(`${value} is an array without max()`);
  const { enum: options, maxLength } = items as JsonSchema;
  if (maxLength !== undefined) return `isTextList(${value}, ${maxItems}, ${maxLength})`;
  return joinChecks(
    `isList(${value}, ${maxItems})`,
    options !== undefined && `${value}.hasOnly(${formatLiteral(options)})`,
  );
}

function createValueCheck(value: string, schema: JsonSchema): string {
  const { type, properties } = schema;
  const options =
    schema.anyOf ?? schema.oneOf ?? (Array.isArray(type) ? type.map((name) => ({ type: name })) : null);
  if (options) {
    // Any other check of null is an evaluation error.
    const sortedOptions = options.toSorted(
      (left, right) => Number(right.type === 'null') - Number(left.type === 'null'),
    );
    return `(${sortedOptions.map((option) => createValueCheck(value, option)).join(' || ')})`;
  }
  if (schema.enum) return `${value} in ${formatLiteral(schema.enum)}`;
  if (schema.const !== undefined) return `${value} == ${formatLiteral(schema.const)}`;
  if (type === 'null') return `${value} == null`;
  if (type === 'boolean') return `${value} is bool`;
  if (type === 'string') return createStringCheck(value, schema);
  if (type === 'integer' || type === 'number') return createNumberCheck(value, schema);
  if (type === 'array') return createListCheck(value, schema);
  if (type !== 'object') throw new Error(`${value} has the unsupported schema ${JSON.stringify(schema)}`);
  if (!properties) return `${value} is map`;
  const fields = Object.keys(properties);
  return joinChecks(
    `${value}.keys().hasOnly(${formatLiteral(fields)})`,
    ...fields.map((field) => createFieldCheck(value, schema, field)),
  );
}

/** The condition that `field` of `map` matches `mapSchema`, or passes `check` when one is given. */
export function createFieldCheck(
  map: string,
  mapSchema: JsonSchema,
  field: string,
  check = createValueCheck(`${map}.${field}`, mapSchema.properties?.[field] as JsonSchema),
): string {
  return mapSchema.required?.includes(field) ? check : `(!('${field}' in ${map}) || ${check})`;
}
