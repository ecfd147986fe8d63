/** Groups `values` by key, in order of first appearance. */
export function groupValues<Value>(
  values: Value[],
  getKey: (value: Value) => string | number | boolean,
): Value[][] {
  if (values.length === 1) return [[values[0]]];
  const groups: Value[][] = [];
  const groupsByKey = new Map<string | number | boolean, Value[]>();
  // An indexed loop, because iterators are slow without a JIT.
  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    const key = getKey(value);
    const group = groupsByKey.get(key);
    if (group) {
      group.push(value);
    } else {
      groups.push([value]);
      groupsByKey.set(key, groups[groups.length - 1]);
    }
  }
  return groups;
}
