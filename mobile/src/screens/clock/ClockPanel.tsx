import type { MyMembership } from '@staff/core/contract/account'
import type { OpenSession } from '@staff/core/contract/home'
import { SECOND } from '@staff/core/time/seoul'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { layout } from '@/components/layout'
import { WriteButton } from '@/components/WriteButton'
import { useEmployments } from '@/context/me'
import { serverNow } from '@/state/connection'
import { report } from '@/state/snackbar'
import { useNow } from '@/state/useNow'
import { ClockButton } from './ClockButton'
import { ClockDialogs } from './ClockDialogs'
import { ForgotDialog } from './ForgotDialog'
import { noteFailedPress } from './sendPress'
import { useClockFlow } from './useClockFlow'
import { dismissShortcut, useShortcutAsked } from './useClockShortcut'

interface ClockPanelProps {
    /** Where a clock-in would go; none if the worker cannot clock in at the store on show. */
    readonly workplace: MyMembership | undefined
    readonly session: OpenSession | null
}

/** The foot of the employee's Home: the large button, and the other ways to clock. */
export function ClockPanel({ workplace, session }: ClockPanelProps): ReactNode {
    const { t } = useTranslation()
    const now = useNow(15 * SECOND)
    const due = session ? 'out' : 'in'
    const flow = useClockFlow(due)
    const shortcutAsked = useShortcutAsked()
    const [asking, setAsking] = useState<{
        session: OpenSession
        isArriving: boolean
    }>()
    const workingAt = useEmployments().find(
        ({ storeId }) => storeId === session?.storeId,
    )
    const place = workingAt ?? workplace
    if (!place) return null

    const { storeId, storeName, qrEnabled } = place
    const mayBeArriving =
        session !== null &&
        workplace !== undefined &&
        now >= session.newArrivalFrom
    const kind = mayBeArriving && now > session.overdueAt ? 'in' : due
    const isIdle = flow.step.name === 'idle'

    function press(): void {
        if (mayBeArriving) setAsking({ session, isArriving: true })
        else flow.start({ kind, storeId })
    }
    function scan(): void {
        flow.close()
        router.push('/employee/scan')
    }
    function forgot(): void {
        flow.close()
        if (session) setAsking({ session, isArriving: false })
    }

    return (
        <>
            <ClockButton
                kind={kind}
                step={flow.step}
                onPress={press}
                onPressOffline={() => {
                    noteFailedPress({ kind, storeId }, serverNow())
                    report(t('clock.timeNoted'))
                }}
            />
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
            {asking && (
                <ForgotDialog
                    session={asking.session}
                    arrival={
                        asking.isArriving && workplace
                            ? {
                                  clockIn: () => {
                                      flow.start({
                                          kind: 'in',
                                          storeId: workplace.storeId,
                                      })
                                  },
                                  stillAtWork: () => {
                                      flow.start({ kind: 'out', storeId })
                                  },
                              }
                            : undefined
                    }
                    onClose={() => {
                        setAsking(undefined)
                    }}
                />
            )}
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
