import type { PayTerms } from '@staff/core/contract/terms'
import { belowMinimumBy, minimumWageOn } from '@staff/core/pay/minimumWage'
import type { Day } from '@staff/core/time/seoul'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Callout } from '@/components/Callout'

interface MinimumWageNoticeProps {
    readonly pay: Pick<PayTerms, 'payType' | 'hourlyWage' | 'monthlySalary'>
    readonly day: Day
}

/** Draws nothing for pay that meets the minimum. */
export function MinimumWageNotice({
    pay,
    day,
}: MinimumWageNoticeProps): ReactNode {
    const { t } = useTranslation()
    const gap = belowMinimumBy(pay, day)
    if (gap === 0) return null
    return (
        <Callout
            tone="warning"
            text={t(`terms.belowMinimum.${pay.payType}`, {
                gap,
                year: day.slice(0, 4),
                minimum: minimumWageOn(day),
            })}
        />
    )
}
