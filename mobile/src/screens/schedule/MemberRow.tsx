import type {
    ReleasedShift,
    ScheduledMember,
    Shift,
    WeekSchedule,
} from '@staff/core/contract/schedule'
import type { Day } from '@staff/core/time/seoul'
import { scheduledMinutes } from '@staff/core/time/shiftTimes'
import { sumOf } from '@staff/core/utils/lists'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, Text, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { layout } from '@/components/layout'
import { useFormats } from '@/i18n/language'

export interface Cell {
    readonly member: ScheduledMember
    readonly date: Day
}

interface MemberRowProps {
    readonly member: ScheduledMember
    readonly days: readonly Day[]
    readonly schedule: WeekSchedule
    readonly onPress?: (cell: Cell) => void
}

// A quarter opaque, so that the theme's text stays readable over any colour.
const TINT = '40'
// Seven columns leave no room for more; a screen reader gets the whole label.
const MAX_TEXT_SCALE = 1.2

/**
 * The name has a line of its own, which leaves seven thumb-sized columns on a small phone.
 * A hundred staff make seven hundred cells, so a cell is built of the plainest parts.
 */
export function MemberRow({
    member,
    days,
    schedule,
    onPress,
}: MemberRowProps): ReactNode {
    const { t } = useTranslation()
    const format = useFormats()
    const { colors, fonts } = useTheme()
    const isOwn = ({ membershipId }: Shift | ReleasedShift): boolean =>
        membershipId === member.id
    const own = schedule.shifts.filter(isOwn)
    const ownReleased = schedule.released.filter(isOwn)
    const marksOf = ({ id, cover }: Shift): string[] => [
        ...(cover ? [t('schedule.marks.cover')] : []),
        ...(schedule.requestedShiftIds.includes(id)
            ? [t('schedule.marks.requested')]
            : []),
    ]
    const describe = (shift: Shift): string =>
        [
            shift.name,
            format.span(shift),
            ...[
                ...marksOf(shift),
                ...(shift.published ? [] : [t('schedule.draft')]),
            ].map((note) => `(${note})`),
        ].join(' ')

    function cell(date: Day): ReactNode {
        const shifts = own.filter((shift) => shift.date === date)
        const released = ownReleased.filter((release) => release.date === date)
        const isEmpty = shifts.length + released.length === 0
        const label = [
            member.name,
            format.day(date),
            ...shifts.map(describe),
            ...released.map(({ cause }) => t(`schedule.causes.${cause}`)),
        ].join(', ')
        const content = [
            ...shifts.map((shift) => (
                <Text
                    key={shift.id}
                    maxFontSizeMultiplier={MAX_TEXT_SCALE}
                    style={[
                        styles.shift,
                        { color: colors.onSurface, borderColor: shift.color },
                        shift.published
                            ? { backgroundColor: shift.color + TINT }
                            : styles.draft,
                    ]}
                >
                    {[
                        shift.name,
                        format.time(shift.start),
                        format.time(shift.end),
                        ...marksOf(shift),
                    ].join('\n')}
                </Text>
            )),
            ...released.map(({ id, cause }) => (
                <Text
                    key={id}
                    maxFontSizeMultiplier={MAX_TEXT_SCALE}
                    style={[
                        styles.shift,
                        styles.released,
                        {
                            color: colors.onSurfaceVariant,
                            borderColor: colors.outlineVariant,
                        },
                    ]}
                >
                    {t(`schedule.marks.${cause}`)}
                </Text>
            )),
        ]
        if (!onPress || !member.employedDays.includes(date))
            return (
                <View
                    key={date}
                    accessible={!isEmpty}
                    aria-label={isEmpty ? undefined : label}
                    style={styles.cell}
                >
                    {content}
                </View>
            )
        return (
            <Pressable
                key={date}
                role="button"
                aria-label={label}
                style={({ pressed }) => [
                    styles.cell,
                    isEmpty && { backgroundColor: colors.elevation.level2 },
                    pressed && styles.pressed,
                ]}
                onPress={() => {
                    onPress({ member, date })
                }}
            >
                {content}
            </Pressable>
        )
    }

    return (
        <>
            <View style={[layout.row, styles.name]}>
                <Text
                    numberOfLines={1}
                    style={[
                        layout.grow,
                        fonts.titleSmall,
                        { color: colors.onSurface },
                    ]}
                >
                    {member.name}
                </Text>
                {own.length > 0 && (
                    <Text
                        style={[
                            fonts.labelMedium,
                            { color: colors.onSurfaceVariant },
                        ]}
                    >
                        {format.minutes(sumOf(own, scheduledMinutes))}
                    </Text>
                )}
            </View>
            <View style={layout.week}>{days.map(cell)}</View>
        </>
    )
}

const styles = StyleSheet.create({
    name: { paddingHorizontal: 10, paddingTop: 8, paddingBottom: 2 },
    cell: { flex: 1, minWidth: 0, minHeight: 48, borderRadius: 6, gap: 2 },
    pressed: { opacity: 0.6 },
    shift: {
        borderWidth: 1,
        borderRadius: 6,
        paddingVertical: 2,
        fontSize: 11,
        lineHeight: 14,
        textAlign: 'center',
    },
    draft: { borderStyle: 'dashed' },
    released: { paddingVertical: 8 },
})
