import { AgreedDayInput } from '@staff/core/contract/terms'
import { uncappedWeekMinutes } from '@staff/core/staff/agreedWeek'
import { useState, type ReactNode } from 'react'
import { useFormState, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from 'react-native-paper'
import { z } from 'zod'
import { useRead } from '@/api/useRead'
import { Chips } from '@/components/Chips'
import { FieldNote } from '@/components/form/FieldNote'
import { MONDAY_FIRST } from '@/components/form/WeekdayField'
import { layout } from '@/components/layout'
import { SectionTitle } from '@/components/SectionTitle'
import { SwitchRow } from '@/components/SwitchRow'
import { useFormats } from '@/i18n/language'
import { TimesFields } from '@/screens/shifts/TimesFields'
import type { PayForm } from './payForm'

type TypedDay = z.input<typeof AgreedDayInput>
type TypedTimes = Omit<TypedDay, 'weekday'>

const VARIES = -1
const NO_TIMES: TypedTimes = { start: '', end: '', breakMin: 0, breakStart: '' }

const timesOf = ({
    start,
    end,
    breakMin,
    breakStart,
}: TypedTimes): TypedTimes => ({
    start,
    end,
    breakMin,
    breakStart: breakStart ?? '',
})

const haveSameTimes = (a: TypedTimes, b: TypedTimes): boolean =>
    JSON.stringify(timesOf(a)) === JSON.stringify(timesOf(b))

interface AgreedWeekFieldProps {
    readonly form: PayForm
    readonly storeId: string
}

/** The weekdays and their times. One set of times serves every day, unless the owner asks for more. */
export function AgreedWeekField({
    form: { control, setValue },
    storeId,
}: AgreedWeekFieldProps): ReactNode {
    const { t } = useTranslation()
    const format = useFormats()
    const types = useRead('listShiftTypes', { storeId }).data ?? []
    const week = useWatch({ control, name: 'agreedWeek' })
    const { isSubmitted } = useFormState({ control })
    const days = week ?? []
    const [first] = days
    const [byDay, setByDay] = useState(
        first !== undefined && days.some((day) => !haveSameTimes(day, first)),
    )
    const parsed = z.array(AgreedDayInput).safeParse(days).data

    function setDays(next: TypedDay[]): void {
        setValue('agreedWeek', next, {
            shouldDirty: true,
            shouldValidate: isSubmitted,
        })
    }
    function setEveryDay(times: Partial<TypedTimes>): void {
        setDays(days.map((day) => ({ ...day, ...times })))
    }
    function toggle(pressed: number): void {
        if (pressed === VARIES) {
            setDays([])
            return
        }
        setDays(
            MONDAY_FIRST.flatMap((weekday) => {
                const held = days.find((day) => day.weekday === weekday)
                if (weekday !== pressed) return held ? [held] : []
                return held ? [] : [{ ...timesOf(first ?? NO_TIMES), weekday }]
            }),
        )
    }

    return (
        <View
            role="group"
            aria-label={t('terms.week.title')}
            style={layout.column}
        >
            <Text variant="labelLarge">{t('terms.week.title')}</Text>
            <Chips
                choices={[
                    ...MONDAY_FIRST.map((value) => ({
                        value,
                        label: format.weekday(value),
                    })),
                    { value: VARIES, label: t('terms.week.varies') },
                ]}
                selected={
                    week?.length === 0
                        ? [VARIES]
                        : days.map(({ weekday }) => weekday)
                }
                onPress={toggle}
            />
            {first && !byDay && (
                <>
                    <Chips
                        choices={types.map((type, value) => ({
                            value,
                            label: `${type.name} ${type.start}–${type.end}`,
                        }))}
                        selected={[
                            types.findIndex((type) =>
                                haveSameTimes(type, first),
                            ),
                        ]}
                        onPress={(index) => {
                            setEveryDay(timesOf(types[index] ?? first))
                        }}
                    />
                    <TimesFields
                        control={control}
                        at="agreedWeek.0"
                        onEdited={(name, text) => {
                            setEveryDay({ [name]: text })
                        }}
                    />
                </>
            )}
            {byDay &&
                days.map(({ weekday }, index) => (
                    <View
                        key={`${index}${weekday}`}
                        role="group"
                        aria-label={format.weekday(weekday)}
                        style={layout.column}
                    >
                        <SectionTitle flush title={format.weekday(weekday)} />
                        <TimesFields
                            control={control}
                            at={`agreedWeek.${index}`}
                        />
                    </View>
                ))}
            {first && days.length > 1 && (
                <SwitchRow
                    label={t('terms.week.byDay')}
                    value={byDay}
                    onChange={(value) => {
                        setByDay(value)
                        if (!value) setEveryDay(timesOf(first))
                    }}
                />
            )}
            <FieldNote
                hint={
                    first && parsed
                        ? t('terms.week.total', {
                              minutes: uncappedWeekMinutes({
                                  agreedWeek: parsed,
                              }),
                          })
                        : t('terms.week.hint')
                }
            />
        </View>
    )
}
