import { DayField } from '@staff/core/contract/fields'
import type { Day } from '@staff/core/time/seoul'
import { useLocalSearchParams } from 'expo-router'

/** The day in the route's `?week=`, if it is one. */
export const useLinkedWeek = (): Day | undefined =>
    DayField.safeParse(useLocalSearchParams().week).data
