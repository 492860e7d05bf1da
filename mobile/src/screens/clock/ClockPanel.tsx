import type { MyMembership } from '@staff/core/contract/account'
import type { OpenSession } from '@staff/core/contract/home'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { layout } from '@/components/layout'
import { WriteButton } from '@/components/WriteButton'
import { ClockButton } from './ClockButton'
import { ClockDialogs } from './ClockDialogs'
import { useClockFlow } from './useClockFlow'
import { dismissShortcut, useShortcutAsked } from './useClockShortcut'

interface ClockPanelProps {
    readonly post: MyMembership
    readonly session: OpenSession | null
    readonly onForgot: () => void
}

/** The foot of the employee's Home: the large button, and the other ways to clock. */
export function ClockPanel({
    post,
    session,
    onForgot,
}: ClockPanelProps): ReactNode {
    const { t } = useTranslation()
    const flow = useClockFlow()
    const shortcutAsked = useShortcutAsked()
    const { storeId, storeName, qrEnabled } = post
    const kind = session ? 'out' : 'in'
    const isIdle = flow.step.name === 'idle'

    function press(): void {
        flow.start({ kind, storeId })
    }
    function scan(): void {
        flow.close()
        router.push('/employee/scan')
    }
    function forgot(): void {
        flow.close()
        onForgot()
    }

    return (
        <>
            <ClockButton kind={kind} step={flow.step} onPress={press} />
            {(qrEnabled || session) && (
                <View style={layout.wrap}>
                    {qrEnabled && (
                        <WriteButton
                            compact
                            mode="contained-tonal"
                            icon="qrcode-scan"
                            disabled={!isIdle}
                            style={styles.way}
                            onPress={scan}
                        >
                            {t('clock.scan')}
                        </WriteButton>
                    )}
                    {session && (
                        <WriteButton
                            compact
                            disabled={!isIdle}
                            style={styles.way}
                            onPress={forgot}
                        >
                            {t('clock.forgot')}
                        </WriteButton>
                    )}
                </View>
            )}
            <ClockDialogs
                flow={flow}
                onScan={qrEnabled ? scan : undefined}
                onForgot={session ? forgot : undefined}
            />
            {shortcutAsked && (
                <ConfirmDialog
                    title={storeName}
                    confirmLabel={t(`clock.press.${kind}`)}
                    onConfirm={() => {
                        press()
                        return Promise.resolve()
                    }}
                    onClose={dismissShortcut}
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({ way: { flexGrow: 1 } })
