import { Reason, type RecordInContext } from '@staff/core/contract/attendance'
import { orBlank } from '@staff/core/contract/fields'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { z } from 'zod'
import { useApiForm } from '@/api/useApiForm'
import { useWrite } from '@/api/useWrite'
import { FormDialog } from '@/components/form/FormDialog'
import { TextField } from '@/components/form/TextField'
import { report } from '@/state/snackbar'

const RejectInput = z.object({ reason: orBlank(Reason) })

interface RejectDialogProps {
    readonly record: RecordInContext
    readonly onClose: () => void
}

export function RejectDialog({
    record,
    onClose,
}: RejectDialogProps): ReactNode {
    const { t } = useTranslation()
    const reject = useWrite('rejectRecord')
    const form = useApiForm(RejectInput, { reason: '' }, async ({ reason }) => {
        await reject({ recordId: record.id, reason })
        report(t('attendance.rejected'))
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
                    record.flagReason
                        ? 'attendance.optionalReason'
                        : 'attendance.reason',
                )}
                hint={t('attendance.reasonHint')}
            />
        </FormDialog>
    )
}
