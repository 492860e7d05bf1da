import { readQrText } from '@staff/core/attendance/qrText'
import type { ClockKind } from '@staff/core/contract/clock'
import { useRef, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, Text } from 'react-native-paper'
import { useRead } from '@/api/useRead'
import { Callout } from '@/components/Callout'
import { layout } from '@/components/layout'
import { Loaded } from '@/components/Loaded'
import { Screen } from '@/components/Screen'
import { useEmployments } from '@/context/me'
import { goBack } from '@/utils/goBack'
import { ClockDialogs } from './ClockDialogs'
import { useClockFlow } from './useClockFlow'
import { Viewfinder } from './Viewfinder'

export function ScanScreen(): ReactNode {
    const { t } = useTranslation()
    const employments = useEmployments()
    const home = useRead('employeeHome', {})
    const kind: ClockKind = home.data?.openSession ? 'out' : 'in'
    // Locked from the first read until the worker asks to scan again.
    const isLocked = useRef(false)
    const [stop, setStop] = useState<
        'foreignCode' | 'otherStore' | 'notRecorded' | null
    >(null)
    const flow = useClockFlow((recorded) => {
        if (recorded) goBack()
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
            <Loaded query={home}>{() => <Viewfinder onRead={read} />}</Loaded>
            <ClockDialogs flow={flow} />
        </Screen>
    )
}
