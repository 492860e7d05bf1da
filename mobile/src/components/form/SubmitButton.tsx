import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { FormStatus } from '@/api/useApiForm'
import { WriteButton } from '../WriteButton'

interface SubmitButtonProps {
    readonly form: FormStatus
    readonly label?: string
}

export function SubmitButton({ form, label }: SubmitButtonProps): ReactNode {
    const { t } = useTranslation()
    const usual =
        form.doubt === null
            ? (label ?? t('common.save'))
            : t('common.saveAnyway')
    return (
        <WriteButton
            mode="contained"
            loading={form.pending}
            onPress={form.submit}
        >
            {form.canRetry ? t('common.retry') : usual}
        </WriteButton>
    )
}
