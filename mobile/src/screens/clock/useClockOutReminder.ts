import type { EmployeeHome } from '@staff/core/contract/home'
import { MINUTE } from '@staff/core/time/seoul'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { cancelReminder, setReminder } from '@/push/reminders'

const ID = 'clock-out'
const AFTER_SCHEDULED_END = 30 * MINUTE

/** Follows the server's state, so that every way in or out, and a changed shift, sets it right. */
export function useClockOutReminder(home: EmployeeHome | undefined): void {
    const { t } = useTranslation()
    const isKnown = home !== undefined
    const end = home?.openSession?.scheduledEnd ?? null
    useEffect(() => {
        if (!isKnown) return
        if (end === null) {
            void cancelReminder(ID)
            return
        }
        void setReminder({
            id: ID,
            at: end + AFTER_SCHEDULED_END,
            title: t('clock.reminder.title'),
            body: t('clock.reminder.body', { end }),
        })
    }, [isKnown, end, t])
}
