import { Reason } from '@staff/core/contract/attendance'
import { instantAt, type Instant } from '@staff/core/time/seoul'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { useApiForm } from '@/api/useApiForm'
import { useWrite } from '@/api/useWrite'
import { FormDialog } from '@/components/form/FormDialog'
import { TextField } from '@/components/form/TextField'
import { report } from '@/state/snackbar'
import { MomentFields, MomentInput, momentOf } from './MomentFields'

const TimeInput = MomentInput.extend({ reason: Reason })

interface TimeDialogProps {
    readonly route: 'editRecord' | 'addMissingRecord'
    readonly recordId: string
    readonly title: string
    readonly text: string
    readonly suggested: Instant
    readonly onClose: () => void
    readonly children?: ReactNode
}

/** Asks the owner for a time and a reason. */
export function TimeDialog({
    route,
    recordId,
    title,
    text,
    suggested,
    onClose,
    children,
}: TimeDialogProps): ReactNode {
    const { t } = useTranslation()
    const write = useWrite(route)
    const form = useApiForm(
        TimeInput,
        { ...momentOf(suggested), reason: '' },
        async ({ date, time, reason }) => {
            await write({ recordId, time: instantAt(date, time), reason })
            report(t('common.saved'))
            onClose()
        },
    )
    return (
        <FormDialog title={title} form={form} onClose={onClose}>
            <Text variant="bodyMedium">{text}</Text>
            <MomentFields control={form.control} />
            <TextField
                control={form.control}
                name="reason"
                label={t('attendance.reason')}
                hint={t('attendance.reasonHint')}
            />
            {children}
        </FormDialog>
    )
}
