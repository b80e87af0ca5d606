/** Removes `value` when `values` includes it, and otherwise appends it. */
export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value)
    ? values.filter(otherValue => otherValue !== value)
    : [...values, value];
}
