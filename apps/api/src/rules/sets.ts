export function union<Item>(...lists: Iterable<Item>[]): Item[] {
  const all = new Set<Item>();
  for (const list of lists) for (const item of list) all.add(item);
  return [...all];
}

export function without<Item>(
  list: readonly Item[],
  ...excluded: Iterable<Item | null>[]
): Item[] {
  const unwanted = new Set(union(...excluded));
  return list.filter((item) => !unwanted.has(item));
}

export function within<Item>(
  list: readonly Item[],
  allowed: Iterable<Item>
): Item[] {
  const wanted = new Set(allowed);
  return list.filter((item) => wanted.has(item));
}

export function addTo<Key, Item>(
  groups: Map<Key, Item[]>,
  key: Key,
  item: Item
): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

export function groupBy<Key, Item>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) addTo(groups, keyOf(item), item);
  return groups;
}

export function chunked<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size)
  );
}
