// Sending a stub, and what can follow it.
import type { Blocker } from '@staff/core/contract/payDraft'
import type { payrollRoutes, WholeStub } from '@staff/core/contract/payroll'
import { Statement } from '@staff/core/contract/payStatement'
import { translatorFor } from '@staff/core/i18n/translator'
import type { Handlers, TxContext } from '../../http/context'
import { Refusal } from '../../http/refusal'
import { notify } from '../inbox/notify'
import { liveDraftById } from './adjusting'
import {
    isOwed,
    loadPayrollMonth,
    memberMonthOf,
    type MemberMonth,
} from './payrollMonth'
import { reviewDraft } from './review'
import {
    driftOf,
    liveDraftOf,
    statementOf,
    versionOf,
    type LiveDraft,
} from './stubStatus'
import {
    choicesOf,
    dropDraft,
    presentStub,
    storeDrafts,
    stubById,
    type StubSummary,
} from './stubRows'

/** Without `seen`, the owner is taken to have seen the draft as it was last stored. */
function blockersOf(
    { memberMonth, summary, waitsFor }: LiveDraft,
    seen?: ReadonlySet<string>,
): Blocker[] {
    const isUnchanged = seen
        ? seen.has(versionOf(summary.id, summary.result))
        : summary.result === memberMonth.draft?.result
    return isUnchanged ? waitsFor : [...waitsFor, 'figuresChanged']
}

async function send(context: TxContext, live: LiveDraft): Promise<WholeStub> {
    const { db, now } = context
    const { member, sent } = live.memberMonth
    const corrected = sent.at(-1)
    const statement = Statement.parse(statementOf(live))
    const summary = { ...live.summary, sentAt: now }
    if (corrected)
        await db
            .updateTable('payStubs')
            .set({ supersededAt: now })
            .where('id', '=', corrected.id)
            .execute()
    await db
        .updateTable('payStubs')
        .set({ ...summary, statement: JSON.stringify(statement) })
        .where('id', '=', summary.id)
        .execute()
    await notify(context, {
        userId: member.userId,
        storeId: member.storeId,
        kind: corrected ? 'stubCorrected' : 'stubSent',
        params: { month: summary.month, payDate: summary.payDate },
        opens: 'myStub',
        subject: summary.id,
    })
    return { ...presentStub(summary), statement }
}

async function stubInForce(
    context: TxContext,
    stubId: string,
): Promise<{ stub: StubSummary; memberMonth: MemberMonth }> {
    const stub = await stubById(context.db, stubId)
    if (stub.sentAt === null) throw new Refusal(409, 'stubNotSent')
    if (stub.supersededAt !== null) throw new Refusal(409, 'stubSuperseded')
    return { stub, memberMonth: await memberMonthOf(context, stub) }
}

type Sending =
    | 'sendStub'
    | 'sendReadyStubs'
    | 'correctStub'
    | 'discardCorrection'
    | 'settleStub'

export const sendingHandlers: Handlers<Pick<typeof payrollRoutes, Sending>> = {
    sendStub: async ({ stubId, version }, context) => {
        const live = await liveDraftById(context, stubId)
        const waitsFor = blockersOf(
            live,
            version === undefined ? undefined : new Set([version]),
        )
        if (waitsFor.length > 0) {
            const t = translatorFor(context.language)
            const causes = waitsFor
                .map((blocker) => t(`payroll.blockers.${blocker}`))
                .join(', ')
            throw new Refusal(
                409,
                'stubNotReady',
                { causes },
                { details: { waitsFor } },
            )
        }
        return send(context, live)
    },

    sendReadyStubs: async ({ versions, ...selection }, context) => {
        const seen = versions && new Set(versions)
        const drafts = (await loadPayrollMonth(context, selection))
            .filter((memberMonth) => memberMonth.draft && isOwed(memberMonth))
            .map((memberMonth) => liveDraftOf(memberMonth))
        const ready = drafts.filter(
            (live) => blockersOf(live, seen).length === 0,
        )
        for (const live of ready) await send(context, live)
        return { sent: ready.length, waiting: drafts.length - ready.length }
    },

    correctStub: async ({ stubId }, context) => {
        const { stub, memberMonth } = await stubInForce(context, stubId)
        const live = liveDraftOf(
            memberMonth,
            choicesOf(memberMonth.draft ?? stub),
        )
        await storeDrafts(context.db, [live.summary])
        return reviewDraft(context.db, live)
    },

    discardCorrection: async ({ stubId }, { db }) => {
        const stub = await stubById(db, stubId)
        if (stub.sentAt !== null) throw new Refusal(409, 'stubAlreadySent')
        if (stub.earlierNet === null) throw new Refusal(409, 'notACorrection')
        await dropDraft(db, stubId)
        return {}
    },

    settleStub: async ({ stubId, version }, context) => {
        const { stub, memberMonth } = await stubInForce(context, stubId)
        const drift = driftOf(stub, memberMonth.month)
        if (!drift) return {}
        if (
            version !== undefined &&
            version !== versionOf(stubId, drift.result)
        )
            throw new Refusal(409, 'differenceChanged')
        await context.db
            .updateTable('payStubs')
            .set({ settledResult: drift.result })
            .where('id', '=', stubId)
            .execute()
        return {}
    },
}
