import type {
    LogDay,
    LogEntry,
    LogShift,
} from '@staff/core/contract/attendance'
import { sumOf } from '@staff/core/utils/lists'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { SectionList, StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'
import { EmptyState } from '@/components/EmptyState'
import { layout } from '@/components/layout'
import { SectionTitle } from '@/components/SectionTitle'
import { SummaryCard } from '@/components/SummaryCard'
import { useFormats } from '@/i18n/language'
import { AbsenceCard } from './AbsenceCard'
import type { SessionToAdd } from './AddSessionDialog'
import { EntryCard } from './EntryCard'

interface LogListProps {
    readonly days: readonly LogDay[]
    readonly emptyText: string
    /** Given only in the owner's log. */
    readonly onAdd?: (session: SessionToAdd) => void
}

function Totals({ days }: Pick<LogListProps, 'days'>): ReactNode {
    const { t } = useTranslation()
    const format = useFormats()
    const shifts = days.flatMap((day) => day.shifts)
    const count = (status: 'late' | 'absent') => {
        const { length } = shifts.filter((shift) => shift.status === status)
        const tone = status === 'late' ? 'tertiary' : 'error'
        return {
            label: t(`attendance.shiftStatus.${status}`),
            value: String(length),
            tone: length > 0 ? tone : undefined,
        } as const
    }
    const waiting = days
        .flatMap((day) => day.entries)
        .flatMap((entry) => [entry.in, entry.out])
        .filter((record) => record?.status === 'flagged').length
    return (
        <SummaryCard
            figures={[
                {
                    label: t('attendance.paidTime'),
                    value: format.minutes(sumOf(days, (day) => day.workedMin)),
                },
                count('late'),
                count('absent'),
            ]}
            status={
                waiting > 0
                    ? t('attendance.waiting', { count: waiting })
                    : undefined
            }
            statusTone="tertiary"
        />
    )
}

type Item = LogEntry | LogShift

const keyOf = (item: Item): string =>
    'status' in item ? item.shift.id : String((item.in ?? item.out)?.id)

/** Totals, then each day's work and absences, the latest day first. */
export function LogList({ days, emptyText, onAdd }: LogListProps): ReactNode {
    const format = useFormats()
    const sections = days
        .map(({ date, workedMin, entries, shifts }) => ({
            key: date,
            workedMin,
            data: [
                ...entries,
                ...shifts.filter(({ status }) => status === 'absent'),
            ],
        }))
        .filter(({ data }) => data.length > 0)
        .reverse()
    return (
        <SectionList
            sections={sections}
            keyExtractor={keyOf}
            stickySectionHeadersEnabled={false}
            contentContainerStyle={styles.content}
            ListHeaderComponent={<Totals days={days} />}
            ListEmptyComponent={
                <EmptyState icon="clock-outline" text={emptyText} />
            }
            renderSectionHeader={({ section }) => (
                <SectionTitle title={format.day(section.key)}>
                    <Text
                        variant="titleSmall"
                        style={[layout.figure, styles.total]}
                    >
                        {format.minutes(section.workedMin)}
                    </Text>
                </SectionTitle>
            )}
            renderItem={({ item, section }) =>
                'status' in item ? (
                    <AbsenceCard absence={item} onAdd={onAdd} />
                ) : (
                    <EntryCard
                        entry={item}
                        date={section.key}
                        named={onAdd !== undefined}
                    />
                )
            }
        />
    )
}

const styles = StyleSheet.create({
    content: { paddingBottom: 24 },
    total: { paddingRight: 8 },
})
