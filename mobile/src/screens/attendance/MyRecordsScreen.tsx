import { DayField } from '@staff/core/contract/fields'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useRead } from '@/api/useRead'
import { EmptyState } from '@/components/EmptyState'
import { layout } from '@/components/layout'
import { Loaded } from '@/components/Loaded'
import { MembershipSwitcher } from '@/components/MembershipSwitcher'
import { PeriodHeader } from '@/components/PeriodHeader'
import { Screen } from '@/components/Screen'
import { SwipeToPage } from '@/components/SwipeToPage'
import { useMembership } from '@/context/me'
import { usePeriod } from '@/state/usePeriod'
import { LogList } from './LogList'

export function MyRecordsScreen(): ReactNode {
    const { t } = useTranslation()
    const membership = useMembership()
    const { date } = useLocalSearchParams<{ date?: string }>()
    const period = usePeriod('month', { openAt: DayField.safeParse(date).data })
    const log = useRead(
        'myAttendance',
        {
            membershipId: membership?.id ?? '',
            from: period.first,
            to: period.last,
        },
        { enabled: membership !== undefined },
    )
    const emptyText = t('attendance.noneOfMine')
    return (
        <Screen
            title={t('nav.myRecords')}
            scroll={false}
            header={
                <>
                    <MembershipSwitcher />
                    <PeriodHeader period={period} />
                </>
            }
        >
            <SwipeToPage period={period} style={layout.grow}>
                {membership ? (
                    <Loaded query={log}>
                        {(days) => (
                            <LogList days={days} emptyText={emptyText} />
                        )}
                    </Loaded>
                ) : (
                    <EmptyState icon="clock-outline" text={emptyText} />
                )}
            </SwipeToPage>
        </Screen>
    )
}
