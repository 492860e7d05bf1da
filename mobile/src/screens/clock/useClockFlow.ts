import { isLiveCode } from '@staff/core/attendance/qrText'
import type { PressReply } from '@staff/core/contract/clock'
import { MINUTE } from '@staff/core/time/seoul'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { readLocation, type Reading } from '@/services/location'
import { serverNow } from '@/state/connection'
import { report } from '@/state/snackbar'
import { useWorkspace } from '@/state/workspace'
import { newPress, sendPress, type Intent, type Outgoing } from './sendPress'

/** Later, the reading no longer says where the worker is. */
const RETRY_WITHIN = MINUTE

export type Obstacle = 'declined' | 'refused' | 'approximate'

export type ClockStep =
    | { readonly name: 'idle' | 'locating' | 'sending' }
    | { readonly name: 'consent'; readonly intent: Intent }
    | {
          readonly name: 'noLocation'
          readonly intent: Intent
          readonly obstacle: Obstacle
      }
    | { readonly name: 'answered'; readonly reply: PressReply }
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

/** From a press to its answer: consent, one reading, one call. `onEnd` learns whether work was recorded. */
export function useClockFlow(onEnd?: (recorded: boolean) => void): ClockFlow {
    const { t } = useTranslation()
    const [step, setStep] = useState<ClockStep>({ name: 'idle' })
    // A second tap can land before the screen has been drawn again.
    const isBusy = useRef(false)

    function end(recorded: boolean): void {
        setStep({ name: 'idle' })
        onEnd?.(recorded)
    }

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
                    setStep({ name: 'answered', reply })
                    return
                }
                report(t(`clock.done.${reply.kind}`, { time: reply.time }))
                end(true)
            },
            (error: unknown) => {
                setStep({ name: 'failed', press, error })
            },
        )
    }

    const sendWith = (intent: Intent, reading: Reading | null): Promise<void> =>
        send(newPress(intent, reading))

    /** A scanned poster counts without a location, so only the button stops to ask. */
    async function meet(intent: Intent, obstacle: Obstacle): Promise<void> {
        if (intent.code === undefined)
            setStep({ name: 'noLocation', intent, obstacle })
        else await sendWith(intent, null)
    }

    async function begin(intent: Intent): Promise<void> {
        if (isLiveCode(intent.code ?? '')) return sendWith(intent, null)
        if (useWorkspace.getState().locationConsentAt === null) {
            setStep({ name: 'consent', intent })
            return
        }
        setStep({ name: 'locating' })
        const result = await readLocation()
        if (result.outcome === 'read') return sendWith(intent, result.reading)
        return result.outcome === 'noFix'
            ? sendWith(intent, null)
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
            exclusively(() => sendWith(intent, null))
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
