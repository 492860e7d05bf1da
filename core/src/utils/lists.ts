export const sumOf = <Item>(
    items: readonly Item[],
    valueOf: (item: Item) => number,
): number => items.reduce((sum, item) => sum + valueOf(item), 0)

/** `Map.groupBy`, which Node 20 and Hermes lack. */
export function groupBy<Item, Key>(
    items: readonly Item[],
    keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
    const groups = new Map<Key, Item[]>()
    for (const item of items) {
        const key = keyOf(item)
        const group = groups.get(key)
        if (group) group.push(item)
        else groups.set(key, [item])
    }
    return groups
}

export const inChunks = <Item>(
    items: readonly Item[],
    size: number,
): Item[][] =>
    Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
        items.slice(index * size, (index + 1) * size),
    )
