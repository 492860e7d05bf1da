import { totalsOf } from '@staff/core/attendance/log'
import type {
    LogDay,
    LogEntry,
    LogShift,
} from '@staff/core/contract/attendance'
import type { ReactNode } from 'react'
import { SectionList, StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'
import { EmptyState } from '@/components/EmptyState'
import { layout } from '@/components/layout'
import { SectionTitle } from '@/components/SectionTitle'
import { useFormats } from '@/i18n/language'
import { AbsenceCard } from './AbsenceCard'
import { EntryCard } from './EntryCard'
import { TotalsCard } from './TotalsCard'
import type { SessionToAdd } from './WorkDialogs'

interface LogListProps {
    readonly days: readonly LogDay[]
    readonly emptyText: string
    readonly isOwn?: boolean
    readonly onAdd: (session: SessionToAdd) => void
    /** Goes under the totals. */
    readonly children?: ReactNode
}

type Item = LogEntry | LogShift

const keyOf = (item: Item): string =>
    'status' in item ? item.shift.id : String((item.in ?? item.out)?.id)

/** Totals, then each day's absences and work, the latest day first. */
export function LogList({
    days,
    emptyText,
    isOwn = false,
    onAdd,
    children,
}: LogListProps): ReactNode {
    const format = useFormats()
    const sections = days
        .map(({ date, workedMin, entries, shifts }) => ({
            key: date,
            workedMin,
            data: [
                ...shifts.filter(({ status }) => status === 'absent'),
                ...entries,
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
            ListHeaderComponent={
                <>
                    <TotalsCard days={days.map(totalsOf)} />
                    {children}
                </>
            }
            initialNumToRender={6}
            windowSize={5}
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
                    <AbsenceCard absence={item} isOwn={isOwn} onAdd={onAdd} />
                ) : (
                    <EntryCard entry={item} date={section.key} isOwn={isOwn} />
                )
            }
        />
    )
}

const styles = StyleSheet.create({
    content: { paddingBottom: 24 },
    total: { paddingRight: 8 },
})
