import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { FormStatus } from '@/api/useApiForm'
import { AppDialog } from '../AppDialog'
import { Button } from '../Button'
import { FormNotice } from './FormNotice'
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
            busy={form.pending}
            notice={<FormNotice form={form} />}
            actions={
                <>
                    <Button disabled={form.pending} onPress={onClose}>
                        {t('common.cancel')}
                    </Button>
                    <SubmitButton form={form} label={submitLabel} />
                </>
            }
        >
            {children}
        </AppDialog>
    )
}
