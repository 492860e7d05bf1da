import type { MyMembership } from '@staff/core/contract/account'
import { addDays, startOfDay } from '@staff/core/time/seoul'
import { openSettings } from 'expo-linking'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { call } from '@/api/client'
import { useTask } from '@/api/useTask'
import { WriteButton } from '@/components/WriteButton'
import { writeToCalendar } from '@/services/calendar'
import { serverNow } from '@/state/connection'
import { report } from '@/state/snackbar'

interface CalendarButtonProps {
    readonly membership: MyMembership
}

export function CalendarButton({
    membership: { id: membershipId, storeName },
}: CalendarButtonProps): ReactNode {
    const { t } = useTranslation()
    const { pending, start } = useTask()

    async function addToCalendar(): Promise<void> {
        // Read afresh, since a calendar is trusted long after the app is closed.
        const { from, through, shifts } = await call('upcomingShifts', {
            membershipId,
        })
        const outcome = await writeToCalendar({
            source: membershipId,
            readAt: serverNow(),
            start: startOfDay(from),
            end: startOfDay(addDays(through, 1)),
            entries: shifts.map((shift) => ({
                ...shift,
                title: t('schedule.calendar.event', {
                    store: storeName,
                    name: shift.name,
                }),
            })),
        })
        const toSettings = {
            label: t('schedule.calendar.settings'),
            onPress: () => void openSettings(),
        }
        report(
            t(`schedule.calendar.${outcome}`),
            outcome === 'denied' ? toSettings : undefined,
        )
    }

    return (
        <WriteButton
            mode="outlined"
            loading={pending}
            onPress={() => {
                start(addToCalendar)
            }}
        >
            {t('schedule.calendar.action')}
        </WriteButton>
    )
}
