import { useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'
import {
    KeyboardAvoidingView,
    ScrollView,
    StyleSheet,
    View,
} from 'react-native'
import { Dialog, Portal } from 'react-native-paper'
import { layout } from './layout'

interface AppDialogProps {
    readonly title: string
    readonly onClose: () => void
    /** Off to stop a stray tap outside from losing what was typed. */
    readonly dismissable?: boolean
    /** A write is under way. It cannot be called back, so the dialog stays to show how it ends. */
    readonly busy?: boolean
    /** Stays in view beside the buttons, however long the content is. */
    readonly notice?: ReactNode
    readonly actions: ReactNode
    readonly children?: ReactNode
}

/** Mount it to show it. It fits a small phone with the keyboard open, and a desktop. */
export function AppDialog({
    title,
    onClose,
    dismissable = true,
    busy = false,
    notice,
    actions,
    children,
}: AppDialogProps): ReactNode {
    // A notice can open another screen on top of this dialog's own.
    if (!useIsFocused()) return null
    return (
        <Portal>
            <KeyboardAvoidingView behavior="padding" style={layout.grow}>
                <View
                    role="dialog"
                    aria-label={title}
                    aria-modal
                    style={layout.grow}
                >
                    <Dialog
                        visible
                        dismissable={dismissable && !busy}
                        dismissableBackButton={!busy}
                        onDismiss={onClose}
                        style={styles.dialog}
                    >
                        <Dialog.Title style={styles.title}>
                            {title}
                        </Dialog.Title>
                        <ScrollView
                            keyboardShouldPersistTaps="handled"
                            contentContainerStyle={styles.content}
                        >
                            {children}
                        </ScrollView>
                        <View style={styles.notice}>{notice}</View>
                        <Dialog.Actions style={styles.actions}>
                            <View style={[layout.actions, layout.grow]}>
                                {actions}
                            </View>
                        </Dialog.Actions>
                    </Dialog>
                </View>
            </KeyboardAvoidingView>
        </Portal>
    )
}

const styles = StyleSheet.create({
    dialog: {
        width: '90%',
        maxWidth: 480,
        // On iOS, Paper gives this to an inner view, where any less than the whole cuts off the last line.
        maxHeight: '100%',
        marginVertical: 0,
        alignSelf: 'center',
        marginHorizontal: 0,
    },
    title: { fontSize: 20, lineHeight: 28 },
    content: { paddingHorizontal: 24, paddingBottom: 8, gap: 12 },
    notice: { paddingHorizontal: 24 },
    actions: { paddingTop: 8, paddingBottom: 16, flexGrow: 0 },
})
