import type { DayTotals } from '@staff/core/contract/attendance'
import type { Day } from '@staff/core/time/seoul'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { List, useTheme } from 'react-native-paper'
import { EmptyState } from '@/components/EmptyState'
import { useFormats } from '@/i18n/language'
import { TotalsCard } from './TotalsCard'

interface DayListProps {
    readonly days: readonly DayTotals[]
    readonly onOpen: (date: Day) => void
}

/** A month of everyone's work, a line for each day, the latest first. */
export function DayList({ days, onOpen }: DayListProps): ReactNode {
    const { t } = useTranslation()
    const format = useFormats()
    const { colors } = useTheme()
    const row = ({
        date,
        workedMin,
        sessions,
        late,
        absent,
        flagged,
    }: DayTotals): ReactNode => (
        <List.Item
            key={date}
            role="button"
            title={`${format.day(date)} · ${format.minutes(workedMin)}`}
            description={[
                t('attendance.sessions', { count: sessions }),
                late > 0 && `${t('attendance.shiftStatus.late')} ${late}`,
                absent > 0 && `${t('attendance.shiftStatus.absent')} ${absent}`,
                flagged > 0 && t('attendance.waiting', { count: flagged }),
            ]
                .filter(Boolean)
                .join(' · ')}
            descriptionStyle={
                late + absent + flagged > 0 && { color: colors.tertiary }
            }
            right={(props) => <List.Icon {...props} icon="chevron-right" />}
            onPress={() => {
                onOpen(date)
            }}
        />
    )
    const listed = days
        .filter(
            ({ sessions, absent, flagged }) => sessions + absent + flagged > 0,
        )
        .reverse()
    return (
        <ScrollView>
            <TotalsCard days={days} />
            {listed.length === 0 && (
                <EmptyState icon="clock-outline" text={t('attendance.empty')} />
            )}
            {listed.map(row)}
        </ScrollView>
    )
}
