import type { Member } from '@staff/core/contract/staff'
import type { Day } from '@staff/core/time/seoul'
import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Appbar } from 'react-native-paper'
import { call } from '@/api/client'
import { useRead } from '@/api/useRead'
import { ExportAction } from '@/components/ExportAction'
import { layout } from '@/components/layout'
import { Loaded } from '@/components/Loaded'
import { PeriodHeader } from '@/components/PeriodHeader'
import { Screen } from '@/components/Screen'
import { StoreSwitcher } from '@/components/StoreSwitcher'
import { SwipeToPage } from '@/components/SwipeToPage'
import { useStore } from '@/context/me'
import { useOffline } from '@/state/connection'
import { useLinkedDay } from '@/state/useLinkedDay'
import { useToday } from '@/state/useNow'
import { usePeriod, type PeriodUnit } from '@/state/usePeriod'
import { DayList } from './DayList'
import { LogFilters } from './LogFilters'
import { LogList } from './LogList'
import { MemberDialog } from './MemberDialog'
import { AddSessionDialog, type SessionToAdd } from './WorkDialogs'

interface AttendanceProps {
    readonly openAt: Day | undefined
    readonly membershipId: string | undefined
}

function Attendance({ openAt, membershipId }: AttendanceProps): ReactNode {
    const { t } = useTranslation()
    const { id: storeId, weekStartDay } = useStore()
    const today = useToday()
    const [unit, setUnit] = useState<PeriodUnit>('day')
    const [memberId, setMemberId] = useState(membershipId)
    const period = usePeriod(unit, { weekStartDay, openAt })
    const members = useRead('listMembers', { storeId }).data ?? []
    const member = members.find(({ id }) => id === memberId)
    const filter = {
        storeId,
        membershipId: member?.id,
        from: period.first,
        to: period.last,
    }
    const isSummed = unit === 'month' && !member
    const log = useRead('attendanceLog', filter, { enabled: !isSummed })
    const totals = useRead('attendanceTotals', filter, { enabled: isSummed })
    const [adding, setAdding] = useState<SessionToAdd | 'someone' | null>(null)
    const offline = useOffline()

    function addFor({ id, listedName: name }: Member): void {
        setAdding({
            membershipId: id,
            name,
            when: period.isCurrent ? today : period.first,
        })
    }
    function stopAdding(): void {
        setAdding(null)
    }

    return (
        <Screen
            kind="tab"
            title={t('nav.attendance')}
            scroll={false}
            actions={
                <>
                    <Appbar.Action
                        style={layout.thumb}
                        icon="plus"
                        accessibilityLabel={t('attendance.addWork')}
                        disabled={offline}
                        onPress={() => {
                            if (member) addFor(member)
                            else setAdding('someone')
                        }}
                    />
                    <ExportAction
                        download={() => call('attendanceCsv', filter)}
                    />
                </>
            }
            header={
                <>
                    <StoreSwitcher />
                    <PeriodHeader period={period} />
                </>
            }
        >
            <SwipeToPage period={period} style={layout.grow}>
                <LogFilters
                    period={period}
                    onUnit={setUnit}
                    members={members}
                    member={member}
                    onMember={setMemberId}
                />
                {isSummed ? (
                    <Loaded query={totals}>
                        {(days) => (
                            <DayList
                                days={days}
                                onOpen={(date) => {
                                    setUnit('day')
                                    period.show(date)
                                }}
                            />
                        )}
                    </Loaded>
                ) : (
                    <Loaded query={log}>
                        {(days) => (
                            <LogList
                                days={days}
                                emptyText={t('attendance.empty')}
                                onAdd={setAdding}
                            />
                        )}
                    </Loaded>
                )}
            </SwipeToPage>
            {adding === 'someone' ? (
                <MemberDialog
                    title={t('attendance.whoWorked')}
                    members={members}
                    onChoose={addFor}
                    onClose={stopAdding}
                />
            ) : (
                adding && <AddSessionDialog {...adding} onClose={stopAdding} />
            )}
        </Screen>
    )
}

export function AttendanceScreen(): ReactNode {
    const { openAt, visit } = useLinkedDay('date')
    const { membershipId } = useLocalSearchParams<{ membershipId?: string }>()
    return (
        <Attendance key={visit} openAt={openAt} membershipId={membershipId} />
    )
}
