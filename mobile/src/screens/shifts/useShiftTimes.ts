import type { Shift } from '@staff/core/contract/schedule'
import { isOvernight } from '@staff/core/time/interval'
import { useTranslation } from 'react-i18next'
import { useFormats } from '@/i18n/language'

type Times = Pick<Shift, 'start' | 'end' | 'breakMin'>

/** Words a shift's times: "22:00–06:00 (next day) · 1h break". */
export function useShiftTimes(): (shift: Times) => string {
    const { t } = useTranslation()
    const format = useFormats()
    return ({ start, end, breakMin }) => {
        const span = format.span({ start, end })
        const times = isOvernight({ start, end })
            ? t('schedule.nextDay', { span })
            : span
        return breakMin > 0
            ? t('schedule.withBreak', { times, breakMin })
            : times
    }
}
