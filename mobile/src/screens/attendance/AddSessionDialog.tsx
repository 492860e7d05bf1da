import { Reason } from '@staff/core/contract/attendance'
import { DayField, problem, TimeField } from '@staff/core/contract/fields'
import { spanOn, type Interval } from '@staff/core/time/interval'
import { dayOf, timeOf, type Day } from '@staff/core/time/seoul'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { z } from 'zod'
import { useApiForm } from '@/api/useApiForm'
import { useWrite } from '@/api/useWrite'
import { FormDialog } from '@/components/form/FormDialog'
import { TextField } from '@/components/form/TextField'
import { WhenField } from '@/components/form/WhenField'
import { report } from '@/state/snackbar'

const SessionInput = z
    .object({ date: DayField, from: TimeField, to: TimeField, reason: Reason })
    // The same time twice is far more often a slip than 24 hours of work.
    .refine(({ from, to }) => from !== to, problem('invalid', 'to'))

export interface SessionToAdd {
    readonly membershipId: string
    readonly name: string
    /** The shift that was worked, to fill the times in; or just the day. */
    readonly when: Interval | Day
}

interface AddSessionDialogProps extends SessionToAdd {
    readonly onClose: () => void
}

export function AddSessionDialog({
    membershipId,
    name,
    when,
    onClose,
}: AddSessionDialogProps): ReactNode {
    const { t } = useTranslation()
    const addSession = useWrite('addSession')
    const suggested =
        typeof when === 'string'
            ? { date: when, from: '', to: '' }
            : {
                  date: dayOf(when.start),
                  from: timeOf(when.start),
                  to: timeOf(when.end),
              }
    const form = useApiForm(
        SessionInput,
        { ...suggested, reason: '' },
        async ({ date, from, to, reason }) => {
            await addSession({
                membershipId,
                ...spanOn(date, from, to),
                reason,
            })
            report(t('common.saved'))
            onClose()
        },
    )
    const { control } = form
    return (
        <FormDialog
            title={t('attendance.addWork')}
            form={form}
            onClose={onClose}
        >
            <Text variant="titleSmall">{name}</Text>
            <WhenField
                control={control}
                name="date"
                mode="date"
                label={t('attendance.date')}
            />
            <WhenField
                control={control}
                name="from"
                mode="time"
                label={t('attendance.kind.in')}
            />
            <WhenField
                control={control}
                name="to"
                mode="time"
                label={t('attendance.kind.out')}
                hint={t('attendance.nextDayHint')}
            />
            <TextField
                control={control}
                name="reason"
                label={t('attendance.reason')}
                hint={t('attendance.reasonHint')}
            />
        </FormDialog>
    )
}
