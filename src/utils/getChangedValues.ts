import { dequal } from 'dequal';

/** The entries that a form changed. Writing only these keeps what sync changed while the form was open. */
export function getChangedValues<Values extends object>(
  initialValues: { [Key in keyof NoInfer<Values>]?: unknown },
  values: Values,
): Partial<Values> {
  const changedValues: Partial<Values> = {};
  for (const key in values) {
    const value = values[key];
    const isUnsetAndEmpty = !Object.hasOwn(initialValues, key) && (!value || dequal(value, []));
    if (!isUnsetAndEmpty && !dequal(initialValues[key], value)) changedValues[key] = value;
  }
  return changedValues;
}
