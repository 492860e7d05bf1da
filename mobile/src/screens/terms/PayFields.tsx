import { DayField } from '@staff/core/contract/fields'
import { DeductionType, PayInput, PayType } from '@staff/core/contract/terms'
import type { ReactNode } from 'react'
import { useFormState, useWatch, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { z } from 'zod'
import { ChoiceField } from '@/components/form/ChoiceField'
import { WonField } from '@/components/form/WonField'
import { useToday } from '@/state/useNow'
import { MinimumWageNotice } from './MinimumWageNotice'

type PayValues = z.input<typeof PayInput> & { from?: string }

interface PayFieldsProps<Values extends PayValues> {
    readonly control: Control<Values>
}

/** The fields of `PayInput`, for any form that holds them. */
export function PayFields<Values extends PayValues>(
    props: PayFieldsProps<Values>,
): ReactNode {
    const { t } = useTranslation()
    const today = useToday()
    const control = props.control as unknown as Control<PayValues>
    const values = useWatch({ control })
    const { errors } = useFormState({ control })
    const pay = PayInput.safeParse(values).data
    const isMonthly = values.payType === 'monthly'
    return (
        <>
            <ChoiceField
                control={control}
                name="payType"
                label={t('terms.payType')}
                choices={PayType.options.map((value) => ({
                    value,
                    label: t(`terms.payTypes.${value}`),
                }))}
            />
            {/* A salary that was mistyped before a change of type must not fail unseen. */}
            {(isMonthly || errors.monthlySalary) && (
                <WonField
                    control={control}
                    name="monthlySalary"
                    label={t('terms.monthlySalary')}
                />
            )}
            <WonField
                control={control}
                name="hourlyWage"
                label={t(isMonthly ? 'terms.premiumRate' : 'terms.hourlyWage')}
                hint={isMonthly ? t('terms.premiumRateHint') : undefined}
            />
            {pay && (
                <MinimumWageNotice
                    pay={{ ...pay, hourlyWage: pay.hourlyWage ?? 0 }}
                    day={DayField.safeParse(values.from).data ?? today}
                />
            )}
            <ChoiceField
                control={control}
                name="deductionType"
                label={t('terms.deductionType')}
                hint={t('terms.deductionHint')}
                choices={DeductionType.options.map((value) => ({
                    value,
                    label: t(`terms.deductionTypes.${value}`),
                }))}
            />
        </>
    )
}
