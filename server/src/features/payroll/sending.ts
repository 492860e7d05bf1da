// Sending a stub, and what can follow it.
import type { Blocker, Choices } from '@staff/core/contract/payDraft'
import type { payrollRoutes } from '@staff/core/contract/payroll'
import type { WholeStub } from '@staff/core/contract/payStub'
import { translatorFor } from '@staff/core/i18n/translator'
import { withAnswers } from '@staff/core/pay/answers'
import { factsOfMonth } from '@staff/core/pay/lookback'
import type { PayMonth } from '@staff/core/pay/payMonth'
import type { Handlers, ReadContext, TxContext } from '../../http/context'
import { Refusal } from '../../http/refusal'
import { notify } from '../inbox/notify'
import { liveDraftById } from './adjusting'
import {
    isOwed,
    memberMonthOf,
    writePayrollInSteps,
    type MemberMonth,
} from './payrollMonth'
import { reviewDraft } from './review'
import {
    choicesOf,
    dropDraft,
    presentStub,
    storeDrafts,
    stubById,
    type StubSummary,
} from './stubRows'
import {
    draftStatement,
    draftVersion,
    listDraft,
    liveDraftOf,
    versionOf,
    type LiveDraft,
} from './stubStatus'

/** Without `seen`, the owner is taken to have seen the draft as it was last stored. */
function isAsSeen(
    { memberMonth: { draft }, summary }: LiveDraft,
    seen?: ReadonlySet<string>,
): boolean {
    const version = draftVersion(summary)
    return seen
        ? seen.has(version)
        : draft !== undefined && version === draftVersion(draft)
}

const factsJson = (month: PayMonth): string =>
    JSON.stringify(factsOfMonth(month))

async function send(context: TxContext, live: LiveDraft): Promise<WholeStub> {
    const { db, now } = context
    const { member, sent, month } = live.memberMonth
    const corrected = sent.at(-1)
    const statement = draftStatement(live)
    // What started as added is now as good as answered.
    const choices: Choices = {
        ...live.choices,
        answers: withAnswers([], live.draft.findings),
    }
    const summary = {
        ...live.summary,
        sentAt: now,
        choices: JSON.stringify(choices),
    }
    if (corrected)
        await db
            .updateTable('payStubs')
            .set({ supersededAt: now })
            .where('id', '=', corrected.id)
            .execute()
    await db
        .updateTable('payStubs')
        .set({
            ...summary,
            statement: JSON.stringify(statement),
            facts: factsJson(month),
        })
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
    context: ReadContext,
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
        const seen = version === undefined ? undefined : new Set([version])
        const waitsFor: Blocker[] = isAsSeen(live, seen)
            ? live.waitsFor
            : [...live.waitsFor, 'figuresChanged']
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
        const outcomes = await writePayrollInSteps(
            context,
            selection,
            async (memberMonths, tx) => {
                const drafts = memberMonths
                    .filter((each) => each.draft && isOwed(each))
                    .map((each) => liveDraftOf(each))
                const ready = drafts.filter(
                    (live) => listDraft(live).ready && isAsSeen(live, seen),
                )
                for (const live of ready) await send(tx, live)
                return drafts.map((live) => ready.includes(live))
            },
        )
        const sent = outcomes.filter(Boolean).length
        return { sent, waiting: outcomes.length - sent }
    },

    correctStub: async ({ stubId }, context) => {
        const { stub, memberMonth } = await stubInForce(context, stubId)
        const { draft } = memberMonth
        const live = liveDraftOf(
            memberMonth,
            draft
                ? choicesOf(draft)
                : { ...choicesOf(stub), payDate: null, paidSoFar: null },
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
        const { drift, month } = (await stubInForce(context, stubId))
            .memberMonth
        if (!drift) return {}
        if (
            version !== undefined &&
            version !== versionOf(stubId, drift.fingerprint)
        )
            throw new Refusal(409, 'differenceChanged')
        await context.db
            .updateTable('payStubs')
            .set({ settled: drift.difference, facts: factsJson(month) })
            .where('id', '=', stubId)
            .execute()
        return {}
    },
}
