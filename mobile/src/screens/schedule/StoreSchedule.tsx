import type { MyMembership } from '@staff/core/contract/account'
import type { WeekSchedule } from '@staff/core/contract/schedule'
import type { Day } from '@staff/core/time/seoul'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useRead } from '@/api/useRead'
import { EmptyState } from '@/components/EmptyState'
import { layout } from '@/components/layout'
import { Loaded } from '@/components/Loaded'
import { PeriodHeader } from '@/components/PeriodHeader'
import { SwipeToPage } from '@/components/SwipeToPage'
import { usePeriod } from '@/state/usePeriod'
import { WeekGrid } from './WeekGrid'

interface StoreScheduleProps {
    readonly membership: MyMembership
    readonly openAt?: Day
}

/** Puts the reader's row first. An owner who is on their own staff is sent drafts too, which are left out. */
function asSeenBy(membershipId: string, schedule: WeekSchedule): WeekSchedule {
    const shifts = schedule.shifts.filter(({ published }) => published)
    const holders = new Set(shifts.map((shift) => shift.membershipId))
    const members = schedule.members.filter(({ id }) => holders.has(id))
    members.sort(
        (a, b) => Number(b.id === membershipId) - Number(a.id === membershipId),
    )
    return { ...schedule, members, shifts }
}

export function StoreSchedule({
    membership: { id, storeId, weekStartDay },
    openAt,
}: StoreScheduleProps): ReactNode {
    const { t } = useTranslation()
    const period = usePeriod('week', { weekStartDay, openAt })
    const query = useRead('schedule', { storeId, week: period.first })
    return (
        <>
            <PeriodHeader period={period} />
            <SwipeToPage period={period} style={layout.grow}>
                <Loaded query={query}>
                    {(schedule) =>
                        schedule.shifts.some(({ published }) => published) ? (
                            <WeekGrid schedule={asSeenBy(id, schedule)} />
                        ) : (
                            <EmptyState
                                icon="calendar-blank-outline"
                                text={t('schedule.mine.storeEmpty')}
                            />
                        )
                    }
                </Loaded>
            </SwipeToPage>
        </>
    )
}
