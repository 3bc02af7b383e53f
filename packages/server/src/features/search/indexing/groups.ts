/** Appends `value` to the array under `key`, and returns that array. */
export function appendToGroup<Key, Value>(
  groups: Map<Key, Value[]>,
  key: Key,
  value: Value,
): Value[] {
  const group = groups.get(key);
  if (group) {
    group.push(value);
    return group;
  }
  const newGroup = [value];
  groups.set(key, newGroup);
  return newGroup;
}
