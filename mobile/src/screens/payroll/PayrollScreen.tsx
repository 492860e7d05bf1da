import type { PayrollMonth } from '@staff/core/contract/payroll'
import { addAll } from '@staff/core/pay/answers'
import { monthToPay } from '@staff/core/pay/payday'
import { firstDayOf, monthOf } from '@staff/core/time/seoul'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'
import { useRead } from '@/api/useRead'
import { EmptyState } from '@/components/EmptyState'
import { layout } from '@/components/layout'
import { Loaded } from '@/components/Loaded'
import { PeriodHeader } from '@/components/PeriodHeader'
import { Screen } from '@/components/Screen'
import { StoreSwitcher } from '@/components/StoreSwitcher'
import { SwipeToPage } from '@/components/SwipeToPage'
import { useStore } from '@/context/me'
import { useToday } from '@/state/useNow'
import { usePeriod } from '@/state/usePeriod'
import { PayCard } from '../stub/PayCard'
import { StubRow } from '../stub/StubRow'
import { AddFindingsButton } from './AddFindingsButton'
import { LedgerAction } from './LedgerAction'
import { SendAllButton } from './SendAllButton'
import { openStub, useStubLook } from './stubLook'

interface StubListProps {
    readonly payroll: PayrollMonth
}

function StubList({ payroll }: StubListProps): ReactNode {
    const { t } = useTranslation()
    const lookOf = useStubLook()
    const { stubs } = payroll
    if (stubs.length === 0) {
        const onPress = (): void => {
            router.push('/owner/staff')
        }
        return (
            <EmptyState
                icon="cash-multiple"
                text={t('payroll.empty')}
                action={{ label: t('payroll.goToStaff'), onPress }}
            />
        )
    }
    const sent = stubs.filter(
        ({ state, outOfDateBy }) => state === 'sent' && outOfDateBy === null,
    ).length
    const ready = stubs.filter((stub) => stub.ready).length
    const waiting = stubs.filter(
        ({ waitsFor, outOfDateBy }) =>
            waitsFor.length > 0 || outOfDateBy !== null,
    ).length
    const isDone = sent === stubs.length
    return (
        <FlatList
            data={stubs}
            ListHeaderComponent={
                <PayCard
                    totals={payroll}
                    status={
                        isDone
                            ? t('payroll.allSent')
                            : t('payroll.progress', {
                                  sent,
                                  ready,
                                  waiting,
                              })
                    }
                    statusTone={isDone ? 'secondary' : 'onSurfaceVariant'}
                />
            }
            renderItem={({ item }) => (
                <StubRow
                    {...lookOf(item)}
                    title={item.name}
                    net={item.net}
                    onPress={() => {
                        openStub(item.id)
                    }}
                />
            )}
        />
    )
}

export function PayrollScreen(): ReactNode {
    const { t } = useTranslation()
    const store = useStore()
    const period = usePeriod('month', {
        openAt: firstDayOf(monthToPay(store, useToday())),
    })
    const selection = { storeId: store.id, month: monthOf(period.first) }
    // Drafting again changes nothing that the owner chose, so it serves as this screen's read.
    const payroll = useRead('draftPayroll', selection)
    const stubs = payroll.data?.stubs ?? []
    const ready = stubs.filter((stub) => stub.ready)
    const hasFindings = stubs.some(
        ({ state, findings }) =>
            state === 'draft' && addAll(findings).length > 0,
    )
    return (
        <Screen
            kind="tab"
            title={t('nav.payroll')}
            scroll={false}
            actions={<LedgerAction {...selection} />}
            header={
                <>
                    <StoreSwitcher />
                    <PeriodHeader period={period} />
                </>
            }
            footer={
                (ready.length > 0 || hasFindings) && (
                    <View key={store.id} style={layout.column}>
                        <AddFindingsButton {...selection} stubs={stubs} />
                        {ready.length > 0 && (
                            <SendAllButton {...selection} ready={ready} />
                        )}
                    </View>
                )
            }
        >
            <SwipeToPage period={period} style={layout.grow}>
                <Loaded query={payroll}>
                    {(data) => <StubList payroll={data} />}
                </Loaded>
            </SwipeToPage>
        </Screen>
    )
}
