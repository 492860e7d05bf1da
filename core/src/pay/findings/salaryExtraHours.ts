import type { Line } from '../../contract/payStatement'
import type { PayMonth } from '../payMonth'
import { dailyLine } from '../rates'

/** A salary covers ordinary hours only, so each overtime or holiday minute is owed once at the plain rate. */
export const salaryExtraHours = (
    month: PayMonth,
): Line & { kind: 'salaryExtraHours' } =>
    dailyLine(
        'salaryExtraHours',
        month,
        'plain',
        ({ date, workedMin, overtimeMin }) => {
            if (month.isHourlyOn(date)) return 0
            return month.isFivePlusOn(date) && month.isHoliday(date)
                ? workedMin
                : overtimeMin
        },
    )
