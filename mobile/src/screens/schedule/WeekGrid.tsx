import type {
    ScheduledMember,
    WeekSchedule,
} from '@staff/core/contract/schedule'
import { addDays, eachDay, weekdayOf, type Day } from '@staff/core/time/seoul'
import { useDeferredValue, type ReactElement, type ReactNode } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { Divider, Text, useTheme } from 'react-native-paper'
import { layout } from '@/components/layout'
import { useFormats } from '@/i18n/language'
import { useToday } from '@/state/useNow'
import { MemberRow, type Cell } from './MemberRow'

interface DayHeadingsProps {
    readonly days: readonly Day[]
}

function DayHeadings({ days }: DayHeadingsProps): ReactNode {
    const format = useFormats()
    const { colors } = useTheme()
    const today = useToday()
    const current = { color: colors.onPrimary, backgroundColor: colors.primary }
    return (
        <View style={[layout.week, styles.headings]}>
            {days.map((day) => (
                <Text
                    key={day}
                    variant="labelMedium"
                    style={[styles.heading, day === today && current]}
                >
                    {`${format.weekday(weekdayOf(day))}\n${Number(day.slice(8))}`}
                </Text>
            ))}
        </View>
    )
}

interface WeekGridProps {
    readonly schedule: WeekSchedule
    /** Without it the grid is only read. */
    readonly onPress?: (cell: Cell) => void
}

const FIRST_SCREEN = 10
/** Drawing a row takes longer than a frame on a slow phone, so this many are drawn in the background, ahead of any scrolling. */
const DRAWN_AHEAD = 120

export function WeekGrid({
    schedule: latest,
    onPress,
}: WeekGridProps): ReactNode {
    const schedule = useDeferredValue(latest)
    const drawn = useDeferredValue(DRAWN_AHEAD, FIRST_SCREEN)
    const { week, members } = schedule
    const days = eachDay(week, addDays(week, 6))
    const row = (member: ScheduledMember): ReactElement => (
        <MemberRow
            key={member.id}
            member={member}
            days={days}
            schedule={schedule}
            onPress={onPress}
        />
    )
    return (
        <>
            <DayHeadings days={days} />
            <Divider />
            <FlatList
                ListHeaderComponent={<>{members.slice(0, drawn).map(row)}</>}
                data={drawn === DRAWN_AHEAD ? members.slice(drawn) : []}
                windowSize={5}
                contentContainerStyle={styles.rows}
                renderItem={({ item }) => row(item)}
            />
        </>
    )
}

const styles = StyleSheet.create({
    rows: { paddingBottom: 12 },

    headings: { paddingBottom: 4 },
    heading: {
        flex: 1,
        textAlign: 'center',
        paddingVertical: 3,
        borderRadius: 6,
        overflow: 'hidden',
    },
})
