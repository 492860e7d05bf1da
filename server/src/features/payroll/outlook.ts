// The money figures of the two Home screens.
import { isOverdue } from '@staff/core/attendance/run'
import { isAccepted } from '@staff/core/attendance/sessions'
import type { payrollRoutes } from '@staff/core/contract/payroll'
import { earnedBy } from '@staff/core/pay/calculate'
import { estimate } from '@staff/core/pay/estimate'
import { calendarOf, payMonthOf, type Calendar } from '@staff/core/pay/payMonth'
import { wholeWeeksOf } from '@staff/core/pay/reach'
import { timesheetOf } from '@staff/core/pay/timesheet'
import { measureSessions, sumOf } from '@staff/core/pay/workedTime'
import { monthOf, type Day, type Instant } from '@staff/core/time/seoul'
import { sql } from 'kysely'
import type { Db } from '../../db/database'
import type { StoreRow } from '../../db/tables/staff'
import type { Handlers, Moment } from '../../http/handler'
import { openSessionOf } from '../attendance/rows'
import { memberById } from '../staff/members'
import { ownedStores, storeById } from '../stores/stores'
import { accountsOf, rulesOf, wasEmployedIn, type Account } from './ledger'

async function employedIn(
    db: Db,
    store: StoreRow,
    calendar: Calendar,
    membershipId?: string,
): Promise<Account[]> {
    const rules = await rulesOf(db, store, calendar)
    const accounts = await accountsOf(
        db,
        rules,
        wholeWeeksOf(calendar, store.weekStartDay),
        membershipId,
    )
    return accounts.filter(({ member }) => wasEmployedIn(member, calendar))
}

async function workingSince(
    { db, now }: Moment,
    { member, work }: Account,
): Promise<Instant | undefined> {
    const open = await openSessionOf(db, member.userId)
    const counts =
        open?.membershipId === member.id &&
        isAccepted(open.inStatus) &&
        !isOverdue(open.start, work.shifts, now)
    return counts ? open.start : undefined
}

function awaitingMinutes(
    { unsettled, work }: Account,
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

export const outlookHandlers: Handlers<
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
        const [account] = await employedIn(db, store, calendar, membershipId)
        if (!account)
            return {
                month,
                gross: 0,
                net: 0,
                earned: 0,
                toCome: 0,
                awaitingMin: 0,
            }
        const outlook = {
            now,
            workingSince: await workingSince(context, account),
        }
        return {
            month,
            ...estimate(calendar, account.conditions, account.work, outlook),
            awaitingMin: awaitingMinutes(account, calendar),
        }
    },

    monthTotals: async (_input, context) => {
        const { db, today } = context
        const calendar = calendarOf(monthOf(today))
        const totals = { month: calendar.month, wageCost: 0, netSales: 0 }
        for (const store of await ownedStores(context)) {
            const accounts = await employedIn(db, store, calendar)
            totals.wageCost += sumOf(accounts, ({ conditions, work }) =>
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
