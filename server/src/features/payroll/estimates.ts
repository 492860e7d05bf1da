// The money figures of the two Home screens.
import { isAccepted } from '@staff/core/attendance/sessions'
import { isOverdue } from '@staff/core/attendance/shiftBlock'
import { measureSessions } from '@staff/core/attendance/workedTime'
import type { payrollRoutes } from '@staff/core/contract/payroll'
import { earnedBy } from '@staff/core/pay/calculate'
import { estimate } from '@staff/core/pay/estimate'
import { wholeWeeksOf } from '@staff/core/pay/lookback'
import { calendarOf, payMonthOf, type Calendar } from '@staff/core/pay/payMonth'
import { timesheetOf } from '@staff/core/pay/timesheet'
import { monthOf, type Day, type Instant } from '@staff/core/time/seoul'
import { sumOf } from '@staff/core/utils/lists'
import { sql } from 'kysely'
import type { Db } from '../../db/database'
import type { StoreRow } from '../../db/tables/staff'
import type { Handlers, TxContext } from '../../http/context'
import { memberById } from '../../queries/members'
import { openSessionOf } from '../../queries/records'
import { ownedStores, storeById } from '../../queries/stores'
import {
    loadPayInputs,
    loadStoreConditions,
    wasEmployedIn,
    type MemberPayInputs,
} from './payInputs'

async function employedIn(
    db: Db,
    store: StoreRow,
    calendar: Calendar,
    membershipId?: string,
): Promise<MemberPayInputs[]> {
    const rules = await loadStoreConditions(db, store, calendar)
    const everyone = await loadPayInputs(
        db,
        rules,
        wholeWeeksOf(calendar, store.weekStartDay),
        membershipId,
    )
    return everyone.filter(({ member }) => wasEmployedIn(member, calendar))
}

async function workingSince(
    { db, now }: TxContext,
    { member, work }: MemberPayInputs,
): Promise<Instant | undefined> {
    const open = await openSessionOf(db, member.userId)
    const counts =
        open?.membershipId === member.id &&
        isAccepted(open.inStatus) &&
        !isOverdue(open.start, work.shifts, now)
    return counts ? open.start : undefined
}

function awaitingMinutes(
    { unsettled, work }: MemberPayInputs,
    { month }: Calendar,
): number {
    const closed = unsettled.flatMap(({ start, end }) =>
        end === null ? [] : [{ start, end }],
    )
    const doubtful = measureSessions(
        [...closed, ...work.sessions],
        work.shifts,
    ).filter(({ session }) => closed.includes(session))
    return sumOf(doubtful, ({ day, workedMin }) =>
        monthOf(day) === month ? workedMin : 0,
    )
}

async function netSalesOf(
    db: Db,
    storeId: string,
    first: Day,
    last: Day,
): Promise<number> {
    const { net } = await db
        .selectFrom('salesEntries')
        .select(sql<number>`coalesce(sum(gross - refunds), 0)`.as('net'))
        .where('storeId', '=', storeId)
        .where('date', '>=', first)
        .where('date', '<=', last)
        .executeTakeFirstOrThrow()
    return net
}

export const estimateHandlers: Handlers<
    Pick<typeof payrollRoutes, 'payEstimate' | 'monthTotals'>
> = {
    payEstimate: async ({ membershipId }, context) => {
        const { db, now, today } = context
        const calendar = calendarOf(monthOf(today))
        const { month } = calendar
        const store = await storeById(
            db,
            (await memberById(db, membershipId)).storeId,
        )
        const [inputs] = await employedIn(db, store, calendar, membershipId)
        if (!inputs)
            return {
                month,
                gross: 0,
                net: 0,
                earned: 0,
                toCome: 0,
                awaitingMin: 0,
            }
        const present = {
            now,
            workingSince: await workingSince(context, inputs),
        }
        return {
            month,
            ...estimate(calendar, inputs.conditions, inputs.work, present),
            awaitingMin: awaitingMinutes(inputs, calendar),
        }
    },

    monthTotals: async (_input, context) => {
        const { db, today } = context
        const calendar = calendarOf(monthOf(today))
        const totals = { month: calendar.month, wageCost: 0, netSales: 0 }
        for (const store of await ownedStores(context)) {
            const everyone = await employedIn(db, store, calendar)
            totals.wageCost += sumOf(everyone, ({ conditions, work }) =>
                earnedBy(
                    payMonthOf(calendar, conditions, timesheetOf(work)),
                    today,
                ),
            )
            totals.netSales += await netSalesOf(
                db,
                store.id,
                calendar.first,
                today,
            )
        }
        return totals
    },
}
