import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Appbar } from 'react-native-paper'
import { useRead } from '@/api/useRead'
import { EmptyState } from '@/components/EmptyState'
import { layout } from '@/components/layout'
import { Loaded } from '@/components/Loaded'
import { PeriodHeader } from '@/components/PeriodHeader'
import { Screen } from '@/components/Screen'
import { StoreSwitcher } from '@/components/StoreSwitcher'
import { SwipeToPage } from '@/components/SwipeToPage'
import { useStore } from '@/context/me'
import { useLinkedDay } from '@/state/useLinkedDay'
import { usePeriod } from '@/state/usePeriod'
import { CellDialog, NoTypesPrompt } from './CellDialog'
import type { Cell } from './MemberRow'
import { WeekActions } from './WeekActions'
import { WeekGrid } from './WeekGrid'

export function ScheduleScreen(): ReactNode {
    const { t } = useTranslation()
    const { id: storeId, weekStartDay } = useStore()
    const period = usePeriod('week', {
        weekStartDay,
        openAt: useLinkedDay('week').openAt,
    })
    const query = useRead('schedule', { storeId, week: period.first })
    const types = useRead('listShiftTypes', { storeId })
    const [cell, setCell] = useState<Cell>()

    const noStaff = (
        <EmptyState
            icon="account-multiple-outline"
            text={t('schedule.grid.noStaff')}
            action={{
                label: t('schedule.grid.invite'),
                onPress: () => {
                    router.push('/owner/staff')
                },
            }}
        />
    )

    return (
        <Screen
            kind="tab"
            title={t('nav.schedule')}
            scroll={false}
            actions={
                <Appbar.Action
                    style={layout.thumb}
                    icon="shape-outline"
                    accessibilityLabel={t('nav.shiftTypes')}
                    onPress={() => {
                        router.push('/owner/shift-types')
                    }}
                />
            }
            header={
                <>
                    <StoreSwitcher />
                    <PeriodHeader period={period} />
                </>
            }
            footer={
                query.data?.members[0] && (
                    <WeekActions key={storeId} schedule={query.data} />
                )
            }
        >
            {types.data?.length === 0 && (
                <View style={layout.padded}>
                    <NoTypesPrompt />
                </View>
            )}
            <SwipeToPage period={period} style={layout.grow}>
                <Loaded query={query}>
                    {(schedule) =>
                        schedule.members.length > 0 ? (
                            <WeekGrid
                                key={storeId + schedule.week}
                                schedule={schedule}
                                onPress={setCell}
                            />
                        ) : (
                            noStaff
                        )
                    }
                </Loaded>
            </SwipeToPage>
            {cell &&
                query.data?.members.some(({ id }) => id === cell.member.id) && (
                    <CellDialog
                        cell={cell}
                        schedule={query.data}
                        types={types}
                        onClose={() => {
                            setCell(undefined)
                        }}
                    />
                )}
        </Screen>
    )
}
