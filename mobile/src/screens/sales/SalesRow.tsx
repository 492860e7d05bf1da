import type { SalesFigures } from '@staff/core/contract/sales'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import { layout } from '@/components/layout'
import { useFormats } from '@/i18n/language'

interface SalesRowProps {
    readonly title: string
    /** None for a day that has no entry. */
    readonly figures?: SalesFigures
    readonly onPress: () => void
}

export function SalesRow({
    title,
    figures,
    onPress,
}: SalesRowProps): ReactNode {
    const { t } = useTranslation()
    const format = useFormats()
    const quiet = { color: useTheme().colors.onSurfaceVariant }
    return (
        <TouchableRipple role="button" onPress={onPress}>
            <View style={[layout.row, styles.row]}>
                <Text variant="bodyLarge" numberOfLines={2} style={layout.grow}>
                    {title}
                </Text>
                {figures ? (
                    <View style={styles.amounts}>
                        <Text variant="titleMedium" style={layout.figure}>
                            {format.won(figures.net)}
                        </Text>
                        <Text
                            variant="bodySmall"
                            style={[layout.figure, quiet]}
                        >
                            {t('sales.ofGross', { gross: figures.gross })}
                        </Text>
                    </View>
                ) : (
                    <Text variant="bodyMedium" style={quiet}>
                        {t('sales.notEntered')}
                    </Text>
                )}
            </View>
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    row: { minHeight: 56, paddingHorizontal: 16, paddingVertical: 6 },
    amounts: { alignItems: 'flex-end' },
})
