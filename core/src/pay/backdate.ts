import type { Day } from '../time/seoul'

interface Dated {
    readonly from: Day
    readonly replaces?: Day
}

/**
 * The earliest entry of a history holds from the start, whatever its own date. A change dated
 * before it therefore takes its place; beside it, the change would end again on that date.
 */
export function placedIn<Change extends Dated>(
    [earliest]: readonly Dated[],
    change: Change,
): Change {
    const isBackdated =
        change.replaces === undefined &&
        earliest !== undefined &&
        change.from < earliest.from
    return isBackdated ? { ...change, replaces: earliest.from } : change
}
