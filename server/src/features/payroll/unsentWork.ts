import { calendarOf } from '@staff/core/pay/payMonth'
import { hasPaidWork } from '@staff/core/pay/timesheet'
import { wasEmployedIn } from '@staff/core/staff/employment'
import { DAY, dayOf, monthOf, type Month } from '@staff/core/time/seoul'
import type { ReadContext } from '../../http/context'
import type { MemberRow } from '../../queries/members'
import { loadStoreConditions } from './payInputs'
import { loadMemberMonths } from './payrollMonth'

/** The first of some members who has work that no sent stub pays, and its month. */
export async function workWithNoStub(
    context: ReadContext,
    storeId: string,
    members: readonly MemberRow[],
): Promise<{ name: string; month: Month } | undefined> {
    const { db } = context
    const conditions = await loadStoreConditions(db, storeId)
    for (const member of members) {
        const sessions = await db
            .selectFrom('workSessions')
            .select('start')
            .where('membershipId', '=', member.id)
            .where('state', 'in', ['open', 'doubtful', 'paid'])
            .orderBy('start')
            .execute()
        // Work near a month's edge can belong to the month next to it.
        const months = new Set(
            sessions.flatMap(({ start }) =>
                [start - DAY, start + DAY].map((time) => monthOf(dayOf(time))),
            ),
        )
        for (const month of months) {
            const calendar = calendarOf(month)
            if (!wasEmployedIn(member, calendar)) continue
            const [found] = await loadMemberMonths(
                context,
                { conditions, calendar },
                [member],
            )
            const hasWork =
                found?.month.days.some(hasPaidWork) === true ||
                found?.circumstances.unsettled.some(
                    ({ start }) => monthOf(dayOf(start)) === month,
                )
            if (hasWork && (found?.sent.length === 0 || found?.drift))
                return { name: member.listedName, month }
        }
    }
    return undefined
}
