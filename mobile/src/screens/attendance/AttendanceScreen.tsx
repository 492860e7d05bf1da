import { DayField } from '@staff/core/contract/fields'
import { SECOND } from '@staff/core/time/seoul'
import { router, useLocalSearchParams } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Appbar } from 'react-native-paper'
import { call } from '@/api/client'
import { useRead } from '@/api/useRead'
import { layout } from '@/components/layout'
import { ExportAction } from '@/components/ExportAction'
import { Loaded } from '@/components/Loaded'
import { PeriodHeader } from '@/components/PeriodHeader'
import { Screen } from '@/components/Screen'
import { StoreSwitcher } from '@/components/StoreSwitcher'
import { SwipeToPage } from '@/components/SwipeToPage'
import { useStore } from '@/context/me'
import { useOffline } from '@/state/connection'
import { usePeriod, type PeriodUnit } from '@/state/usePeriod'
import { AddSessionDialog, type SessionToAdd } from './AddSessionDialog'
import { LogFilters } from './LogFilters'
import { LogList } from './LogList'
import { MemberDialog } from './MemberDialog'

const REFRESH_EVERY = 10 * SECOND

export function AttendanceScreen(): ReactNode {
    const { t } = useTranslation()
    const { id: storeId, weekStartDay } = useStore()
    const params = useLocalSearchParams<{
        date?: string
        membershipId?: string
    }>()
    const [unit, setUnit] = useState<PeriodUnit>('day')
    const period = usePeriod(unit, {
        weekStartDay,
        openAt: DayField.safeParse(params.date).data,
    })
    const members = useRead('listMembers', { storeId }).data ?? []
    const member = members.find(({ id }) => id === params.membershipId)
    const filter = {
        storeId,
        membershipId: member?.id,
        from: period.first,
        to: period.last,
    }
    const log = useRead('attendanceLog', filter, {
        pollEvery: unit === 'day' ? REFRESH_EVERY : undefined,
    })
    const [adding, setAdding] = useState<SessionToAdd | 'someone' | null>(null)
    const offline = useOffline()

    function addFor({ id, name }: { id: string; name: string }): void {
        setAdding({ membershipId: id, name, when: period.first })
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
                    onMember={(membershipId) => {
                        router.setParams({ membershipId })
                    }}
                />
                <Loaded query={log}>
                    {(days) => (
                        <LogList
                            days={days}
                            emptyText={t('attendance.empty')}
                            onAdd={setAdding}
                        />
                    )}
                </Loaded>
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
