import type { Day } from './seoul'

/**
 * The entry of a history, sorted by `from`, that holds on a day.
 * The first entry also covers the days before it, so no work is left unpriced.
 */
export function inForceOn<Entry extends { readonly from: Day }>(
    history: readonly Entry[],
    day: Day,
): Entry | undefined {
    let found = history[0]
    for (const entry of history) if (entry.from <= day) found = entry
    return found
}

/** The earliest date that can be typed. */
export const FROM_THE_START: Day = '1990-01-01'

/**
 * A history with an entry added, or put in the place of the one dated `replaces`.
 * The first entry holds from the start whatever its own date, so a change that is dated at or
 * before it moves it out of the way. Only a correction that keeps its date replaces it.
 */
export function withEntry<Entry extends { readonly from: Day }>(
    [first, ...later]: readonly Entry[],
    entry: Entry,
    replaces?: Day,
): Entry[] {
    const correctsFirst =
        entry.from === FROM_THE_START ||
        (entry.from === first?.from && replaces === first.from)
    if (!first || correctsFirst) return [entry, ...later]
    return [
        entry.from <= first.from ? { ...first, from: FROM_THE_START } : first,
        ...later.filter(({ from }) => from !== entry.from && from !== replaces),
        entry,
    ].sort((a, b) => (a.from < b.from ? -1 : 1))
}

/** A history in which every day from `from` on is changed, and no day before it. */
export function changedFrom<Entry extends { readonly from: Day }>(
    history: readonly Entry[],
    from: Day,
    change: (entry: Entry) => Entry,
): Entry[] {
    const held = inForceOn(history, from)
    const split =
        held && change(held) !== held
            ? withEntry(history, { ...held, from })
            : history
    return split.map((entry) => (entry.from >= from ? change(entry) : entry))
}
