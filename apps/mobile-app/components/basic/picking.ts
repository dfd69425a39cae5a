export function matchesSearch(
  search: string,
  ...texts: (string | null | undefined)[]
): boolean {
  const haystack = texts.join(" ").toLowerCase();
  return search
    .toLowerCase()
    .split(/\s+/)
    .every((word) => haystack.includes(word));
}

/** Adds the item to a selection, or takes it out. */
export function toggled<Item>(selection: readonly Item[], item: Item): Item[] {
  return selection.includes(item)
    ? selection.filter((other) => other !== item)
    : [...selection, item];
}
