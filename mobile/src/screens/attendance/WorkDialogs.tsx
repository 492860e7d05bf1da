import { Reason } from '@staff/core/contract/attendance'
import { DayField, problem, TimeField } from '@staff/core/contract/fields'
import { spanOn, type Interval } from '@staff/core/time/interval'
import { dayOf, timeOf, type Day, type Instant } from '@staff/core/time/seoul'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from 'react-native-paper'
import { z } from 'zod'
import { useApiForm } from '@/api/useApiForm'
import { useWrite } from '@/api/useWrite'
import { FormDialog } from '@/components/form/FormDialog'
import { TextField } from '@/components/form/TextField'
import { WhenField } from '@/components/form/WhenField'
import { lengthDoubt } from '@/screens/shifts/lengthDoubt'
import { LengthNote } from '@/screens/shifts/LengthNote'
import { report } from '@/state/snackbar'

const WorkInput = z
    .object({
        date: DayField,
        start: TimeField,
        end: TimeField,
        reason: Reason,
    })
    // The same time twice is far more often a slip than 24 hours of work.
    .refine(({ start, end }) => start !== end, problem('invalid', 'end'))

/** The times to fill in, as far as they are known; or just the day. */
type When = { readonly start: Instant; readonly end?: Instant } | Day

interface WorkDialogProps {
    readonly title: string
    readonly text: string
    readonly when: When
    readonly reasonHint: string
    readonly submitLabel?: string
    readonly onSave: (work: Interval & { reason: string }) => Promise<unknown>
    readonly onClose: () => void
}

/** Asks for a stretch of work and a reason. */
export function WorkDialog({
    title,
    text,
    when,
    reasonHint,
    submitLabel,
    onSave,
    onClose,
}: WorkDialogProps): ReactNode {
    const { t } = useTranslation()
    const suggested =
        typeof when === 'string'
            ? { date: when, start: '', end: '' }
            : {
                  date: dayOf(when.start),
                  start: timeOf(when.start),
                  end: when.end === undefined ? '' : timeOf(when.end),
              }
    const form = useApiForm(
        WorkInput,
        { ...suggested, reason: '' },
        async ({ date, start, end, reason }) => {
            await onSave({ ...spanOn(date, start, end), reason })
            onClose()
        },
        ({ date, start, end }) => [lengthDoubt(spanOn(date, start, end), t)],
    )
    const { control } = form
    const times = useWatch({ control })
    return (
        <FormDialog
            title={title}
            form={form}
            submitLabel={submitLabel}
            onClose={onClose}
        >
            <Text variant="bodyMedium">{text}</Text>
            <WhenField
                control={control}
                name="date"
                mode="date"
                label={t('attendance.date')}
            />
            <WhenField
                control={control}
                name="start"
                mode="time"
                label={t('attendance.kind.in')}
            />
            <View>
                <WhenField
                    control={control}
                    name="end"
                    mode="time"
                    label={t('attendance.kind.out')}
                />
                <LengthNote times={times} />
            </View>
            <TextField
                control={control}
                name="reason"
                label={t('attendance.reason')}
                hint={reasonHint}
            />
        </FormDialog>
    )
}

export interface SessionToAdd {
    readonly membershipId: string
    readonly name: string
    readonly when: When
}

interface AddSessionDialogProps extends SessionToAdd {
    readonly onClose: () => void
}

export function AddSessionDialog({
    membershipId,
    name,
    ...dialog
}: AddSessionDialogProps): ReactNode {
    const { t } = useTranslation()
    const addSession = useWrite('addSession')
    return (
        <WorkDialog
            {...dialog}
            title={t('attendance.addWork')}
            text={name}
            reasonHint={t('attendance.reasonHint')}
            onSave={async (work) => {
                await addSession({ membershipId, ...work })
                report(t('common.saved'))
            }}
        />
    )
}

interface AskToAddDialogProps extends Omit<AddSessionDialogProps, 'name'> {
    readonly onSent?: () => void
}

export function AskToAddDialog({
    membershipId,
    onSent,
    ...dialog
}: AskToAddDialogProps): ReactNode {
    const { t } = useTranslation()
    const ask = useWrite('askToAddWork')
    return (
        <WorkDialog
            {...dialog}
            title={t('corrections.askToAdd')}
            text={t('corrections.untilAccepted')}
            reasonHint={t('corrections.reasonHint')}
            submitLabel={t('requests.send')}
            onSave={async (work) => {
                await ask({ membershipId, ...work })
                report(t('requests.sent'))
                onSent?.()
            }}
        />
    )
}
