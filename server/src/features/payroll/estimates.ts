// The money figures of the two Home screens.
import { isAccepted } from '@staff/core/attendance/sessions'
import { isOverdue } from '@staff/core/attendance/shiftBlock'
import type { Estimate, payrollRoutes } from '@staff/core/contract/payroll'
import { redraftOf } from '@staff/core/pay/drift'
import { earnedBy, estimate, minutesAwaiting } from '@staff/core/pay/estimate'
import { payDateFor } from '@staff/core/pay/payday'
import { calendarOf, payMonthOf, type PayMonth } from '@staff/core/pay/payMonth'
import { wasEmployedIn } from '@staff/core/staff/employment'
import {
    addMonths,
    dayOf,
    firstDayOf,
    monthOf,
    type Month,
} from '@staff/core/time/seoul'
import { sumOf } from '@staff/core/utils/lists'
import type { Db } from '../../db/database'
import type { Context, Handlers, ReadContext } from '../../http/context'
import { inSteps, MEMBERS_PER_STEP } from '../../http/steps'
import { byMember, idsOf, memberById } from '../../queries/members'
import { openSessionOf } from '../../queries/records'
import { ownedStores } from '../../queries/stores'
import { slotsAround } from '../../queries/timelines'
import { salesIn } from '../sales/handlers'
import { loadPayInputs, loadPayMonths, type MemberPayInputs } from './payInputs'
import { loadPayrollMonth, sentFiguresOf } from './payrollMonth'
import { SUMMARY_COLUMNS, type StubSummary } from './stubRows'

async function estimateOf(
    { db, now }: ReadContext,
    { member, unsettled }: MemberPayInputs,
    month: PayMonth,
    payday: number,
): Promise<Estimate> {
    const open = await openSessionOf(db, member.userId)
    const isWorking =
        open?.membershipId === member.id &&
        isAccepted(open.inStatus) &&
        !isOverdue(
            open.start,
            (await slotsAround(db, member, open.start)).slots,
            now,
        )
    return {
        ...estimate(month, {
            now,
            working: isWorking ? open : undefined,
            payDate: payDateFor(month.calendar.month, payday),
        }),
        awaitingMin: minutesAwaiting(
            month,
            unsettled.flatMap(({ end, ...session }) =>
                end === null ? [] : { ...session, end },
            ),
        ),
    }
}

const sentIn = (
    db: Db,
    ids: readonly string[],
    month: Month,
): Promise<StubSummary[]> =>
    db
        .selectFrom('payStubs')
        .select(SUMMARY_COLUMNS)
        .where('membershipId', 'in', ids)
        .where('month', '=', month)
        .where('sentAt', 'is not', null)
        .where('supersededAt', 'is', null)
        .execute()

async function wageCostOf(
    { db, today }: Context,
    storeId: string,
): Promise<number> {
    const { conditions, calendar, members } = await loadPayrollMonth(db, {
        storeId,
        month: monthOf(today),
    })
    const costs = await inSteps(
        members.filter((member) => wasEmployedIn(member, calendar)),
        2 * MEMBERS_PER_STEP,
        async (some) => {
            const sent = byMember(await sentIn(db, idsOf(some), calendar.month))
            return (await loadPayInputs(db, conditions, some, [calendar])).map(
                ({ member, facts }) => {
                    const month = payMonthOf(calendar, facts, conditions.rates)
                    const [stub] = sent.get(member.id) ?? []
                    return stub
                        ? redraftOf(month, sentFiguresOf(stub)).gross
                        : earnedBy(month, today)
                },
            )
        },
    )
    return sumOf(costs, Number)
}

export const estimateHandlers: Handlers<
    Pick<typeof payrollRoutes, 'payEstimate' | 'monthTotals'>
> = {
    payEstimate: async ({ membershipId }, context) => {
        const { db, today } = context
        const member = await memberById(db, membershipId)
        const [before, month] = [addMonths(monthOf(today), -1), monthOf(today)]
        const awaitsStub =
            (await sentIn(db, [membershipId], before)).length === 0
        const months = [...(awaitsStub ? [before] : []), month].filter((each) =>
            wasEmployedIn(member, calendarOf(each)),
        )
        const estimates = new Map<Month, Estimate>()
        if (months.length > 0) {
            const { store, inputs, payMonths } = await loadPayMonths(
                db,
                member,
                months,
            )
            // A store that was not yet using the app owes no stub through it.
            for (const payMonth of payMonths.filter(
                ({ calendar }) => calendar.last >= dayOf(store.createdAt),
            ))
                estimates.set(
                    payMonth.calendar.month,
                    await estimateOf(context, inputs, payMonth, store.payday),
                )
        }
        const last = estimates.get(before)
        return {
            ...(estimates.get(month) ?? {
                month,
                gross: 0,
                net: 0,
                earned: 0,
                toCome: 0,
                awaitingMin: 0,
                deductionItems: [],
            }),
            lastMonth: last && last.gross + last.awaitingMin > 0 ? last : null,
        }
    },

    monthTotals: async (_input, context) => {
        const { db, today } = context
        const month = monthOf(today)
        const storeIds = idsOf(await ownedStores(context))
        let wageCost = 0
        for (const storeId of storeIds)
            wageCost += await wageCostOf(context, storeId)
        return {
            month,
            wageCost,
            netSales: sumOf(
                await salesIn(db, storeIds, {
                    first: firstDayOf(month),
                    last: today,
                }),
                ({ net }) => net,
            ),
        }
    },
}
