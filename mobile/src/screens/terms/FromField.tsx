import type { Day } from '@staff/core/time/seoul'
import type { ReactNode } from 'react'
import type { Control, Path } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { WhenField } from '@/components/form/WhenField'

/** An entry in a form. With `replaces` it corrects the entry of that date. */
export type Editing<Entry> = Entry & {
    readonly replaces?: Day
    readonly isFirst?: boolean
}

interface FromFieldProps<Values extends { from: string }> {
    readonly control: Control<Values>
    readonly entry: Editing<object>
}

export function FromField<Values extends { from: string }>({
    control,
    entry: { replaces, isFirst },
}: FromFieldProps<Values>): ReactNode {
    const { t } = useTranslation()
    if (isFirst) return <Text variant="bodyMedium">{t('terms.firstHint')}</Text>
    return (
        <WhenField
            control={control}
            name={'from' as Path<Values>}
            mode="date"
            label={t('terms.from')}
            hint={t(replaces ? 'terms.correctHint' : 'terms.fromHint')}
        />
    )
}
