import {
    MAX_LISTED_STUBS,
    type payrollRoutes,
} from '@staff/core/contract/payroll'
import { ListedStub } from '@staff/core/contract/payStub'
import { sumOf } from '@staff/core/utils/lists'
import type { Handlers } from '../../http/context'
import { adjustingHandlers } from './adjusting'
import { answeringHandlers } from './answering'
import { payrollCsv } from './csv'
import { estimateHandlers } from './estimates'
import { isOwed, writePayrollInSteps } from './payrollMonth'
import { previewHandlers } from './previews'
import { reviewStub } from './review'
import { sendingHandlers } from './sending'
import {
    differs,
    dropDraft,
    frozenStatement,
    presentStub,
    storeDrafts,
    stubById,
    SUMMARY_COLUMNS,
} from './stubRows'
import { newestOf } from './stubStatus'

export const payrollHandlers: Handlers<typeof payrollRoutes> = {
    ...adjustingHandlers,
    ...answeringHandlers,
    ...previewHandlers,
    ...sendingHandlers,
    ...estimateHandlers,
    payrollCsv,

    draftPayroll: async (selection, context) => {
        const listed = await writePayrollInSteps(
            context,
            selection,
            async (memberMonths, { db }) => {
                for (const memberMonth of memberMonths)
                    if (memberMonth.draft && !isOwed(memberMonth))
                        await dropDraft(db, memberMonth.draft.id)
                const newest = memberMonths
                    .filter(isOwed)
                    .map((memberMonth) => ({
                        inForce: memberMonth.sent.at(-1),
                        ...newestOf(memberMonth),
                    }))
                await storeDrafts(
                    db,
                    newest.flatMap(({ live }) =>
                        live && differs(live.memberMonth.draft, live.summary)
                            ? [live.summary]
                            : [],
                    ),
                )
                return newest.map(({ listed: stub, inForce }) => ({
                    stub: ListedStub.parse(stub),
                    counted: inForce ?? stub,
                }))
            },
        )
        const total = (figure: 'gross' | 'deductions' | 'net'): number =>
            sumOf(listed, ({ counted }) => counted[figure])
        return {
            stubs: listed.map(({ stub }) => stub),
            gross: total('gross'),
            deductions: total('deductions'),
            net: total('net'),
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
