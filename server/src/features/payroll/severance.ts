import type { severanceRoutes } from '@staff/core/contract/severance'
import { recentWeek } from '@staff/core/pay/findings/paidHoliday'
import { totalOf } from '@staff/core/pay/formula'
import {
    hasYearOfService,
    lastThreeMonths,
    ordinaryWeek,
    severanceOf,
    wagesIn,
} from '@staff/core/pay/severance'
import {
    addDays,
    dayOf,
    eachDay,
    monthOf,
    type Month,
} from '@staff/core/time/seoul'
import type { Handlers, ReadContext } from '../../http/context'
import { Refusal } from '../../http/refusal'
import { changeMember, memberById } from '../../queries/members'
import { loadPayMonths } from './payInputs'
import { memberMonthOf, severanceEntriesOf } from './payrollMonth'
import { liveDraftOf } from './stubStatus'

/** The gross of the stub in force, or else of the draft, with a salary cut for the days after leaving. */
async function grossIn(
    context: ReadContext,
    membershipId: string,
    month: Month,
): Promise<number> {
    const memberMonth = await memberMonthOf(context, { membershipId, month })
    const sent = memberMonth.sent.at(-1)
    if (sent) return sent.gross
    const { gross, findings } = liveDraftOf(memberMonth).draft
    return (
        gross +
        totalOf(
            findings.filter(
                ({ kind, answer }) => kind === 'partMonth' && answer === 'open',
            ),
        )
    )
}

export const severanceHandlers: Handlers<typeof severanceRoutes> = {
    severance: async ({ membershipId }, context) => {
        const member = await memberById(context.db, membershipId)
        if (!hasYearOfService(member)) return { severance: null }
        const { joinedAt, leftAt } = member
        const period = lastThreeMonths(leftAt)
        const months = [
            ...new Set(eachDay(period.first, period.last).map(monthOf)),
        ]
        const { store, payMonths } = await loadPayMonths(
            context.db,
            member,
            months,
        )
        const last = payMonths.at(-1)
        if (!last) return { severance: null }
        const entered = severanceEntriesOf(member)
        const grosses = []
        for (const month of months)
            grosses.push({
                month,
                gross: await grossIn(context, membershipId, month),
            })
        const fromStubs =
            period.first < dayOf(store.createdAt)
                ? null
                : wagesIn(period, grosses)
        const recent = recentWeek(last, addDays(leftAt, 1))
        return {
            severance: {
                ...severanceOf({
                    ...entered,
                    joinedAt,
                    leftAt,
                    terms: last.termsOn(leftAt),
                    usualWeek: ordinaryWeek(last.termsOn(leftAt), recent),
                    wages: entered.wages ?? fromStubs,
                }),
                entered,
                recentWeekMin: Math.floor(recent.minutes / recent.weeks),
            },
        }
    },

    setSeverance: async ({ membershipId, ...entries }, { db }) => {
        if (!hasYearOfService(await memberById(db, membershipId)))
            throw new Refusal(409, 'noSeverance')
        await changeMember(db, membershipId, {
            severance: JSON.stringify(entries),
        })
        return {}
    },
}
