/** The options of a chip group or picker, from the label of each value. */
export function getOptions<Value extends string>(
  labels: Record<Value, string>,
): { value: Value; label: string }[] {
  const options = [];
  for (const value in labels) options.push({ value, label: labels[value] });
  return options;
}
