// Sending a stub, and what can follow it.
import type { Blocker } from '@staff/core/contract/payDraft'
import type { payrollRoutes, WholeStub } from '@staff/core/contract/payroll'
import { Statement } from '@staff/core/contract/payStatement'
import { translatorFor } from '@staff/core/i18n/translator'
import type { Handlers, Moment } from '../../http/handler'
import { Refusal } from '../../http/refusal'
import { notify } from '../inbox/notify'
import { liveDraftById } from './adjusting'
import { isOwed, openBook, pageOf, type Page } from './book'
import { reviewDraft } from './review'
import {
    driftOf,
    liveDraftOf,
    statementOf,
    versionOf,
    type LiveDraft,
} from './standing'
import {
    choicesOf,
    dropDraft,
    presentStub,
    storeDrafts,
    stubById,
    type StubHead,
} from './stubRows'

/** Without `seen`, the owner is taken to have seen the draft as it was last stored. */
function blockersOf(
    { page, head, waitsFor }: LiveDraft,
    seen?: ReadonlySet<string>,
): Blocker[] {
    const isUnchanged = seen
        ? seen.has(versionOf(head.id, head.result))
        : head.result === page.draft?.result
    return isUnchanged ? waitsFor : [...waitsFor, 'figuresChanged']
}

async function send(moment: Moment, live: LiveDraft): Promise<WholeStub> {
    const { db, now } = moment
    const { member, sent } = live.page
    const corrected = sent.at(-1)
    const statement = Statement.parse(statementOf(live))
    const head = { ...live.head, sentAt: now }
    if (corrected)
        await db
            .updateTable('payStubs')
            .set({ supersededAt: now })
            .where('id', '=', corrected.id)
            .execute()
    await db
        .updateTable('payStubs')
        .set({ ...head, statement: JSON.stringify(statement) })
        .where('id', '=', head.id)
        .execute()
    await notify(moment, {
        userId: member.userId,
        storeId: member.storeId,
        kind: corrected ? 'stubCorrected' : 'stubSent',
        params: { month: head.month, payDate: head.payDate },
        opens: 'myStub',
        subject: head.id,
    })
    return { ...presentStub(head), statement }
}

async function stubInForce(
    moment: Moment,
    stubId: string,
): Promise<{ stub: StubHead; page: Page }> {
    const stub = await stubById(moment.db, stubId)
    if (stub.sentAt === null) throw new Refusal(409, 'stubNotSent')
    if (stub.supersededAt !== null) throw new Refusal(409, 'stubSuperseded')
    return { stub, page: await pageOf(moment, stub) }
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
        const drafts = (await openBook(context, selection))
            .filter((page) => page.draft && isOwed(page))
            .map((page) => liveDraftOf(page))
        const ready = drafts.filter(
            (live) => blockersOf(live, seen).length === 0,
        )
        for (const live of ready) await send(context, live)
        return { sent: ready.length, waiting: drafts.length - ready.length }
    },

    correctStub: async ({ stubId }, context) => {
        const { stub, page } = await stubInForce(context, stubId)
        const live = liveDraftOf(page, choicesOf(page.draft ?? stub))
        await storeDrafts(context.db, [live.head])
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
        const { stub, page } = await stubInForce(context, stubId)
        const drift = driftOf(stub, page.month)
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
