import type { MonthSales } from '@staff/core/contract/sales'
import { eachDay, monthOf, type Day } from '@staff/core/time/seoul'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useRead } from '@/api/useRead'
import { EmptyState } from '@/components/EmptyState'
import { Loaded } from '@/components/Loaded'
import { PeriodHeader } from '@/components/PeriodHeader'
import { Screen } from '@/components/Screen'
import { SectionTitle } from '@/components/SectionTitle'
import { StoreSwitcher } from '@/components/StoreSwitcher'
import { SummaryCard } from '@/components/SummaryCard'
import { SwipeToPage } from '@/components/SwipeToPage'
import { WriteButton } from '@/components/WriteButton'
import { useStoreFilter } from '@/context/me'
import { useFormats } from '@/i18n/language'
import { useWorkspace } from '@/state/workspace'
import { useToday } from '@/state/useNow'
import { usePeriod, type Period } from '@/state/usePeriod'
import { SalesChart } from './SalesChart'
import { SalesDayDialog } from './SalesDayDialog'
import { SalesRow } from './SalesRow'

interface SalesOfMonthProps {
    readonly sales: MonthSales
    readonly period: Period
    readonly onOpen: (date: Day) => void
}

function SalesOfMonth({ sales, period, onOpen }: SalesOfMonthProps): ReactNode {
    const { t } = useTranslation()
    const format = useFormats()
    const today = useToday()
    const { total, byDate, byStore } = sales
    const days = eachDay(period.first, period.last)
    const daysSoFar = days.filter((day) => day <= today).reverse()
    if (daysSoFar.length === 0)
        return (
            <EmptyState
                icon="calendar-clock-outline"
                text={t('sales.future')}
            />
        )
    return (
        <>
            <SwipeToPage period={period}>
                <SummaryCard
                    figures={[
                        {
                            label: t('sales.gross'),
                            value: format.won(total.gross),
                        },
                        {
                            label: t('sales.refundsShort'),
                            value: format.won(total.refunds),
                        },
                        {
                            label: t('sales.net'),
                            value: format.won(total.net),
                            tone: 'primary',
                        },
                    ]}
                    status={
                        byDate.length === 0
                            ? t('sales.empty')
                            : t('sales.takings', total)
                    }
                >
                    {byDate.length > 0 && (
                        <SalesChart days={days} sales={byDate} />
                    )}
                </SummaryCard>
            </SwipeToPage>
            {byStore.length > 1 && (
                <>
                    <SectionTitle title={t('sales.byStore')} />
                    {byStore.map(({ storeId, name, ...figures }) => (
                        <SalesRow
                            key={storeId}
                            title={name}
                            figures={figures}
                            onPress={() => {
                                useWorkspace.setState({
                                    storeId,
                                    allStores: false,
                                })
                            }}
                        />
                    ))}
                </>
            )}
            <SectionTitle title={t('sales.byDate')} />
            {daysSoFar.map((day) => (
                <SalesRow
                    key={day}
                    title={format.day(day)}
                    figures={byDate.find(({ date }) => date === day)}
                    onPress={() => {
                        onOpen(day)
                    }}
                />
            ))}
        </>
    )
}

export function SalesScreen(): ReactNode {
    const { t } = useTranslation()
    const today = useToday()
    const period = usePeriod('month')
    const month = monthOf(period.first)
    const storeId = useStoreFilter()
    const query = useRead('sales', { month, storeId })
    const [opened, setOpened] = useState<{
        date: Day
        storeId: string | undefined
    }>()
    const open = (date: Day): void => {
        setOpened({ date, storeId })
    }
    return (
        <Screen
            title={t('nav.sales')}
            header={
                <>
                    <StoreSwitcher combinable />
                    <PeriodHeader period={period} />
                </>
            }
            footer={
                <WriteButton
                    mode="contained"
                    icon="pencil-outline"
                    onPress={() => {
                        period.show(today)
                        open(today)
                    }}
                >
                    {t('sales.enterToday')}
                </WriteButton>
            }
        >
            <Loaded query={query}>
                {(sales) => (
                    <SalesOfMonth sales={sales} period={period} onOpen={open} />
                )}
            </Loaded>
            {opened && (
                <SalesDayDialog
                    {...opened}
                    onClose={() => {
                        setOpened(undefined)
                    }}
                />
            )}
        </Screen>
    )
}
