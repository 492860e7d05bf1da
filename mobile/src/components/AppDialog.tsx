import type { ReactNode } from 'react'
import {
    KeyboardAvoidingView,
    ScrollView,
    StyleSheet,
    View,
} from 'react-native'
import { Dialog, Portal } from 'react-native-paper'
import { Callout } from './Callout'
import { layout } from './layout'

interface AppDialogProps {
    readonly title: string
    readonly onClose: () => void
    /** Off to stop a stray tap outside from losing what was typed. */
    readonly dismissable?: boolean
    /** Stays in view beside the buttons, however long the content is. */
    readonly failure?: string | null
    readonly actions: ReactNode
    readonly children?: ReactNode
}

/** Mount it to show it. It fits a small phone with the keyboard open, and a desktop. */
export function AppDialog({
    title,
    onClose,
    dismissable = true,
    failure,
    actions,
    children,
}: AppDialogProps): ReactNode {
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
                        dismissable={dismissable}
                        dismissableBackButton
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
                        {failure ? (
                            <View style={styles.content}>
                                <Callout tone="error" text={failure} />
                            </View>
                        ) : null}
                        <Dialog.Actions style={styles.actions}>
                            <View style={[layout.wrap, styles.buttons]}>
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
        maxHeight: '92%',
        alignSelf: 'center',
        marginHorizontal: 0,
    },
    title: { fontSize: 20, lineHeight: 28 },
    content: { paddingHorizontal: 24, paddingBottom: 8, gap: 12 },
    actions: { paddingTop: 8, paddingBottom: 16, flexGrow: 0 },
    buttons: { flex: 1, justifyContent: 'flex-end' },
})
