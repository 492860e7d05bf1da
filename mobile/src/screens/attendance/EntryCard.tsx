import type { ClockRecord, LogEntry } from '@staff/core/contract/attendance'
import type { Day } from '@staff/core/time/seoul'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card, Divider, Text, useTheme } from 'react-native-paper'
import { layout } from '@/components/layout'
import type { Tone } from '@/components/SummaryCard'
import { useFormats, useSharedWords } from '@/i18n/language'
import { OwnersRecord, OwnRecord } from './LoggedRecord'

interface EntryProps {
    readonly entry: LogEntry
}

const BETWEEN_TONES = {
    paid: 'onSurfaceVariant',
    paidWithBreak: 'onSurfaceVariant',
    open: 'primary',
    overdue: 'error',
    doubtful: 'tertiary',
    unpaid: 'error',
    void: 'error',
} satisfies Record<string, Tone>

/** The time worked, drawn between the in and the out. */
function Between({ entry }: EntryProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const { state, overdue, workedMin, breakMin } = entry
    if (state === null) return null
    const plain = breakMin > 0 ? 'paidWithBreak' : state
    const key = overdue ? 'overdue' : plain
    return (
        <View style={[layout.row, styles.between]}>
            <Divider style={layout.grow} />
            <Text
                variant="labelMedium"
                style={[styles.shrink, { color: colors[BETWEEN_TONES[key]] }]}
            >
                {t(`attendance.between.${key}`, { workedMin, breakMin })}
            </Text>
            <Divider style={layout.grow} />
        </View>
    )
}

interface EntryCardProps extends EntryProps {
    readonly date: Day
    readonly isOwn: boolean
}

export function EntryCard({ entry, date, isOwn }: EntryCardProps): ReactNode {
    const { t } = useTranslation()
    const words = useSharedWords()
    const format = useFormats()
    const { colors } = useTheme()
    const { name, shift, state, lateMin } = entry
    const work = shift
        ? `${shift.name} ${format.span(shift)}`
        : state && words('clock.unscheduled')
    const title = [!isOwn && name, work].filter(Boolean).join(' · ')
    const Row = isOwn ? OwnRecord : OwnersRecord
    const row = (
        record: ClockRecord | null,
        partner: ClockRecord | null,
    ): ReactNode =>
        record && (
            <Row
                record={{
                    ...record,
                    name,
                    shift,
                    partner,
                    awaitsReview:
                        record.status === 'flagged' && state !== 'void',
                }}
                date={date}
            />
        )
    return (
        <Card mode="outlined" style={styles.card}>
            {title !== '' && (
                <View style={[layout.row, styles.heading]}>
                    <Text variant="titleSmall" style={layout.grow}>
                        {title}
                    </Text>
                    {lateMin > 0 && (
                        <Text
                            variant="labelLarge"
                            style={{ color: colors.tertiary }}
                        >
                            {t('attendance.lateBy', { lateMin })}
                        </Text>
                    )}
                </View>
            )}
            {row(entry.in, entry.out)}
            <Between entry={entry} />
            {row(entry.out, entry.in)}
            {state !== null && !entry.out && <View style={styles.foot} />}
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { marginHorizontal: 16, marginVertical: 4, overflow: 'hidden' },
    heading: { paddingHorizontal: 16, paddingTop: 12 },
    between: { paddingHorizontal: 16 },
    shrink: { flexShrink: 1 },
    foot: { height: 12 },
})
