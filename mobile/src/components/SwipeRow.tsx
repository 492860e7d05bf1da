import { useState, type ReactNode } from 'react'
import { Animated, StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { Icon, useTheme } from 'react-native-paper'
import { useOffline } from '@/state/connection'
import { IconButton } from './IconButton'
import { layout } from './layout'

export interface RowAction {
    readonly icon: string
    /** Names the action and its object, for screen readers. */
    readonly label: string
    /** Asks for confirmation itself, if the action needs one. */
    readonly onAction: () => void
}

interface SwipeRowProps {
    /** By a swipe to the right. */
    readonly change?: RowAction
    /** By a swipe to the left. */
    readonly remove?: RowAction
    /** Off where the same actions are on show beside the row. */
    readonly withButtons?: boolean
    readonly children: ReactNode
}

const REACH = 72

/** A row with write actions, each by a swipe or by a button at its end. */
export function SwipeRow({
    change,
    remove,
    withButtons = true,
    children,
}: SwipeRowProps): ReactNode {
    const { colors } = useTheme()
    const offline = useOffline()
    const [translateX] = useState(() => new Animated.Value(0))
    const [isSwiping, setSwiping] = useState(false)
    const [swipes, setSwipes] = useState(0)
    // It starts sooner than the swipe that turns a period, so a row wins over its page.
    const swipe = Gesture.Pan()
        .runOnJS(true)
        .enabled(!offline && (change ?? remove) !== undefined)
        .activeOffsetX([-12, 12])
        .failOffsetY([-12, 12])
        .onStart(() => {
            setSwiping(true)
        })
        .onUpdate(({ translationX }) => {
            translateX.setValue(
                Math.max(
                    remove ? -REACH : 0,
                    Math.min(change ? REACH : 0, translationX),
                ),
            )
        })
        .onEnd(({ translationX }, isDone) => {
            // A browser ends a drag of the mouse with a click, which must find the row that it began on gone.
            setSwipes(swipes + 1)
            if (isDone && Math.abs(translationX) >= REACH)
                (translationX > 0 ? change : remove)?.onAction()
            Animated.timing(translateX, {
                toValue: 0,
                duration: 150,
                useNativeDriver: false,
            }).start(() => {
                setSwiping(false)
            })
        })
    const behind = (
        action: RowAction | undefined,
        backgroundColor: string,
        color: string,
    ): ReactNode => (
        <View style={[styles.behind, { backgroundColor }]}>
            {action && <Icon source={action.icon} size={24} color={color} />}
        </View>
    )
    return (
        <GestureDetector gesture={swipe} touchAction="pan-y">
            <View collapsable={false} style={styles.frame}>
                {isSwiping && (
                    <View style={[StyleSheet.absoluteFill, styles.ends]}>
                        {behind(
                            change,
                            colors.primaryContainer,
                            colors.onPrimaryContainer,
                        )}
                        {behind(
                            remove,
                            colors.errorContainer,
                            colors.onErrorContainer,
                        )}
                    </View>
                )}
                <Animated.View
                    style={[
                        styles.row,
                        {
                            backgroundColor: colors.background,
                            transform: [{ translateX }],
                        },
                    ]}
                >
                    <View key={swipes} style={layout.grow}>
                        {children}
                    </View>
                    {withButtons &&
                        [change, remove].map(
                            (action) =>
                                action && (
                                    <IconButton
                                        key={action.icon}
                                        icon={action.icon}
                                        accessibilityLabel={action.label}
                                        disabled={offline}
                                        onPress={action.onAction}
                                    />
                                ),
                        )}
                </Animated.View>
            </View>
        </GestureDetector>
    )
}

const styles = StyleSheet.create({
    frame: { overflow: 'hidden' },
    row: { flexDirection: 'row', alignItems: 'center' },
    ends: { flexDirection: 'row', justifyContent: 'space-between' },
    behind: { width: REACH, alignItems: 'center', justifyContent: 'center' },
})
