import type { OpenSession } from '@staff/core/contract/home'
import { instantAt, MINUTE } from '@staff/core/time/seoul'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { useApiForm } from '@/api/useApiForm'
import { useWrite } from '@/api/useWrite'
import { FormDialog } from '@/components/form/FormDialog'
import { report } from '@/state/snackbar'
import { useNow } from '@/state/useNow'
import { MomentFields, MomentInput, momentOf } from '../attendance/MomentFields'
import { platform } from './sendPress'

interface ForgotDialogProps {
    readonly session: OpenSession
    readonly onClose: () => void
}

export function ForgotDialog({
    session,
    onClose,
}: ForgotDialogProps): ReactNode {
    const { t } = useTranslation()
    const now = useNow(MINUTE)
    const reportClockOut = useWrite('reportClockOut')
    const { start, scheduledEnd } = session
    const form = useApiForm(
        MomentInput,
        scheduledEnd !== null && scheduledEnd <= now
            ? momentOf(scheduledEnd)
            : { ...momentOf(start), time: '' },
        async ({ date, time }) => {
            await reportClockOut({ leftAt: instantAt(date, time), platform })
            report(t('clock.forgotSent'))
            onClose()
        },
    )
    return (
        <FormDialog
            title={t('clock.whenLeft')}
            form={form}
            submitLabel={t('clock.sendTime')}
            onClose={onClose}
        >
            <Text variant="bodyMedium">{t('clock.forgotText', { start })}</Text>
            <MomentFields control={form.control} />
        </FormDialog>
    )
}
