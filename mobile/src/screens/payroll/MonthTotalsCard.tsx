import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useRead } from '@/api/useRead'
import { Loaded } from '@/components/Loaded'
import { SectionTitle } from '@/components/SectionTitle'
import { SummaryCard } from '@/components/SummaryCard'
import { useStoreFilter } from '@/context/me'
import { useFormats } from '@/i18n/language'

/** The owner's wage cost and sales so far this month, for the chosen store or all. */
export function MonthTotalsCard(): ReactNode {
    const { t } = useTranslation()
    const format = useFormats()
    const totals = useRead('monthTotals', { storeId: useStoreFilter() })
    return (
        <>
            <SectionTitle title={t('payroll.totals.title')} />
            <Loaded query={totals}>
                {({ wageCost, netSales }) => (
                    <SummaryCard
                        figures={[
                            {
                                label: t('payroll.totals.wageCost'),
                                value: format.won(wageCost),
                            },
                            {
                                label: t('payroll.totals.netSales'),
                                value: format.won(netSales),
                            },
                            {
                                label: t('payroll.totals.share'),
                                value:
                                    netSales > 0
                                        ? `${format.number(Math.round((100 * wageCost) / netSales))}%`
                                        : '–',
                                tone: 'primary',
                            },
                        ]}
                    />
                )}
            </Loaded>
        </>
    )
}
