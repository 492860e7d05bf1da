import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card, Text, useTheme } from 'react-native-paper'
import { layout } from './layout'

/** A role of the theme, never a colour of one's own. */
export type Tone =
    | 'onSurface'
    | 'onSurfaceVariant'
    | 'primary'
    | 'secondary'
    | 'tertiary'
    | 'error'

export interface Figure {
    readonly label: string
    readonly value: string
    readonly tone?: Tone
}

interface SummaryCardProps {
    readonly figures: readonly [Figure, Figure, Figure]
    readonly status?: string
    readonly statusTone?: Tone
    readonly children?: ReactNode
}

/** Three amounts in the millions have to fit across a 360-point phone. */
function variantFor(
    figures: readonly Figure[],
): 'titleLarge' | 'titleMedium' | 'titleSmall' {
    const longest = Math.max(...figures.map(({ value }) => value.length))
    if (longest <= 6) return 'titleLarge'
    return longest <= 10 ? 'titleMedium' : 'titleSmall'
}

export function SummaryCard({
    figures,
    status,
    statusTone = 'onSurfaceVariant',
    children,
}: SummaryCardProps): ReactNode {
    const { colors } = useTheme()
    return (
        <Card style={layout.card}>
            <View style={styles.content}>
                <View style={styles.figures}>
                    {figures.map(({ label, value, tone = 'onSurface' }) => (
                        <View key={label} accessible style={styles.figure}>
                            <Text
                                variant="labelMedium"
                                style={[
                                    layout.centered,
                                    { color: colors.onSurfaceVariant },
                                ]}
                            >
                                {label}
                            </Text>
                            <Text
                                variant={variantFor(figures)}
                                style={[
                                    layout.figure,
                                    layout.centered,
                                    { color: colors[tone] },
                                ]}
                            >
                                {value}
                            </Text>
                        </View>
                    ))}
                </View>
                {status !== undefined && (
                    <Text
                        variant="titleSmall"
                        style={[layout.centered, { color: colors[statusTone] }]}
                    >
                        {status}
                    </Text>
                )}
                {children}
            </View>
        </Card>
    )
}

const styles = StyleSheet.create({
    content: { paddingVertical: 16, paddingHorizontal: 8, gap: 10 },
    figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
    figure: { flexGrow: 1, minWidth: '30%', alignItems: 'center', gap: 2 },
})
