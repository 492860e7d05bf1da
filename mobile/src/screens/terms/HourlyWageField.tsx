import { PayInput } from '@staff/core/contract/terms'
import { withoutWeeklyHolidayPay } from '@staff/core/staff/payTerms'
import { useState, type ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { WonField } from '@/components/form/WonField'
import type { PayForm } from './payForm'

interface HourlyWageFieldProps {
    readonly form: PayForm
}

/** It can take the weekly holiday pay out of a wage that includes it, or that would be paid twice. */
export function HourlyWageField({
    form: { control, setValue },
}: HourlyWageFieldProps): ReactNode {
    const { t } = useTranslation()
    const wage = PayInput.shape.hourlyWage.safeParse(
        useWatch({ control, name: 'hourlyWage' }),
    ).data
    const [inclusive, setInclusive] = useState<number>()
    const isSplit = inclusive !== undefined
    return (
        <View>
            <WonField
                control={control}
                name="hourlyWage"
                label={t('terms.hourlyWage')}
                hint={
                    isSplit
                        ? t('terms.inclusive.split', {
                              inclusive,
                              wage: withoutWeeklyHolidayPay(inclusive),
                          })
                        : undefined
                }
                onEdited={() => {
                    setInclusive(undefined)
                }}
            />
            {typeof wage === 'number' && (
                <Button
                    compact
                    onPress={() => {
                        setInclusive(isSplit ? undefined : wage)
                        setValue(
                            'hourlyWage',
                            inclusive ?? withoutWeeklyHolidayPay(wage),
                            { shouldDirty: true },
                        )
                    }}
                >
                    {t(isSplit ? 'common.undo' : 'terms.inclusive.ask')}
                </Button>
            )}
        </View>
    )
}
