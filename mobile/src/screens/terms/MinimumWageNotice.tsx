import { belowMinimumBy, type Pay } from '@staff/core/pay/minimumWage'
import { rateOn } from '@staff/core/pay/rates'
import { salaryHours } from '@staff/core/staff/agreedWeek'
import type { Day } from '@staff/core/time/seoul'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Callout } from '@/components/Callout'
import { useMe } from '@/context/me'

interface MinimumWageNoticeProps {
    readonly pay: Pay
    readonly day: Day
}

/** Draws nothing for pay that meets the minimum. */
export function MinimumWageNotice({
    pay,
    day,
}: MinimumWageNoticeProps): ReactNode {
    const { t } = useTranslation()
    const minimum = rateOn(useMe().minimumWages, day).value
    const gap = belowMinimumBy(pay, minimum)
    if (gap === 0) return null
    return (
        <Callout
            tone="warning"
            text={t(`terms.belowMinimum.${pay.payType}`, {
                gap,
                year: day.slice(0, 4),
                minimum,
                hours: salaryHours(pay),
            })}
        />
    )
}
