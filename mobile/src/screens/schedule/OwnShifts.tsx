import type { MyMembership } from '@staff/core/contract/account'
import type { Shift } from '@staff/core/contract/schedule'
import { addDays, laterOf, startOfWeek, type Day } from '@staff/core/time/seoul'
import { scheduledMinutes } from '@staff/core/time/shiftTimes'
import { sumOf } from '@staff/core/utils/lists'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { layout } from '@/components/layout'
import { Loaded } from '@/components/Loaded'
import { SectionTitle } from '@/components/SectionTitle'
import { useFormats } from '@/i18n/language'
import { ShiftRow } from '@/screens/shifts/ShiftRow'
import { RequestDialog } from '../requests/RequestDialog'
import { useOwnShifts } from '../requests/useOwnShifts'

interface OwnShiftsProps {
    readonly membership: MyMembership
}

/** This week and next, and any later week that has a shift. */
export function OwnShifts({ membership }: OwnShiftsProps): ReactNode {
    const { t } = useTranslation()
    const format = useFormats()
    const quiet = { color: useTheme().colors.onSurfaceVariant }
    const { query, isRequested, canAskAbout } = useOwnShifts(membership)
    const [asking, setAsking] = useState<Shift>()
    // Last night's shift, while it is under way, stands with this week's.
    const weekOf = ({ date }: Shift): Day =>
        laterOf(
            startOfWeek(date, membership.weekStartDay),
            query.data?.from ?? date,
        )
    const weekNames = [t('common.current.week'), t('schedule.mine.nextWeek')]

    const row = (shift: Shift): ReactNode => (
        <ShiftRow
            key={shift.id}
            shift={shift}
            note={isRequested(shift) ? t('requests.requested') : undefined}
            {...(canAskAbout(shift) && {
                icon: 'chevron-right',
                onPress: () => {
                    setAsking(shift)
                },
            })}
        />
    )

    const section = (week: Day, index: number, shifts: Shift[]): ReactNode => (
        <View key={week}>
            <SectionTitle
                title={[weekNames[index], format.week(week)]
                    .filter(Boolean)
                    .join(' · ')}
            >
                {shifts.length > 0 && (
                    <Text variant="labelLarge" style={[styles.total, quiet]}>
                        {format.minutes(sumOf(shifts, scheduledMinutes))}
                    </Text>
                )}
            </SectionTitle>
            {shifts.map(row)}
            {shifts.length === 0 && (
                <Text variant="bodyMedium" style={[layout.card, quiet]}>
                    {t('schedule.mine.noShifts')}
                </Text>
            )}
        </View>
    )

    const sections = (from: Day, shifts: Shift[]): ReactNode =>
        [...new Set([from, addDays(from, 7), ...shifts.map(weekOf)])].map(
            (week, index) =>
                section(
                    week,
                    index,
                    shifts.filter((shift) => weekOf(shift) === week),
                ),
        )

    return (
        <>
            <Loaded query={query}>
                {({ from, shifts }) => sections(from, shifts)}
            </Loaded>
            {asking && (
                <RequestDialog
                    shift={asking}
                    onClose={() => {
                        setAsking(undefined)
                    }}
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({ total: { marginRight: 8 } })
