import { DayField } from '@staff/core/contract/fields'
import type { Day } from '@staff/core/time/seoul'
import { useLocalSearchParams } from 'expo-router'

/** For a link that names a day. Each is a new visit, so the screen shows that day even if it was the last one linked to. */
export const linkTo = (
    params: Record<string, string>,
): Record<string, string> => ({
    ...params,
    visit: String(Date.now()),
})

/** The day in a route's parameter, and a key that is new for each link to the screen. */
export function useLinkedDay(param: 'date' | 'week'): {
    readonly openAt: Day | undefined
    readonly visit: string
} {
    const params = useLocalSearchParams()
    return {
        openAt: DayField.safeParse(params[param]).data,
        visit: [params[param], params.visit].join(),
    }
}
