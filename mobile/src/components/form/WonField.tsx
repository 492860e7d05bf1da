import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { TextField, type TextFieldProps } from './TextField'

export function WonField<Values extends FieldValues>(
    props: Readonly<TextFieldProps<Values>>,
): ReactNode {
    const { t } = useTranslation()
    return <TextField inputMode="numeric" unit={t('common.won')} {...props} />
}
