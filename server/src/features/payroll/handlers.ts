import {
    MAX_LISTED_STUBS,
    type payrollRoutes,
} from '@staff/core/contract/payroll'
import { sumOf } from '@staff/core/pay/workedTime'
import type { Handlers } from '../../http/handler'
import { adjustingHandlers } from './adjusting'
import { isOwed, openBook } from './book'
import { payrollCsv } from './csv'
import { outlookHandlers } from './outlook'
import { frozenStatement, reviewStub } from './review'
import { sendingHandlers } from './sending'
import { newestOf } from './standing'
import {
    differs,
    dropDraft,
    HEAD_COLUMNS,
    presentStub,
    storeDrafts,
    stubById,
} from './stubRows'

export const payrollHandlers: Handlers<typeof payrollRoutes> = {
    ...adjustingHandlers,
    ...sendingHandlers,
    ...outlookHandlers,
    payrollCsv,

    draftPayroll: async (selection, context) => {
        const pages = await openBook(context, selection)
        for (const page of pages)
            if (page.draft && !isOwed(page))
                await dropDraft(context.db, page.draft.id)
        const newest = pages.filter(isOwed).map(newestOf)
        await storeDrafts(
            context.db,
            newest.flatMap(({ live }) =>
                live && differs(live.page.draft, live.head) ? [live.head] : [],
            ),
        )
        const stubs = newest.map(({ listed }) => listed)
        return {
            stubs,
            gross: sumOf(stubs, (stub) => stub.gross),
            deductions: sumOf(stubs, (stub) => stub.deductions),
            net: sumOf(stubs, (stub) => stub.net),
        }
    },

    reviewStub: async ({ stubId }, context) =>
        reviewStub(context, await stubById(context.db, stubId)),

    payStub: async ({ stubId }, context) => {
        const row = await stubById(context.db, stubId)
        // Only the owner gets this far with a draft.
        if (row.statement === null) return reviewStub(context, row)
        return {
            ...presentStub(row),
            statement: frozenStatement(row.statement),
        }
    },

    sentStubs: async ({ membershipId }, { db }) => {
        const heads = await db
            .selectFrom('payStubs')
            .select(HEAD_COLUMNS)
            .where('membershipId', '=', membershipId)
            .where('sentAt', 'is not', null)
            .orderBy('month', 'desc')
            .orderBy('sentAt', 'desc')
            .orderBy('id', 'desc')
            .limit(MAX_LISTED_STUBS)
            .execute()
        return heads.map(presentStub)
    },
}
