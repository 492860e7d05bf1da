import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from 'react-native-paper'
import type { FormStatus } from '@/api/useApiForm'
import { AppDialog } from '../AppDialog'
import { Callout } from '../Callout'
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
            actions={
                <>
                    <Button onPress={onClose}>{t('common.cancel')}</Button>
                    <SubmitButton form={form} label={submitLabel} />
                </>
            }
        >
            {children}
            {form.failure !== null && (
                <Callout tone="error" text={form.failure} />
            )}
        </AppDialog>
    )
}
