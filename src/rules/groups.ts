export function addToGroup<Key, T>(groups: Map<Key, T[]>, key: Key, member: T): void {
  const group = groups.get(key);
  if (group) group.push(member);
  else groups.set(key, [member]);
}

/** `Map.groupBy`, which Hermes lacks. */
export function groupedBy<Key, T>(members: Iterable<T>, keyOf: (member: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const member of members) addToGroup(groups, keyOf(member), member);
  return groups;
}
