import {
    Reason,
    type ClockRecord,
    type RecordInContext,
} from '@staff/core/contract/attendance'
import {
    inWholeMinutes,
    minutesIn,
    type Interval,
} from '@staff/core/time/interval'
import { instantAt, type Instant } from '@staff/core/time/seoul'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import type { z } from 'zod'
import { useApiForm } from '@/api/useApiForm'
import { useWrite } from '@/api/useWrite'
import { FieldNote } from '@/components/form/FieldNote'
import { FormDialog } from '@/components/form/FormDialog'
import { TextField } from '@/components/form/TextField'
import { lengthDoubt } from '@/screens/shifts/lengthDoubt'
import { report } from '@/state/snackbar'
import { MomentFields, MomentInput, momentOf } from './MomentFields'

const TimeInput = MomentInput.extend({ reason: Reason })

interface TimeDialogProps {
    readonly title: string
    readonly text: string
    readonly suggested: Instant
    /** The other end of the work, if it has one. */
    readonly otherEnd?: Instant
    readonly reasonHint: string
    readonly submitLabel?: string
    readonly onSave: (change: {
        time: Instant
        reason: string
    }) => Promise<unknown>
    readonly onClose: () => void
    readonly children?: ReactNode
}

const between = (a: Instant, b: Instant): Interval =>
    inWholeMinutes({ start: Math.min(a, b), end: Math.max(a, b) })

/** Asks for the time of one record, and a reason. */
export function TimeDialog({
    title,
    text,
    suggested,
    otherEnd,
    reasonHint,
    submitLabel,
    onSave,
    onClose,
    children,
}: TimeDialogProps): ReactNode {
    const { t } = useTranslation()
    const workUpTo = ({
        date,
        time,
    }: z.output<typeof MomentInput>): Interval | undefined =>
        otherEnd === undefined
            ? undefined
            : between(instantAt(date, time), otherEnd)
    const form = useApiForm(
        TimeInput,
        { ...momentOf(suggested), reason: '' },
        async ({ date, time, reason }) => {
            await onSave({ time: instantAt(date, time), reason })
            onClose()
        },
        (moment) => {
            const work = workUpTo(moment)
            return [work && lengthDoubt(work, t)]
        },
    )
    const typed = MomentInput.safeParse(
        useWatch({ control: form.control }),
    ).data
    const work = typed && workUpTo(typed)
    return (
        <FormDialog
            title={title}
            form={form}
            submitLabel={submitLabel}
            onClose={onClose}
        >
            <Text variant="bodyMedium">{text}</Text>
            <MomentFields control={form.control} />
            {work && (
                <FieldNote
                    hint={t('schedule.times.length', {
                        minutes: minutesIn(work),
                    })}
                />
            )}
            <TextField
                control={form.control}
                name="reason"
                label={t('attendance.reason')}
                hint={reasonHint}
            />
            {children}
        </FormDialog>
    )
}

interface AskToChangeDialogProps {
    readonly record: Pick<ClockRecord, 'id' | 'kind' | 'time'> &
        Partial<Pick<RecordInContext, 'partner'>>
    readonly suggested?: Instant
    readonly onSent?: () => void
    readonly onClose: () => void
}

export function AskToChangeDialog({
    record: { id, kind, time, partner },
    suggested = time,
    onSent,
    onClose,
}: AskToChangeDialogProps): ReactNode {
    const { t } = useTranslation()
    const ask = useWrite('askToChangeTime')
    return (
        <TimeDialog
            title={t('corrections.askToChange')}
            text={[
                t(`corrections.recordedAs.${kind}`, { time }),
                t('corrections.untilAccepted'),
            ].join(' ')}
            suggested={suggested}
            otherEnd={partner?.time}
            reasonHint={t('corrections.reasonHint')}
            submitLabel={t('requests.send')}
            onSave={async (change) => {
                await ask({ recordId: id, ...change })
                report(t('requests.sent'))
                onSent?.()
            }}
            onClose={onClose}
        />
    )
}
