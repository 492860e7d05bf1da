import {
    MAX_LISTED_STUBS,
    type payrollRoutes,
} from '@staff/core/contract/payroll'
import { sumOf } from '@staff/core/utils/lists'
import type { Handlers } from '../../http/context'
import { adjustingHandlers } from './adjusting'
import { payrollCsv } from './csv'
import { estimateHandlers } from './estimates'
import { isOwed, loadPayrollMonth } from './payrollMonth'
import { frozenStatement, reviewStub } from './review'
import { sendingHandlers } from './sending'
import {
    differs,
    dropDraft,
    presentStub,
    storeDrafts,
    stubById,
    SUMMARY_COLUMNS,
} from './stubRows'
import { newestOf } from './stubStatus'

export const payrollHandlers: Handlers<typeof payrollRoutes> = {
    ...adjustingHandlers,
    ...sendingHandlers,
    ...estimateHandlers,
    payrollCsv,

    draftPayroll: async (selection, context) => {
        const memberMonths = await loadPayrollMonth(context, selection)
        for (const memberMonth of memberMonths)
            if (memberMonth.draft && !isOwed(memberMonth))
                await dropDraft(context.db, memberMonth.draft.id)
        const newest = memberMonths.filter(isOwed).map(newestOf)
        await storeDrafts(
            context.db,
            newest.flatMap(({ live }) =>
                live && differs(live.memberMonth.draft, live.summary)
                    ? [live.summary]
                    : [],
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
        const summaries = await db
            .selectFrom('payStubs')
            .select(SUMMARY_COLUMNS)
            .where('membershipId', '=', membershipId)
            .where('sentAt', 'is not', null)
            .orderBy('month', 'desc')
            .orderBy('sentAt', 'desc')
            .orderBy('id', 'desc')
            .limit(MAX_LISTED_STUBS)
            .execute()
        return summaries.map(presentStub)
    },
}
