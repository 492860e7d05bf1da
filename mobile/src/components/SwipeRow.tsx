import { useRef, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Swipeable, {
    type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable'
import { Icon, IconButton, useTheme } from 'react-native-paper'
import { useOffline } from '@/state/connection'
import { layout } from './layout'

interface SwipeRowProps {
    readonly icon: string
    /** Names the action and its object, for screen readers. */
    readonly label: string
    /** Asks for confirmation itself, if the action needs one. */
    readonly onAction: () => void
    readonly children: ReactNode
}

/** A row with one write action, by a swipe to the left or by the button at its end. */
export function SwipeRow({
    icon,
    label,
    onAction,
    children,
}: SwipeRowProps): ReactNode {
    const { colors } = useTheme()
    const offline = useOffline()
    const row = useRef<SwipeableMethods>(null)
    return (
        <Swipeable
            ref={row}
            enabled={!offline}
            onSwipeableOpen={() => {
                row.current?.close()
                onAction()
            }}
            renderRightActions={() => (
                <View
                    style={[
                        styles.behind,
                        { backgroundColor: colors.errorContainer },
                    ]}
                >
                    <Icon
                        source={icon}
                        size={24}
                        color={colors.onErrorContainer}
                    />
                </View>
            )}
        >
            <View style={[styles.row, { backgroundColor: colors.background }]}>
                <View style={layout.grow}>{children}</View>
                <IconButton
                    icon={icon}
                    accessibilityLabel={label}
                    disabled={offline}
                    onPress={onAction}
                />
            </View>
        </Swipeable>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    behind: { width: 80, alignItems: 'center', justifyContent: 'center' },
})
