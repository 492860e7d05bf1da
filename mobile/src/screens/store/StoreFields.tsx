import { BizRegNo } from '@staff/core/contract/fields'
import { Industry } from '@staff/core/contract/stores'
import { hasValidCheckDigit } from '@staff/core/stores/bizRegNo'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Callout } from '@/components/Callout'
import { ChoiceField } from '@/components/form/ChoiceField'
import { TextField } from '@/components/form/TextField'
import { WeekdayField } from '@/components/form/WeekdayField'
import { SectionTitle } from '@/components/SectionTitle'
import { localMap } from './localMap'
import type { StoreForm } from './MapPort'
import { RadiusField } from './RadiusField'

interface StoreFieldsProps {
    readonly form: StoreForm
}

export function StoreFields({ form }: StoreFieldsProps): ReactNode {
    const { t } = useTranslation()
    const { control } = form
    const bizRegNo = BizRegNo.safeParse(
        useWatch({ control, name: 'bizRegNo' }),
    ).data
    return (
        <>
            <SectionTitle flush title={t('store.business')} />
            <TextField control={control} name="name" label={t('store.name')} />
            <TextField
                control={control}
                name="bizRegNo"
                label={t('store.bizRegNo')}
                inputMode="numeric"
            />
            {bizRegNo !== undefined && !hasValidCheckDigit(bizRegNo) && (
                <Callout tone="warning" text={t('store.checkDigit')} />
            )}
            <TextField
                control={control}
                name="address"
                label={t('store.address')}
            />
            <ChoiceField
                control={control}
                name="industry"
                label={t('store.industry')}
                choices={Industry.options.map((value) => ({
                    value,
                    label: t(`store.industries.${value}`),
                }))}
            />

            <SectionTitle flush title={t('store.area')} />
            <localMap.PinPicker form={form} />
            <RadiusField form={form} />

            <SectionTitle flush title={t('store.pay')} />
            <WeekdayField
                control={control}
                name="weekStartDay"
                label={t('store.weekStartDay')}
            />
            <TextField
                control={control}
                name="payday"
                label={t('store.payday')}
                hint={t('store.paydayHint')}
                inputMode="numeric"
            />
        </>
    )
}
