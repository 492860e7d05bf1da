import { useFieldArray } from 'react-hook-form'
import { MAX_ALLOWANCES } from '@staff/core/contract/terms'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { SwitchField } from '@/components/form/SwitchField'
import { TextField } from '@/components/form/TextField'
import { WonField } from '@/components/form/WonField'
import { IconButton } from '@/components/IconButton'
import { layout } from '@/components/layout'
import type { PayForm } from './payForm'

interface AllowanceFieldsProps {
    readonly form: PayForm
}

export function AllowanceFields({
    form: { control },
}: AllowanceFieldsProps): ReactNode {
    const { t } = useTranslation()
    const { fields, append, remove } = useFieldArray({
        control,
        name: 'allowances',
    })
    return (
        <>
            {fields.map(({ id }, index) => (
                <View key={id} style={layout.column}>
                    <View style={layout.row}>
                        <TextField
                            control={control}
                            name={`allowances.${index}.name`}
                            label={t('terms.allowance.name')}
                            style={layout.grow}
                        />
                        <IconButton
                            icon="delete-outline"
                            accessibilityLabel={t('terms.allowance.remove')}
                            onPress={() => {
                                remove(index)
                            }}
                        />
                    </View>
                    <WonField
                        control={control}
                        name={`allowances.${index}.amount`}
                        label={t('terms.allowance.amount')}
                    />
                    <SwitchField
                        control={control}
                        name={`allowances.${index}.meal`}
                        label={t('terms.allowance.meal')}
                    />
                </View>
            ))}
            {fields.length < MAX_ALLOWANCES && (
                <Button
                    icon="plus"
                    onPress={() => {
                        append({ name: '', amount: '', meal: false })
                    }}
                >
                    {t('terms.allowance.add')}
                </Button>
            )}
        </>
    )
}
