export const chunks = <T>(items: readonly T[], size: number) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) => items.slice(index * size, (index + 1) * size));

/** Groups keep the order in which their first item came. */
export const grouped = <T, Key>(items: Iterable<T>, keyOf: (item: T) => Key) => {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
};

/** A sorted copy, smallest key first. */
export const sortedBy = <T>(items: Iterable<T>, keyOf: (item: T) => string | number) =>
  Array.from(items, (item) => ({ item, key: keyOf(item) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ item }) => item);

export const sum = (numbers: readonly number[]) => numbers.reduce((total, number) => total + number, 0);

export const toggled = <T>(items: readonly T[], item: T) =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
