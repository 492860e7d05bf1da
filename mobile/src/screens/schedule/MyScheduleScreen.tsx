import type { MyMembership } from '@staff/core/contract/account'
import { startOfWeek, type Day } from '@staff/core/time/seoul'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { SegmentedButtons } from 'react-native-paper'
import { EmptyState } from '@/components/EmptyState'
import { layout } from '@/components/layout'
import { MembershipSwitcher } from '@/components/MembershipSwitcher'
import { Screen } from '@/components/Screen'
import { useMembership } from '@/context/me'
import { useLinkedDay } from '@/state/useLinkedDay'
import { useToday } from '@/state/useNow'
import { AskButton } from '../requests/AskButton'
import { CalendarButton } from './CalendarButton'
import { OwnShifts } from './OwnShifts'
import { StoreSchedule } from './StoreSchedule'

const VIEWS = ['own', 'store'] as const
type ScheduleView = (typeof VIEWS)[number]

interface MemberScheduleProps {
    readonly membership: MyMembership
    readonly openAt?: Day
}

function MemberSchedule({
    membership,
    openAt,
}: MemberScheduleProps): ReactNode {
    const { t } = useTranslation()
    const thisWeek = startOfWeek(useToday(), membership.weekStartDay)
    // The member's own list starts at this week, so a link to an earlier one opens the store's.
    const [view, setView] = useState<ScheduleView>(
        openAt && openAt < thisWeek ? 'store' : 'own',
    )
    const isActive = membership.state === 'active'
    const showsOwn = view === 'own' || !isActive
    return (
        <Screen
            kind="tab"
            title={t('nav.schedule')}
            scroll={showsOwn}
            header={
                <>
                    <MembershipSwitcher />
                    {isActive && (
                        <SegmentedButtons
                            value={view}
                            onValueChange={setView}
                            buttons={VIEWS.map((value) => ({
                                value,
                                label: t(`schedule.mine.${value}`),
                                labelStyle: styles.segment,
                            }))}
                            style={layout.card}
                        />
                    )}
                </>
            }
            footer={
                showsOwn && (
                    <>
                        <CalendarButton membership={membership} />
                        {isActive && <AskButton membership={membership} />}
                    </>
                )
            }
        >
            {showsOwn ? (
                <OwnShifts membership={membership} />
            ) : (
                <StoreSchedule membership={membership} openAt={openAt} />
            )}
        </Screen>
    )
}

export function MyScheduleScreen(): ReactNode {
    const { t } = useTranslation()
    const membership = useMembership()
    const { openAt, visit } = useLinkedDay('week')
    if (membership)
        return (
            <MemberSchedule
                key={visit}
                membership={membership}
                openAt={openAt}
            />
        )
    return (
        <Screen kind="tab" title={t('nav.schedule')}>
            <EmptyState
                icon="account-clock-outline"
                text={t('schedule.mine.notTakenOn')}
            />
        </Screen>
    )
}

// Paper's segment is 38 points high.
const styles = StyleSheet.create({ segment: { paddingVertical: 3 } })
