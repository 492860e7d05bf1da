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
