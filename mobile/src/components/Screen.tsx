import { useIsFocused, useNavigation } from 'expo-router'
import { DrawerActions } from 'expo-router/react-navigation'
import { useEffect, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import {
    KeyboardAvoidingView,
    ScrollView,
    StyleSheet,
    View,
} from 'react-native'
import { Appbar, useTheme } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { InboxButton } from './InboxButton'
import { useSnackbar } from '@/state/snackbar'
import { goBack } from '@/utils/goBack'
import { layout, ONE_LINE_TEXT_SCALE } from './layout'
import { OfflineBanner } from './OfflineBanner'

const BOTTOM_BAR_HEIGHT = 80

export interface ScreenProps {
    readonly title: string
    /** `tab` has the menu and the inbox, `page` a back arrow, `root` neither. */
    readonly kind?: 'tab' | 'page' | 'root'
    /** Appbar actions. */
    readonly actions?: ReactNode
    /** Stays put under the app bar: a period header, a store switcher. */
    readonly header?: ReactNode
    /** Stays put at the foot: the screen's main button. */
    readonly footer?: ReactNode
    /** Off when the children scroll by themselves, as a FlatList does. */
    readonly scroll?: boolean
    readonly children?: ReactNode
}

export function Screen({
    title,
    kind = 'page',
    actions,
    header,
    footer,
    scroll = true,
    children,
}: ScreenProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const navigation = useNavigation()
    const insets = useSafeAreaInsets()
    // Under a tab, the bottom bar keeps clear of the home indicator.
    const paddingBottom = kind === 'tab' ? 0 : insets.bottom

    const isFocused = useIsFocused()
    const [footerHeight, setFooterHeight] = useState(0)
    const clearance =
        (kind === 'tab' ? BOTTOM_BAR_HEIGHT : 0) + (footer ? footerHeight : 0)
    useEffect(() => {
        if (isFocused) useSnackbar.setState({ clearance })
    }, [isFocused, clearance])

    return (
        <View
            style={[
                layout.grow,
                { backgroundColor: colors.background, paddingBottom },
            ]}
        >
            <Appbar.Header mode="small">
                {kind === 'tab' && (
                    <Appbar.Action
                        style={layout.thumb}
                        icon="menu"
                        isLeading
                        accessibilityLabel={t('common.menu')}
                        onPress={() => {
                            navigation.dispatch(DrawerActions.openDrawer())
                        }}
                    />
                )}
                {kind === 'page' && (
                    <Appbar.BackAction
                        style={layout.thumb}
                        accessibilityLabel={t('common.back')}
                        onPress={goBack}
                    />
                )}
                <Appbar.Content
                    title={title}
                    titleMaxFontSizeMultiplier={ONE_LINE_TEXT_SCALE}
                />
                {actions}
                {kind === 'tab' && <InboxButton />}
            </Appbar.Header>
            <OfflineBanner />
            <KeyboardAvoidingView behavior="padding" style={layout.grow}>
                {header && <View style={styles.readable}>{header}</View>}
                {scroll ? (
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={[
                            styles.readable,
                            styles.scrolled,
                        ]}
                    >
                        {children}
                    </ScrollView>
                ) : (
                    <View style={[styles.readable, layout.grow]}>
                        {children}
                    </View>
                )}
                {footer && (
                    <View
                        style={[styles.readable, styles.footer]}
                        onLayout={({ nativeEvent }) => {
                            setFooterHeight(nativeEvent.layout.height)
                        }}
                    >
                        {footer}
                    </View>
                )}
            </KeyboardAvoidingView>
        </View>
    )
}

const styles = StyleSheet.create({
    readable: { width: '100%', maxWidth: 760, alignSelf: 'center' },
    scrolled: { flexGrow: 1, paddingBottom: 24 },
    footer: { paddingHorizontal: 16, paddingVertical: 12, gap: 8 },
})
