import {
    getMaterialColors,
    isDynamicColorAvailable,
} from '@expo/ui/jetpack-compose'
import type { MD3Theme } from 'react-native-paper'

/** Material You: the palette that Android draws from the wallpaper. */
export function withSystemColors(theme: MD3Theme): MD3Theme {
    // Before Android 12 there is none, and the library answers with Material's own purple.
    if (!isDynamicColorAvailable) return theme
    const system = getMaterialColors({ scheme: theme.dark ? 'dark' : 'light' })
    const elevation = {
        ...theme.colors.elevation,
        level1: system.surfaceContainerLow,
        level2: system.surfaceContainer,
        level3: system.surfaceContainerHigh,
    }
    return { ...theme, colors: { ...theme.colors, ...system, elevation } }
}
