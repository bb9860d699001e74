// List helpers, some of which Node 20 and Hermes lack.

export const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);

export const idsOf = (records) => records.map((record) => record.id);

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const chunks = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, n) =>
    items.slice(n * size, (n + 1) * size),
  );
