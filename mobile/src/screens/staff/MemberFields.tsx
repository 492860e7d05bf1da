import type { ReactNode } from 'react'
import type { Control, FieldValues, Path } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { TextField } from '@/components/form/TextField'
import { WhenField } from '@/components/form/WhenField'

interface MemberValues extends FieldValues {
    legalName: string
    joinedAt: string
}

interface MemberFieldsProps<Values extends MemberValues> {
    readonly control: Control<Values>
}

export function MemberFields<Values extends MemberValues>({
    control,
}: MemberFieldsProps<Values>): ReactNode {
    const { t } = useTranslation()
    const field = (name: 'legalName' | 'joinedAt') => ({
        control,
        name: name as Path<Values>,
        label: t(`staff.${name}`),
    })
    return (
        <>
            <TextField
                {...field('legalName')}
                hint={t('staff.legalNameHint')}
            />
            <WhenField
                {...field('joinedAt')}
                mode="date"
                hint={t('staff.joinedAtHint')}
            />
        </>
    )
}
