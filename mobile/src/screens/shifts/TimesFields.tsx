import type { ReactNode } from 'react'
import type { Control, FieldValues, Path } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { FieldNote } from '@/components/form/FieldNote'
import { TextField } from '@/components/form/TextField'
import { WhenField } from '@/components/form/WhenField'
import { layout } from '@/components/layout'

interface Times extends FieldValues {
    start: string
    end: string
    breakMin?: number | string
}

interface TimesFieldsProps<Values extends Times> {
    readonly control: Control<Values>
}

export function TimesFields<Values extends Times>({
    control,
}: TimesFieldsProps<Values>): ReactNode {
    const { t } = useTranslation()
    return (
        <>
            <View>
                <View style={styles.pair}>
                    {(['start', 'end'] as const).map((name) => (
                        <WhenField
                            key={name}
                            control={control}
                            name={name as Path<Values>}
                            mode="time"
                            label={t(`schedule.times.${name}`)}
                            style={layout.grow}
                        />
                    ))}
                </View>
                <FieldNote hint={t('schedule.times.overnight')} />
            </View>
            <TextField
                control={control}
                name={'breakMin' as Path<Values>}
                label={t('schedule.times.breakMin')}
                inputMode="numeric"
                unit={t('schedule.times.minutes')}
            />
        </>
    )
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', gap: 8 } })
