import type { MonthSales } from '@staff/core/contract/sales'
import type { Day } from '@staff/core/time/seoul'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import Svg, { Line } from 'react-native-svg'
import { layout, ONE_LINE_TEXT_SCALE } from '@/components/layout'

const HEIGHT = 110
/** The share of a day's width that its bar takes. */
const BAR = 0.7
const TICKS = [1, 8, 15, 22, 28]

interface SalesChartProps {
    /** Every day of the month, so that one with no entry shows as a gap. */
    readonly days: readonly Day[]
    readonly sales: MonthSales['byDate']
}

/** Net sales by date. A day is one unit wide, and the drawing stretches to the screen. */
export function SalesChart({ days, sales }: SalesChartProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const nets = sales.map(({ net }) => net)
    const highest = Math.max(...nets)
    const top = Math.max(highest, 1)
    const scale = (HEIGHT - 1) / (top - Math.min(...nets, 0))
    const zero = top * scale
    const middleOf = (dayOfMonth: number): `${number}%` =>
        `${(100 * (dayOfMonth - 0.5)) / days.length}%`
    const caption = t('sales.chart', { highest })
    const quiet = { color: colors.onSurfaceVariant }
    return (
        <View accessible role="img" aria-label={caption} style={styles.chart}>
            <Text variant="bodySmall" style={quiet}>
                {caption}
            </Text>
            <Svg
                width="100%"
                height={HEIGHT}
                viewBox={`0 0 ${days.length} ${HEIGHT}`}
                preserveAspectRatio="none"
            >
                {sales.map(({ date, net }) => {
                    const x = days.indexOf(date) + 0.5
                    return (
                        <Line
                            key={date}
                            x1={x}
                            x2={x}
                            y1={zero}
                            y2={zero - net * scale}
                            strokeWidth={BAR}
                            stroke={net < 0 ? colors.error : colors.primary}
                        />
                    )
                })}
                <Line
                    x1={0}
                    x2={days.length}
                    y1={zero}
                    y2={zero}
                    stroke={colors.outline}
                />
            </Svg>
            <View style={styles.axis}>
                {TICKS.map((tick) => (
                    <Text
                        key={tick}
                        maxFontSizeMultiplier={ONE_LINE_TEXT_SCALE}
                        variant="labelSmall"
                        style={[
                            layout.centered,
                            styles.tick,
                            quiet,
                            { left: middleOf(tick) },
                        ]}
                    >
                        {tick}
                    </Text>
                ))}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    chart: { paddingHorizontal: 8, gap: 4 },
    axis: { height: 16 },
    tick: { position: 'absolute', width: 32, marginLeft: -16 },
})
