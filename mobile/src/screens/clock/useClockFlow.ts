import { isLiveCode } from '@staff/core/attendance/qrText'
import type { ClockKind, PressReply } from '@staff/core/contract/clock'
import { MINUTE, SECOND } from '@staff/core/time/seoul'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { isRefusal } from '@/api/apiError'
import { readLocation } from '@/services/location'
import { serverNow } from '@/state/connection'
import { report } from '@/state/snackbar'
import { useWorkspace } from '@/state/workspace'
import {
    newPress,
    noteFailedPress,
    sendPress,
    type Intent,
    type Outgoing,
    type Place,
} from './sendPress'

/** Later, the reading no longer says where the worker is. */
const RETRY_WITHIN = MINUTE

/** A live code counts without a reading, and expires within a minute. */
const WAIT_WITH_LIVE_CODE = 3 * SECOND

export type Obstacle = 'declined' | 'refused' | 'approximate' | 'off'

export type ClockStep =
    | { readonly name: 'idle' | 'locating' | 'sending' }
    | { readonly name: 'consent'; readonly intent: Intent }
    | {
          readonly name: 'noLocation'
          readonly intent: Intent
          readonly obstacle: Obstacle
      }
    | {
          readonly name: 'answered'
          readonly reply: PressReply
          readonly storeId: string
      }
    | {
          readonly name: 'failed'
          readonly press: Outgoing
          readonly error: unknown
      }

export interface ClockFlow {
    readonly step: ClockStep
    readonly start: (intent: Intent) => void
    readonly answerConsent: (intent: Intent, agreed: boolean) => void
    readonly goOnWithoutLocation: (intent: Intent) => void
    readonly retry: (press: Outgoing) => void
    readonly close: () => void
}

/** From a press to its answer: consent, one reading, one call. `due` is the press that the server's state calls for; `onEnd` learns whether work was recorded. */
export function useClockFlow(
    due: ClockKind,
    onEnd?: (recorded: boolean) => void,
): ClockFlow {
    const { t } = useTranslation()
    const [step, setStep] = useState<ClockStep>({ name: 'idle' })
    // A second tap can land before the screen has been drawn again.
    const isBusy = useRef(false)

    function end(recorded: boolean): void {
        setStep({ name: 'idle' })
        onEnd?.(recorded)
    }

    // The server's state shows that a press with no answer was recorded after all.
    const gotThrough =
        step.name === 'failed' &&
        !isRefusal(step.error) &&
        step.press.intent.kind !== due
    const endAsRecorded = useEffectEvent(() => {
        useWorkspace.setState({ failedPress: null })
        report(t('clock.gotThrough'))
        onEnd?.(true)
    })
    const [endedLate, setEndedLate] = useState(0)
    if (gotThrough) {
        setStep({ name: 'idle' })
        setEndedLate(endedLate + 1)
    }
    useEffect(() => {
        if (endedLate > 0) endAsRecorded()
    }, [endedLate])

    function exclusively(work: () => Promise<void>): void {
        if (isBusy.current) return
        isBusy.current = true
        void work().finally(() => {
            isBusy.current = false
        })
    }

    function send(press: Outgoing): Promise<void> {
        setStep({ name: 'sending' })
        return sendPress(press).then(
            (reply) => {
                if (reply.status !== 'accepted') {
                    setStep({
                        name: 'answered',
                        reply,
                        storeId: press.intent.storeId,
                    })
                    return
                }
                report(t(`clock.done.${reply.kind}`, { time: reply.time }))
                end(true)
            },
            (error: unknown) => {
                if (!isRefusal(error))
                    noteFailedPress(
                        press.intent,
                        serverNow() - (Date.now() - press.madeAt),
                    )
                setStep({ name: 'failed', press, error })
            },
        )
    }

    const sendWith = (intent: Intent, place: Place): Promise<void> =>
        send(newPress(intent, place))

    /** A scanned code counts without a location, so only the button stops to ask. */
    async function meet(intent: Intent, obstacle: Obstacle): Promise<void> {
        if (intent.code === undefined)
            setStep({ name: 'noLocation', intent, obstacle })
        else await sendWith(intent, { withheld: true })
    }

    async function begin(intent: Intent): Promise<void> {
        if (useWorkspace.getState().locationConsentAt === null) {
            setStep({ name: 'consent', intent })
            return
        }
        setStep({ name: 'locating' })
        const result = await readLocation(
            isLiveCode(intent.code ?? '') ? WAIT_WITH_LIVE_CODE : undefined,
        )
        if (result.outcome === 'read') return sendWith(intent, result.reading)
        return result.outcome === 'noFix'
            ? sendWith(intent, { withheld: false })
            : meet(intent, result.outcome)
    }

    return {
        step,
        start: (intent) => {
            exclusively(() => begin(intent))
        },
        answerConsent: (intent, agreed) => {
            if (agreed)
                useWorkspace.setState({ locationConsentAt: serverNow() })
            exclusively(() =>
                agreed ? begin(intent) : meet(intent, 'declined'),
            )
        },
        goOnWithoutLocation: (intent) => {
            exclusively(() => sendWith(intent, { withheld: true }))
        },
        retry: (press) => {
            if (Date.now() - press.madeAt <= RETRY_WITHIN) {
                exclusively(() => send(press))
                return
            }
            report(t('clock.pressAgain'))
            end(false)
        },
        close: () => {
            end(step.name === 'answered' && step.reply.status === 'flagged')
        },
    }
}
