import type { ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import type { Period } from '@/state/usePeriod'

const SWIPE_DISTANCE = 60

interface SwipeToPageProps {
    readonly period: Period
    readonly style?: StyleProp<ViewStyle>
    readonly children: ReactNode
}

/** A sideways swipe over the children turns to the next or the previous period. */
export function SwipeToPage({
    period,
    style,
    children,
}: SwipeToPageProps): ReactNode {
    const swipe = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-20, 20])
        .failOffsetY([-15, 15])
        .onEnd(({ translationX }) => {
            if (Math.abs(translationX) > SWIPE_DISTANCE)
                period.step(-Math.sign(translationX))
        })
    return (
        <GestureDetector gesture={swipe} touchAction="pan-y">
            <View collapsable={false} style={style}>
                {children}
            </View>
        </GestureDetector>
    )
}
