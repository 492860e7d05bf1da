import type { ReactNode } from 'react'
import type { Control, Path } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { WhenField } from '@/components/form/WhenField'

interface FromFieldProps<Values extends { from: string }> {
    readonly control: Control<Values>
    readonly isCorrection: boolean
}

export function FromField<Values extends { from: string }>({
    control,
    isCorrection,
}: FromFieldProps<Values>): ReactNode {
    const { t } = useTranslation()
    return (
        <WhenField
            control={control}
            name={'from' as Path<Values>}
            mode="date"
            label={t('terms.from')}
            hint={t(isCorrection ? 'terms.correctHint' : 'terms.fromHint')}
        />
    )
}
