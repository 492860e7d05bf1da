import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from 'react-native-paper'
import type { FormStatus } from '@/api/useApiForm'
import { AppDialog } from '../AppDialog'
import { SubmitButton } from './SubmitButton'

interface FormDialogProps {
    readonly title: string
    readonly form: FormStatus
    readonly submitLabel?: string
    readonly onClose: () => void
    readonly children: ReactNode
}

export function FormDialog({
    title,
    form,
    submitLabel,
    onClose,
    children,
}: FormDialogProps): ReactNode {
    const { t } = useTranslation()
    return (
        <AppDialog
            title={title}
            onClose={onClose}
            dismissable={!form.dirty}
            failure={form.failure}
            actions={
                <>
                    <Button onPress={onClose}>{t('common.cancel')}</Button>
                    <SubmitButton form={form} label={submitLabel} />
                </>
            }
        >
            {children}
        </AppDialog>
    )
}
