export type NonEmptyArray<Item> = [Item, ...Item[]];

/** `Map.groupBy`, which Hermes lacks. */
export function groupRows<Row, Key>(
  rows: readonly Row[],
  getKey: (row: Row) => Key,
): Map<Key, NonEmptyArray<Row>> {
  const groups = new Map<Key, NonEmptyArray<Row>>();
  for (const row of rows) {
    const key = getKey(row);
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  return groups;
}
