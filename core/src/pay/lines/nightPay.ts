import type { Line } from '../../contract/payStatement'
import type { PayMonth } from '../payMonth'
import { dailyLine } from '../parts'

/** Half the rate from 22:00 to 06:00. */
export const nightPay = (month: PayMonth): Line =>
    dailyLine('nightPay', month, 'premium', (day) =>
        month.isFivePlusOn(day.date) ? day.nightMin : 0,
    )
