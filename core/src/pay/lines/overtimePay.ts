import type { Line } from '../../contract/payStatement'
import type { PayMonth } from '../payMonth'
import { dailyLine } from '../parts'

/** Half the rate beyond 8 hours a day or 40 a week. */
export const overtimePay = (month: PayMonth): Line =>
    dailyLine('overtimePay', month, 'premium', (day) =>
        month.isFivePlusOn(day.date) ? day.overtimeMin : 0,
    )
