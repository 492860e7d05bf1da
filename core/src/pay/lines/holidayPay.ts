import type { Line } from '../../contract/payStatement'
import type { PayMonth } from '../payMonth'
import { dailyLine } from '../parts'

/** Half the rate for a work day that is a public holiday. */
export const holidayPay = (month: PayMonth): Line =>
    dailyLine('holidayPay', month, 'premium', ({ date, workedMin }) =>
        month.isFivePlusOn(date) && month.isHoliday(date) ? workedMin : 0,
    )
