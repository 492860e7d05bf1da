import type { AgreedDay } from '@staff/core/contract/terms'
import { slotOnAnyDay } from '@staff/core/time/shiftTimes'
import { groupBy } from '@staff/core/utils/lists'
import type { ReactNode } from 'react'
import { Text } from 'react-native-paper'
import { MONDAY_FIRST } from '@/components/form/WeekdayField'
import { layout } from '@/components/layout'
import { useFormats } from '@/i18n/language'
import { useShiftTimes } from '@/screens/shifts/useShiftTimes'

interface AgreedWeekLinesProps {
    readonly week: readonly AgreedDay[]
}

/** A line for each set of days that share their times. */
export function AgreedWeekLines({ week }: AgreedWeekLinesProps): ReactNode {
    const format = useFormats()
    const timesOf = useShiftTimes()
    const inOrder = MONDAY_FIRST.flatMap((weekday) =>
        week.filter((day) => day.weekday === weekday),
    )
    return [...groupBy(inOrder, (day) => timesOf(slotOnAnyDay(day)))].map(
        ([times, days]) => (
            <Text key={times} variant="bodyMedium" style={layout.figure}>
                {`${days.map(({ weekday }) => format.weekday(weekday)).join(', ')} · ${times}`}
            </Text>
        ),
    )
}
