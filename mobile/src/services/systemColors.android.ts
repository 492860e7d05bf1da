import { getMaterialColors } from '@expo/ui/jetpack-compose'
import type { MD3Theme } from 'react-native-paper'

/** Material You: the palette that Android draws from the wallpaper. */
export function withSystemColors(theme: MD3Theme): MD3Theme {
    const system = getMaterialColors({ scheme: theme.dark ? 'dark' : 'light' })
    const elevation = {
        ...theme.colors.elevation,
        level1: system.surfaceContainerLow,
        level2: system.surfaceContainer,
        level3: system.surfaceContainerHigh,
    }
    return { ...theme, colors: { ...theme.colors, ...system, elevation } }
}
