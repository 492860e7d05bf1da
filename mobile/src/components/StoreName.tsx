import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, useTheme } from 'react-native-paper'
import { layout } from './layout'

interface StoreNameProps {
    readonly name: string
}

/** Says which store a screen is about, where there is none to choose. */
export function StoreName({ name }: StoreNameProps): ReactNode {
    const color = useTheme().colors.onSurfaceVariant
    return (
        <View style={[layout.row, styles.line]}>
            <Icon source="store-outline" size={16} color={color} />
            <Text
                variant="labelLarge"
                numberOfLines={1}
                style={[layout.grow, { color }]}
            >
                {name}
            </Text>
        </View>
    )
}

const styles = StyleSheet.create({
    line: { paddingHorizontal: 16, paddingBottom: 4 },
})
