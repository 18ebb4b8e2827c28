const UPPER_BOUNDS = ['maxLength', 'maxItems', 'maximum', 'exclusiveMaximum'];
const LOWER_BOUNDS = ['minLength', 'minItems', 'minimum', 'exclusiveMinimum'];

/** Expands the unions and enums of a JSON Schema. */
function getOptions(schema): object[] {
  const options =
    schema.anyOf ??
    schema.oneOf ??
    schema.enum?.map((value) => ({ type: schema.type, const: value })) ??
    (Array.isArray(schema.type) && schema.type.map((type) => ({ type })));
  return options ? options.flatMap(getOptions) : [schema];
}

const getDiscriminator = ({ properties = {} }) =>
  Object.values<{ const?: unknown }>(properties).find((property) => typeof property.const === 'string')
    ?.const;

function findOptionRejections(writer, reader, path: string): string[] {
  const candidates = getOptions(reader).filter(
    (option) =>
      (option.type === undefined || option.type === writer.type) &&
      (option.const === undefined || option.const === writer.const) &&
      getDiscriminator(option) === getDiscriminator(writer),
  );
  if (candidates.length === 0)
    return [`${path} = ${writer.const ?? getDiscriminator(writer) ?? writer.type}`];
  const results = candidates.map((option) => [
    ...UPPER_BOUNDS.filter((bound) => (writer[bound] ?? Infinity) > option[bound])
      .concat(LOWER_BOUNDS.filter((bound) => (writer[bound] ?? -Infinity) < option[bound]))
      .concat(option.pattern && option.pattern !== writer.pattern ? ['pattern'] : [])
      .map((constraint) => `${path}: ${constraint}`),
    ...(option.required ?? [])
      .filter((field) => !writer.required?.includes(field))
      .map((field) => `${path}.${field}: missing`),
    ...Object.keys(option.properties ?? {})
      .filter((field) => writer.properties?.[field])
      .flatMap((field) =>
        findSchemaRejections(writer.properties[field], option.properties[field], `${path}.${field}`),
      ),
    ...['items', 'additionalProperties']
      .filter((key) => writer[key] && option[key])
      .flatMap((key) => findSchemaRejections(writer[key], option[key], path)),
  ]);
  return results.find((rejections) => rejections.length === 0) ?? results[0];
}

/** Describes each kind of value that the JSON Schema `writer` allows and the JSON Schema `reader` rejects. */
export function findSchemaRejections(writer: object, reader: object, path: string): string[] {
  return [...new Set(getOptions(writer).flatMap((option) => findOptionRejections(option, reader, path)))];
}

/** The fields of a JSON Schema at every depth, by dotted path. */
export function getFieldsByPath(schema: object, path: string): Map<string, object> {
  return new Map(
    getOptions(schema).flatMap(({ properties = {}, items }) => [
      ...(items ? getFieldsByPath(items, path) : []),
      ...Object.entries(properties).flatMap(([field, property]) => [
        [`${path}.${field}`, property],
        ...getFieldsByPath(property, `${path}.${field}`),
      ]),
    ]),
  );
}
