import type { OpenSession } from '@staff/core/contract/home'
import { instantAt, MINUTE, type Instant } from '@staff/core/time/seoul'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { useApiForm } from '@/api/useApiForm'
import { useWrite } from '@/api/useWrite'
import { FormDialog } from '@/components/form/FormDialog'
import { WriteButton } from '@/components/WriteButton'
import {
    MomentFields,
    MomentInput,
    momentOf,
} from '@/screens/attendance/MomentFields'
import { lengthDoubt } from '@/screens/shifts/lengthDoubt'
import { report } from '@/state/snackbar'
import { useNow } from '@/state/useNow'
import { platform } from './sendPress'

interface ForgotDialogProps {
    readonly session: OpenSession
    /** By default, the end of the shift. */
    readonly leftAt?: Instant
    /** For a press that may be a new arrival: the two ways on. */
    readonly arrival?: {
        readonly clockIn: () => void
        readonly stillAtWork: () => void
    }
    readonly onClose: () => void
}

export function ForgotDialog({
    session,
    leftAt,
    arrival,
    onClose,
}: ForgotDialogProps): ReactNode {
    const { t } = useTranslation()
    const now = useNow(MINUTE)
    const reportClockOut = useWrite('reportClockOut')
    const { start } = session
    const suggested = leftAt ?? session.scheduledEnd
    const form = useApiForm(
        MomentInput,
        suggested !== null && suggested <= now
            ? momentOf(suggested)
            : { ...momentOf(start), time: '' },
        async ({ date, time }) => {
            await reportClockOut({ leftAt: instantAt(date, time), platform })
            onClose()
            if (arrival) arrival.clockIn()
            else report(t('clock.forgotSent'))
        },
        ({ date, time }) => [
            lengthDoubt({ start, end: instantAt(date, time) }, t),
        ],
    )
    return (
        <FormDialog
            title={t('clock.whenLeft')}
            form={form}
            submitLabel={t(arrival ? 'clock.sendAndClockIn' : 'clock.sendTime')}
            onClose={onClose}
        >
            <Text variant="bodyMedium">{t('clock.forgotText', { start })}</Text>
            <MomentFields control={form.control} />
            {arrival && (
                <WriteButton
                    mode="outlined"
                    disabled={form.pending}
                    onPress={() => {
                        onClose()
                        arrival.stillAtWork()
                    }}
                >
                    {t('clock.stillAtWork')}
                </WriteButton>
            )}
        </FormDialog>
    )
}
