import { monthOf } from '@staff/core/time/seoul'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { Button } from './Button'
import { IconButton } from './IconButton'
import { useFormats } from '@/i18n/language'
import type { Period } from '@/state/usePeriod'
import { layout } from './layout'
import { SwipeToPage } from './SwipeToPage'

interface PeriodHeaderProps {
    readonly period: Period
}

export function PeriodHeader({ period }: PeriodHeaderProps): ReactNode {
    const { t } = useTranslation()
    const format = useFormats()
    const { unit, first } = period
    const title = {
        day: format.day(first),
        week: format.week(first),
        month: format.month(monthOf(first)),
    }[unit]
    return (
        <SwipeToPage period={period}>
            <View style={styles.header}>
                <IconButton
                    icon="chevron-left"
                    accessibilityLabel={t(`common.previous.${unit}`)}
                    onPress={() => {
                        period.step(-1)
                    }}
                />
                <Text
                    role="heading"
                    variant="titleMedium"
                    style={[layout.grow, layout.centered]}
                >
                    {title}
                </Text>
                <IconButton
                    icon="chevron-right"
                    accessibilityLabel={t(`common.next.${unit}`)}
                    onPress={() => {
                        period.step(1)
                    }}
                />
                <Button
                    compact
                    mode="contained-tonal"
                    disabled={period.isCurrent}
                    onPress={() => {
                        period.show(null)
                    }}
                    labelStyle={styles.current}
                >
                    {t(`common.current.${unit}`)}
                </Button>
            </View>
        </SwipeToPage>
    )
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: 4,
        paddingRight: 16,
        paddingVertical: 4,
    },

    current: { marginHorizontal: 14 },
})
