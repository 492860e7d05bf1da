import { Withholding } from '@staff/core/contract/terms'
import { useState, type ReactNode } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { ChoiceField } from '@/components/form/ChoiceField'
import { FieldNote } from '@/components/form/FieldNote'
import { SwitchField } from '@/components/form/SwitchField'
import { TextField } from '@/components/form/TextField'
import { WonField } from '@/components/form/WonField'
import { layout } from '@/components/layout'
import { useSharedWords } from '@/i18n/language'
import type { PayForm } from './payForm'

const SWITCHES = ['pension', 'health', 'employment', 'incomeTax'] as const

interface WithholdingFieldsProps {
    readonly form: PayForm
    readonly isUsuallyInsured: boolean
}

export function WithholdingFields({
    form: { control },
    isUsuallyInsured,
}: WithholdingFieldsProps): ReactNode {
    const { t } = useTranslation()
    const words = useSharedWords()
    const [showsMore, setShowsMore] = useState(false)
    const { errors } = useFormState({ control })
    return (
        <View>
            {SWITCHES.map((kind) => (
                <SwitchField
                    key={kind}
                    control={control}
                    name={`withholding.${kind}`}
                    label={words(`pay.deductions.${kind}`)}
                />
            ))}
            <FieldNote
                hint={[
                    !isUsuallyInsured && t('terms.withholding.under15'),
                    t('terms.withholding.pensionEnds'),
                ]
                    .filter(Boolean)
                    .join(' ')}
            />
            {showsMore || errors.withholding ? (
                <View style={layout.column}>
                    <WonField
                        control={control}
                        name="withholding.reportedPay"
                        label={t('terms.withholding.reportedPay')}
                        hint={t('terms.withholding.reportedPayHint')}
                    />
                    <TextField
                        control={control}
                        name="withholding.dependants"
                        label={t('terms.withholding.dependants')}
                        inputMode="numeric"
                    />
                    <TextField
                        control={control}
                        name="withholding.children"
                        label={t('terms.withholding.children')}
                        inputMode="numeric"
                    />
                    <ChoiceField
                        control={control}
                        name="withholding.taxPercent"
                        label={t('terms.withholding.taxPercent')}
                        choices={[...Withholding.shape.taxPercent.values].map(
                            (value) => ({ value, label: `${value}%` }),
                        )}
                    />
                </View>
            ) : (
                <Button
                    onPress={() => {
                        setShowsMore(true)
                    }}
                >
                    {t('terms.withholding.more')}
                </Button>
            )}
        </View>
    )
}
