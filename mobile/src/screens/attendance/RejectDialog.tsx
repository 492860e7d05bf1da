import { rejectingNeedsReason } from '@staff/core/attendance/review'
import { Reason, type RecordInContext } from '@staff/core/contract/attendance'
import { orBlank } from '@staff/core/contract/fields'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { z } from 'zod'
import { useApiForm } from '@/api/useApiForm'
import { FormDialog } from '@/components/form/FormDialog'
import { TextField } from '@/components/form/TextField'
import { useDecision } from './useDecision'

const RejectInput = z.object({ reason: orBlank(Reason) })

interface RejectDialogProps {
    readonly record: Pick<RecordInContext, 'id' | 'name' | 'flagReason'>
    readonly onClose: () => void
}

export function RejectDialog({
    record,
    onClose,
}: RejectDialogProps): ReactNode {
    const { t } = useTranslation()
    const decide = useDecision(record.id)
    const form = useApiForm(RejectInput, { reason: '' }, async ({ reason }) => {
        await decide('rejected', { reason })
        onClose()
    })
    return (
        <FormDialog
            title={t('attendance.unpaidTitle')}
            form={form}
            submitLabel={t('attendance.reject')}
            onClose={onClose}
        >
            <Text variant="bodyMedium">
                {t('attendance.unpaidText', { name: record.name })}
            </Text>
            <TextField
                control={form.control}
                name="reason"
                label={t(
                    rejectingNeedsReason(record)
                        ? 'attendance.reason'
                        : 'attendance.optionalReason',
                )}
                hint={t('attendance.reasonHint')}
            />
        </FormDialog>
    )
}
