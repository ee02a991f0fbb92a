/** Returns a copy of items without item if it is present, and with it if not. */
export const toggleItem = <Item>(items: readonly Item[], item: Item): Item[] =>
  items.includes(item)
    ? items.filter((other) => other !== item)
    : [...items, item];
