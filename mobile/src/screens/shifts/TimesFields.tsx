import type { ShiftTimes } from '@staff/core/time/shiftTimes'
import type { ReactNode } from 'react'
import {
    useWatch,
    type Control,
    type FieldValues,
    type Path,
} from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { FieldProps } from '@/components/form/field'
import { TextField } from '@/components/form/TextField'
import { WhenField } from '@/components/form/WhenField'
import { layout } from '@/components/layout'
import { LengthNote } from './LengthNote'

interface TimesFieldsProps<Values extends FieldValues> {
    readonly control: Control<Values>
    /** Where in the form the times are, when they are not its own fields. */
    readonly at?: string
    readonly onEdited?: (field: keyof ShiftTimes, text: string) => void
}

export function TimesFields<Values extends FieldValues>({
    control,
    at,
    onEdited,
}: TimesFieldsProps<Values>): ReactNode {
    const { t } = useTranslation()
    const pathOf = (name: keyof ShiftTimes): Path<Values> =>
        (at === undefined ? name : `${at}.${name}`) as Path<Values>
    const field = (name: keyof ShiftTimes): FieldProps<Values> => ({
        control,
        name: pathOf(name),
        label: t(`schedule.times.${name}`),
        onEdited: (text) => onEdited?.(name, text),
    })
    const typed: unknown[] = useWatch({
        control,
        name: [
            pathOf('start'),
            pathOf('end'),
            pathOf('breakMin'),
            pathOf('breakStart'),
        ],
    })
    const [start, end, breakMin, breakStart] = typed
    return (
        <>
            <View>
                <View style={styles.pair}>
                    <WhenField
                        {...field('start')}
                        mode="time"
                        style={layout.grow}
                    />
                    <WhenField
                        {...field('end')}
                        mode="time"
                        style={layout.grow}
                    />
                </View>
                <LengthNote times={{ start, end }} />
            </View>
            <View style={styles.pair}>
                <TextField
                    {...field('breakMin')}
                    inputMode="numeric"
                    unit={t('schedule.times.minutes')}
                    style={layout.grow}
                />
                {((Boolean(breakMin) && breakMin !== '0') ||
                    Boolean(breakStart)) && (
                    <WhenField
                        {...field('breakStart')}
                        mode="time"
                        hint={t('schedule.times.breakStartHint')}
                        style={layout.grow}
                    />
                )}
            </View>
        </>
    )
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', gap: 8 } })
