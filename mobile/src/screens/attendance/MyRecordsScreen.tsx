import type { Day } from '@staff/core/time/seoul'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { call } from '@/api/client'
import { useRead } from '@/api/useRead'
import { EmptyState } from '@/components/EmptyState'
import { ExportAction } from '@/components/ExportAction'
import { layout } from '@/components/layout'
import { Loaded } from '@/components/Loaded'
import { MembershipSwitcher } from '@/components/MembershipSwitcher'
import { PeriodHeader } from '@/components/PeriodHeader'
import { Screen } from '@/components/Screen'
import { SectionTitle } from '@/components/SectionTitle'
import { SwipeToPage } from '@/components/SwipeToPage'
import { WriteButton } from '@/components/WriteButton'
import { useMembership } from '@/context/me'
import { useLinkedDay } from '@/state/useLinkedDay'
import { useToday } from '@/state/useNow'
import { usePeriod } from '@/state/usePeriod'
import { CorrectionCard } from './CorrectionCard'
import { LogList } from './LogList'
import { AskToAddDialog, type SessionToAdd } from './WorkDialogs'

interface MyRecordsProps {
    readonly membershipId: string
    readonly openAt: Day | undefined
}

function MyRecords({ membershipId, openAt }: MyRecordsProps): ReactNode {
    const { t } = useTranslation()
    const today = useToday()
    const period = usePeriod('month', { openAt })
    const filter = { membershipId, from: period.first, to: period.last }
    const log = useRead('myAttendance', filter)
    const waiting = useRead('correctionRequests', { membershipId }).data ?? []
    const [asking, setAsking] = useState<Omit<SessionToAdd, 'name'>>()
    return (
        <Screen
            title={t('nav.myRecords')}
            scroll={false}
            actions={
                <ExportAction
                    download={() => call('myAttendanceCsv', filter)}
                />
            }
            header={
                <>
                    <MembershipSwitcher />
                    <PeriodHeader period={period} />
                </>
            }
            footer={
                <WriteButton
                    mode="outlined"
                    onPress={() => {
                        setAsking({
                            membershipId,
                            when: period.isCurrent ? today : period.first,
                        })
                    }}
                >
                    {t('corrections.askToAdd')}
                </WriteButton>
            }
        >
            <SwipeToPage period={period} style={layout.grow}>
                <Loaded query={log}>
                    {(days) => (
                        <LogList
                            isOwn
                            days={days}
                            emptyText={t('attendance.noneOfMine')}
                            onAdd={setAsking}
                        >
                            {waiting.length > 0 && (
                                <SectionTitle title={t('requests.pending')} />
                            )}
                            {waiting.map((request) => (
                                <CorrectionCard
                                    key={request.id}
                                    isOwn
                                    request={request}
                                />
                            ))}
                        </LogList>
                    )}
                </Loaded>
            </SwipeToPage>
            {asking && (
                <AskToAddDialog
                    membershipId={asking.membershipId}
                    when={asking.when}
                    onClose={() => {
                        setAsking(undefined)
                    }}
                />
            )}
        </Screen>
    )
}

export function MyRecordsScreen(): ReactNode {
    const { t } = useTranslation()
    const membership = useMembership()
    const { openAt, visit } = useLinkedDay('date')
    if (membership)
        return (
            <MyRecords
                key={visit}
                membershipId={membership.id}
                openAt={openAt}
            />
        )
    return (
        <Screen title={t('nav.myRecords')}>
            <EmptyState
                icon="clock-outline"
                text={t('attendance.noneOfMine')}
            />
        </Screen>
    )
}
