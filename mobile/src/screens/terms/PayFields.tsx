import { DayField } from '@staff/core/contract/fields'
import {
    PayInput,
    PayType,
    type DeductionType,
} from '@staff/core/contract/terms'
import { isUsuallyInsured, termsFrom } from '@staff/core/staff/payTerms'
import { laterOf } from '@staff/core/time/seoul'
import { useEffect, useRef, type ReactNode } from 'react'
import { useFormState, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { ApiForm } from '@/api/useApiForm'
import { ChoiceField } from '@/components/form/ChoiceField'
import { WonField } from '@/components/form/WonField'
import { useToday } from '@/state/useNow'
import { AgreedWeekField } from './AgreedWeekField'
import { AllowanceFields } from './AllowanceFields'
import { HourlyWageField } from './HourlyWageField'
import { MinimumWageNotice } from './MinimumWageNotice'
import type { PayForm, PayValues } from './payForm'
import { WithholdingFields } from './WithholdingFields'

const DEDUCTION_TYPES: readonly DeductionType[] = [
    'itemised',
    'withholding3_3',
    'none',
    'insurance',
]

interface PayFieldsProps<Values extends PayValues> {
    readonly form: ApiForm<Values>
    readonly storeId: string
}

/** Proposes pension and health by the agreed hours, when those or the deduction type are changed. */
function useInsuranceProposal(
    { setValue }: PayForm,
    proposal: boolean | null,
): void {
    const last = useRef(proposal)
    useEffect(() => {
        if (proposal === last.current) return
        last.current = proposal
        if (proposal === null) return
        setValue('withholding.pension', proposal)
        setValue('withholding.health', proposal)
    }, [proposal, setValue])
}

/** The fields of `PayInput`, for any form that holds them. */
export function PayFields<Values extends PayValues>({
    form: whole,
    storeId,
}: PayFieldsProps<Values>): ReactNode {
    const { t } = useTranslation()
    const today = useToday()
    const form = whole as unknown as PayForm
    const { control } = form
    const values = useWatch({ control })
    const { errors } = useFormState({ control })
    const pay = PayInput.safeParse(values).data
    const isMonthly = values.payType === 'monthly'
    const isItemised = values.deductionType === 'itemised'
    const isInsured = isUsuallyInsured({
        agreedWeek:
            PayInput.shape.agreedWeek.safeParse(values.agreedWeek).data ?? null,
    })
    useInsuranceProposal(form, isItemised ? isInsured : null)
    const day = laterOf(DayField.safeParse(values.from).data ?? today, today)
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
            {/* What was mistyped before a change of type must not fail unseen. */}
            {(isMonthly || errors.monthlySalary) && (
                <WonField
                    control={control}
                    name="monthlySalary"
                    label={t('terms.monthlySalary')}
                />
            )}
            {(isMonthly || errors.allowances) && (
                <AllowanceFields form={form} />
            )}
            {isMonthly ? (
                <WonField
                    control={control}
                    name="hourlyWage"
                    label={t('terms.premiumRate')}
                    hint={t('terms.premiumRateHint')}
                />
            ) : (
                <HourlyWageField form={form} />
            )}
            {pay && (
                <MinimumWageNotice
                    pay={termsFrom({ ...pay, from: day }, [])}
                    day={day}
                />
            )}
            <AgreedWeekField form={form} storeId={storeId} />
            <ChoiceField
                control={control}
                name="deductionType"
                label={t('terms.deductionType')}
                hint={t(
                    `terms.deductionHints.${values.deductionType ?? 'none'}`,
                )}
                choices={DEDUCTION_TYPES.map((value) => ({
                    value,
                    label: t(`terms.deductionTypes.${value}`),
                }))}
            />
            {(isItemised || errors.withholding) && (
                <WithholdingFields form={form} isUsuallyInsured={isInsured} />
            )}
        </>
    )
}
