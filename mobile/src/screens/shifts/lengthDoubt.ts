import {
    isUnusuallyLong,
    minutesIn,
    type Interval,
} from '@staff/core/time/interval'
import type { TFunction } from 'i18next'

/** What a form asks before it saves work or a shift that is unusually long. */
export const lengthDoubt = (span: Interval, t: TFunction): string | false =>
    isUnusuallyLong(span) &&
    t('schedule.times.unusuallyLong', { minutes: Math.round(minutesIn(span)) })
