import type {
    ReleasedShift,
    ScheduledMember,
    Shift,
    WeekSchedule,
} from '@staff/core/contract/schedule'
import { addDays, eachDay, weekdayOf, type Day } from '@staff/core/time/seoul'
import { scheduledMinutes } from '@staff/core/time/shiftTimes'
import { sumOf } from '@staff/core/utils/lists'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'
import { Divider, Text, useTheme } from 'react-native-paper'
import { layout } from '@/components/layout'
import { useFormats } from '@/i18n/language'
import { useToday } from '@/state/useNow'
import { GridCell } from './GridCell'

export interface Cell {
    readonly member: ScheduledMember
    readonly date: Day
}

interface DayHeadingsProps {
    readonly days: readonly Day[]
}

function DayHeadings({ days }: DayHeadingsProps): ReactNode {
    const format = useFormats()
    const { colors } = useTheme()
    const today = useToday()
    const current = { color: colors.onPrimary, backgroundColor: colors.primary }
    return (
        <View style={[styles.columns, styles.headings]}>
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

interface MemberRowProps extends DayHeadingsProps {
    readonly member: ScheduledMember
    readonly schedule: WeekSchedule
    readonly onPress?: (cell: Cell) => void
}

/** The name has a line of its own, which leaves seven thumb-sized columns on a small phone. */
function MemberRow({
    member,
    days,
    schedule,
    onPress,
}: MemberRowProps): ReactNode {
    const isOwn = ({ membershipId }: Shift | ReleasedShift): boolean =>
        membershipId === member.id
    const shifts = schedule.shifts.filter(isOwn)
    const released = schedule.released.filter(isOwn)
    const { t } = useTranslation()
    const format = useFormats()
    const { colors } = useTheme()
    return (
        <View>
            <View style={[layout.row, styles.name]}>
                <Text
                    variant="titleSmall"
                    numberOfLines={1}
                    style={layout.grow}
                >
                    {member.name}
                </Text>
                {shifts.length > 0 && (
                    <Text
                        variant="labelMedium"
                        style={{ color: colors.onSurfaceVariant }}
                    >
                        {format.minutes(sumOf(shifts, scheduledMinutes))}
                    </Text>
                )}
            </View>
            <View style={styles.columns}>
                {days.map((date) => (
                    <GridCell
                        key={date}
                        label={t('schedule.grid.cell', {
                            name: member.name,
                            date,
                        })}
                        shifts={shifts.filter((shift) => shift.date === date)}
                        released={released.filter(
                            (release) => release.date === date,
                        )}
                        requestedShiftIds={schedule.requestedShiftIds}
                        onPress={
                            onPress && member.employedDays.includes(date)
                                ? () => {
                                      onPress({ member, date })
                                  }
                                : undefined
                        }
                    />
                ))}
            </View>
        </View>
    )
}

interface WeekGridProps {
    readonly schedule: WeekSchedule
    /** Without it the grid is only read. */
    readonly onPress?: (cell: Cell) => void
}

export function WeekGrid({ schedule, onPress }: WeekGridProps): ReactNode {
    const { week, members } = schedule
    const days = eachDay(week, addDays(week, 6))
    return (
        <>
            <DayHeadings days={days} />
            <Divider />
            <FlatList
                data={members}
                keyExtractor={({ id }) => id}
                windowSize={5}
                contentContainerStyle={styles.rows}
                renderItem={({ item: member }) => (
                    <MemberRow
                        member={member}
                        days={days}
                        schedule={schedule}
                        onPress={onPress}
                    />
                )}
            />
        </>
    )
}

const styles = StyleSheet.create({
    rows: { paddingBottom: 12 },
    columns: { flexDirection: 'row', gap: 3, paddingHorizontal: 8 },
    headings: { paddingBottom: 4 },
    heading: {
        flex: 1,
        textAlign: 'center',
        paddingVertical: 3,
        borderRadius: 6,
        overflow: 'hidden',
    },
    name: { paddingHorizontal: 10, paddingTop: 8, paddingBottom: 2 },
})
