import { readQrText } from '@staff/core/attendance/qrText'
import type { ClockKind } from '@staff/core/contract/clock'
import type { OpenSession } from '@staff/core/contract/home'
import { useIsFocused } from 'expo-router'
import { useEffect, useRef, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { Button } from '@/components/Button'
import { Callout } from '@/components/Callout'
import { layout } from '@/components/layout'
import { Loaded } from '@/components/Loaded'
import { Screen } from '@/components/Screen'
import { useEmployments } from '@/context/me'
import { serverNow } from '@/state/connection'
import { goBack } from '@/utils/goBack'
import { ClockDialogs } from './ClockDialogs'
import { ForgotDialog } from './ForgotDialog'
import { useClockFlow } from './useClockFlow'
import { useEmployeeHome } from './useEmployeeHome'
import { Viewfinder } from './Viewfinder'

export function ScanScreen(): ReactNode {
    const { t } = useTranslation()
    const employments = useEmployments()
    const home = useEmployeeHome()
    const session = home.data?.openSession
    const kind: ClockKind = session ? 'out' : 'in'
    // Asked before the scan, since a live code would expire while the time is typed.
    const [openedAt] = useState(serverNow)
    const [asked, setAsked] = useState<OpenSession>()
    if (!asked && session && openedAt >= session.newArrivalFrom)
        setAsked(session)
    const [stage, setStage] = useState<'opened' | 'answered' | 'over'>('opened')
    const goOn = (): void => {
        setStage('answered')
    }
    const isInFront = useIsFocused()
    // It waits to be in front, or a late answer would close whatever a notice has opened since.
    const isOver = isInFront && stage === 'over'
    useEffect(() => {
        if (isOver) goBack()
    }, [isOver])
    // Locked from the first read until the worker asks to scan again.
    const isLocked = useRef(false)
    const [stop, setStop] = useState<
        'foreignCode' | 'otherStore' | 'notRecorded' | null
    >(null)
    const flow = useClockFlow(kind, (recorded) => {
        if (recorded) setStage('over')
        else setStop('notRecorded')
    })

    function read(text: string): void {
        if (isLocked.current) return
        isLocked.current = true
        const scanned = readQrText(text)
        if (!scanned) setStop('foreignCode')
        else if (employments.some(({ storeId }) => storeId === scanned.storeId))
            flow.start({ ...scanned, kind })
        else setStop('otherStore')
    }

    const { name } = flow.step
    const footer = stop ? (
        <>
            <Callout tone="error" text={t(`clock.${stop}`)} />
            <Button
                mode="contained"
                onPress={() => {
                    isLocked.current = false
                    setStop(null)
                }}
            >
                {t('clock.scanAgain')}
            </Button>
        </>
    ) : (
        <Text variant="bodyLarge" aria-live="polite" style={layout.centered}>
            {name === 'locating' || name === 'sending'
                ? t(`clock.${name}`)
                : t(`clock.aim.${kind}`)}
        </Text>
    )

    return (
        <Screen title={t('clock.scan')} scroll={false} footer={footer}>
            <Loaded query={home}>
                {() =>
                    // A camera goes on scanning behind a screen that covers it.
                    isInFront &&
                    (!asked || stage === 'answered') && (
                        <Viewfinder onRead={read} />
                    )
                }
            </Loaded>
            {asked && stage === 'opened' && (
                <ForgotDialog
                    session={asked}
                    arrival={{ clockIn: goOn, stillAtWork: goOn }}
                    onClose={() => {
                        setStage('over')
                    }}
                />
            )}
            <ClockDialogs flow={flow} />
        </Screen>
    )
}
