import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { useEffect, type ReactNode } from 'react'
import { useColorScheme } from 'react-native'
import { PaperProvider } from 'react-native-paper'
import { withSystemColors } from '@/services/systemColors'
import { usePreferences } from '@/state/preferences'
import { darkTheme, lightTheme } from './themes'

interface ThemedProps {
    readonly children: ReactNode
}

export function Themed({ children }: ThemedProps): ReactNode {
    const system = useColorScheme()
    const chosen = usePreferences((preferences) => preferences.theme)
    const dark = (chosen === 'auto' ? system : chosen) === 'dark'
    const theme = withSystemColors(dark ? darkTheme : lightTheme)
    const { background, surface } = theme.colors
    const navigation = dark ? DarkTheme : DefaultTheme

    useEffect(() => {
        void setBackgroundColorAsync(background)
    }, [background])

    return (
        <PaperProvider theme={theme}>
            <StatusBar style={dark ? 'light' : 'dark'} />
            <ThemeProvider
                value={{
                    ...navigation,
                    colors: { ...navigation.colors, background, card: surface },
                }}
            >
                {children}
            </ThemeProvider>
        </PaperProvider>
    )
}
