import { BLOCK_LOOKUP } from '@staff/core/attendance/shiftBlock'
import {
    flagged,
    judgeGps,
    judgeLive,
    judgePoster,
    rejected,
    type Verdict,
} from '@staff/core/attendance/verdict'
import type { clockRoutes, Press } from '@staff/core/contract/clock'
import type { Context, Handlers } from '../../http/context'
import { Refusal } from '../../http/refusal'
import { openSessionOf } from '../../queries/records'
import { storeById } from '../../queries/stores'
import { alertOnShiftsStarting } from '../attendance/alerts'
import { checkTimes } from '../attendance/sessions'
import { changeStore } from '../stores/handlers'
import { newQrSecret } from '../stores/secrets'
import { recordAttempt, recordPress } from './press'
import { drawCodes, identifyCode } from './qrCodes'
import { situationOf, type ClockableMembership } from './situation'

const NO_READING = { lat: null, lng: null, accuracyM: null, mock: null }

/** In local mode the browser is how the app is tried, so it is taken at its word. */
const isUnverifiable = ({ platform }: Press, { settings }: Context): boolean =>
    platform === 'web' && !settings.local

function judgeScan(
    membership: ClockableMembership,
    scan: Press & { code: string },
    context: Context,
): Verdict {
    const store = { ...membership, id: membership.storeId }
    const found = identifyCode(store, scan.code, context.now)
    if (found === 'live') return judgeLive(membership, scan)
    return found === 'poster'
        ? judgePoster(membership, scan, isUnverifiable(scan, context))
        : rejected(found)
}

export const clockHandlers: Handlers<typeof clockRoutes> = {
    clock: async (press, context) => {
        const situation = await situationOf(context, press)
        return recordPress(
            context,
            situation,
            press,
            'gps',
            judgeGps(
                situation.membership,
                press,
                isUnverifiable(press, context),
            ),
        )
    },

    clockByQr: async (press, context) => {
        const situation = await situationOf(context, press)
        return recordPress(
            context,
            situation,
            press,
            'qr',
            judgeScan(situation.membership, press, context),
        )
    },

    reportClockOut: async ({ leftAt, platform }, context) => {
        const open = await openSessionOf(context.db, context.caller.id)
        if (!open) throw new Refusal(409, 'notClockedIn')
        checkTimes({ start: open.start, end: leftAt }, context.now)
        const reply = await recordAttempt(context, {
            ...(await situationOf(context, { kind: 'out' })),
            press: { ...NO_READING, platform },
            method: 'manual',
            time: leftAt,
            verdict: flagged('forgot_clock_out'),
        })
        // While it was open, the session covered the later shifts of its run.
        await alertOnShiftsStarting(context, open.membershipId, {
            start: leftAt,
            end: leftAt + BLOCK_LOOKUP.after,
        })
        return reply
    },

    qrCodes: async ({ storeId }, { db, now }) => {
        const store = await storeById(db, storeId)
        if (!store.qrEnabled) throw new Refusal(409, 'qrIsOff')
        return drawCodes(store, now)
    },

    setQrEnabled: async ({ storeId, enabled }, context) => {
        // A new secret, so that turning it on again revives no old poster.
        await changeStore(
            context,
            storeId,
            enabled
                ? { qrEnabled: 1 }
                : { qrEnabled: 0, qrSecret: newQrSecret() },
        )
        if (!enabled)
            await context.db
                .deleteFrom('displays')
                .where('storeId', '=', storeId)
                .execute()
        return {}
    },

    regenerateQr: ({ storeId }, context) =>
        changeStore(context, storeId, { qrSecret: newQrSecret() }).then(
            () => ({}),
        ),
}
