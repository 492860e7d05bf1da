import { dayOf, SECOND } from '@staff/core/time/seoul'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Callout } from '@/components/Callout'
import { layout } from '@/components/layout'
import { Loaded } from '@/components/Loaded'
import { MembershipSwitcher } from '@/components/MembershipSwitcher'
import { Screen } from '@/components/Screen'
import { useMembership } from '@/context/me'
import { ClockPanel } from '@/screens/clock/ClockPanel'
import { FailedPressOffer } from '@/screens/clock/FailedPressOffer'
import { useClockOutReminder } from '@/screens/clock/useClockOutReminder'
import { useClockShortcut } from '@/screens/clock/useClockShortcut'
import { useEmployeeHome } from '@/screens/clock/useEmployeeHome'
import {
    EstimateCard,
    LastMonthEstimateCard,
} from '@/screens/stub/EstimateCard'
import { useNow } from '@/state/useNow'
import { LatestAnnouncement } from './LatestAnnouncement'
import { MembershipNotes } from './MembershipNotes'
import { MyWeek } from './MyWeek'
import { useStoreOfWork } from './useStoreOfWork'
import { WorkStateCard } from './WorkStateCard'

export function EmployeeHomeScreen(): ReactNode {
    const { t } = useTranslation()
    const membership = useMembership()
    const now = useNow(15 * SECOND)
    const home = useEmployeeHome()
    useClockOutReminder(home.data)
    useClockShortcut()
    useStoreOfWork(home.data, now)

    const session = home.data?.openSession ?? null
    const workplace =
        membership && home.data?.clockableIds.includes(membership.id)
            ? membership
            : undefined
    const canClock = workplace !== undefined || session !== null
    return (
        <Screen
            kind="tab"
            title={t('nav.home')}
            header={<MembershipSwitcher />}
            footer={
                canClock && (
                    <ClockPanel workplace={workplace} session={session} />
                )
            }
        >
            {session && now > session.overdueAt && (
                <View style={layout.padded}>
                    <Callout
                        tone="warning"
                        text={t('home.overdue', { start: session.start })}
                    />
                </View>
            )}
            <MembershipNotes today={dayOf(now)} canClock={canClock} />
            <Loaded query={home}>
                {(data) => (
                    <>
                        <FailedPressOffer home={data} />
                        {canClock && <WorkStateCard home={data} />}
                        <EstimateCard />
                        {membership?.state === 'active' && (
                            <MyWeek week={data.week} />
                        )}
                        <LastMonthEstimateCard />
                        {data.announcement && (
                            <LatestAnnouncement
                                announcement={data.announcement}
                            />
                        )}
                    </>
                )}
            </Loaded>
        </Screen>
    )
}
