import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { MONDAY_FIRST } from '@/components/form/WeekdayField'
import { Fact } from '@/components/Fact'
import { useFormats } from '@/i18n/language'

interface WorkdaysProps {
    readonly weekdays: readonly number[]
}

/** The seven days of the week, with the fixed workdays filled in. */
export function Workdays({ weekdays }: WorkdaysProps): ReactNode {
    const { t } = useTranslation()
    const format = useFormats()
    const { colors } = useTheme()
    const label = t('staff.fixedWeekdays')
    if (weekdays.length === 0)
        return <Fact label={label} value={t('staff.none')} />
    const names = MONDAY_FIRST.filter((day) => weekdays.includes(day)).map(
        format.weekday,
    )
    return (
        <View
            accessible
            role="img"
            aria-label={`${label}: ${names.join(', ')}`}
            style={styles.box}
        >
            <Text
                variant="bodyMedium"
                style={{ color: colors.onSurfaceVariant }}
            >
                {label}
            </Text>
            <View style={styles.week}>
                {MONDAY_FIRST.map((day) => {
                    const works = weekdays.includes(day)
                    return (
                        <View
                            key={day}
                            style={[
                                styles.day,
                                works && { backgroundColor: colors.primary },
                            ]}
                        >
                            <Text
                                variant="labelLarge"
                                style={{
                                    color: works
                                        ? colors.onPrimary
                                        : colors.onSurfaceVariant,
                                }}
                            >
                                {format.weekday(day)}
                            </Text>
                        </View>
                    )
                })}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    box: { paddingHorizontal: 16, paddingVertical: 6, gap: 6 },
    week: { flexDirection: 'row', gap: 4, maxWidth: 400 },
    day: {
        flex: 1,
        alignItems: 'center',
        paddingVertical: 6,
        borderRadius: 16,
    },
})
