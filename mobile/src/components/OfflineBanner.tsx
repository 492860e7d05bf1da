import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, useTheme } from 'react-native-paper'
import { useOffline } from '@/state/connection'
import { layout } from './layout'

export function OfflineBanner(): ReactNode {
    const { t } = useTranslation()
    const { colors } = useTheme()
    if (!useOffline()) return null
    return (
        <View
            role="alert"
            style={[
                layout.row,
                styles.banner,
                { backgroundColor: colors.inverseSurface },
            ]}
        >
            <Icon
                source="cloud-off-outline"
                size={18}
                color={colors.inverseOnSurface}
            />
            <Text
                variant="labelLarge"
                style={[layout.grow, { color: colors.inverseOnSurface }]}
            >
                {t('common.offline')}
            </Text>
        </View>
    )
}

const styles = StyleSheet.create({
    banner: { paddingHorizontal: 16, paddingVertical: 8 },
})
