import type { DayTotals } from '@staff/core/contract/attendance'
import { sumOf } from '@staff/core/utils/lists'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { SummaryCard, type Figure, type Tone } from '@/components/SummaryCard'
import { useFormats } from '@/i18n/language'

interface TotalsCardProps {
    readonly days: readonly DayTotals[]
}

export function TotalsCard({ days }: TotalsCardProps): ReactNode {
    const { t } = useTranslation()
    const format = useFormats()
    const count = (status: 'late' | 'absent', tone: Tone): Figure => {
        const total = sumOf(days, (day) => day[status])
        return {
            label: t(`attendance.shiftStatus.${status}`),
            value: String(total),
            tone: total > 0 ? tone : undefined,
        }
    }
    const waiting = sumOf(days, ({ flagged }) => flagged)
    return (
        <SummaryCard
            figures={[
                {
                    label: t('attendance.paidTime'),
                    value: format.minutes(
                        sumOf(days, ({ workedMin }) => workedMin),
                    ),
                },
                count('late', 'tertiary'),
                count('absent', 'error'),
            ]}
            status={
                waiting > 0
                    ? t('attendance.waiting', { count: waiting })
                    : undefined
            }
            statusTone="tertiary"
        />
    )
}
