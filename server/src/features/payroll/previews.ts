// What a change would do to pay, before it is made.
import { isClockedInFor } from '@staff/core/attendance/shiftStatus'
import type { payrollRoutes } from '@staff/core/contract/payroll'
import { fingerprintOf, NO_CHOICES } from '@staff/core/pay/draft'
import { redraftOf } from '@staff/core/pay/drift'
import type { PayFacts } from '@staff/core/pay/facts'
import { payMonthOf, type PayMonth } from '@staff/core/pay/payMonth'
import { addMonths, monthOf } from '@staff/core/time/seoul'
import { sumOf } from '@staff/core/utils/lists'
import type { Handlers } from '../../http/context'
import { inSteps } from '../../http/steps'
import { memberById } from '../../queries/members'
import { isPublished, shiftById } from '../../queries/shifts'
import { timelineDuring } from '../../queries/timelines'
import { weekAround } from '../schedule/reads'
import { payTermsAfter } from '../terms/handlers'
import { loadPayMonths } from './payInputs'
import { sentFiguresOf } from './payrollMonth'
import { SUMMARY_COLUMNS } from './stubRows'

/** Wage claims last three years. */
const MONTHS_PREVIEWED = 36

const withFacts = (
    { calendar, facts, rates }: PayMonth,
    changes: Partial<PayFacts>,
): PayMonth => payMonthOf(calendar, { ...facts, ...changes }, rates)

export const previewHandlers: Handlers<
    Pick<typeof payrollRoutes, 'previewPayTerms' | 'previewShiftRemoval'>
> = {
    previewPayTerms: async (input, { db }) => {
        const terms = await payTermsAfter(db, input)
        const member = await memberById(db, input.membershipId)
        const stubs = await db
            .selectFrom('payStubs')
            .select(SUMMARY_COLUMNS)
            .where('membershipId', '=', member.id)
            .where('sentAt', 'is not', null)
            .where('supersededAt', 'is', null)
            // A correction can reach back any distance. A change reaches the month whose last week it begins in.
            .where(
                'month',
                '>=',
                input.replaces === undefined
                    ? addMonths(monthOf(input.from), -1)
                    : '',
            )
            .orderBy('month', 'desc')
            .limit(MONTHS_PREVIEWED)
            .execute()
        return inSteps(stubs.toReversed(), 1, async ([stub]) => {
            if (!stub) return []
            return (
                await loadPayMonths(db, member, [stub.month])
            ).payMonths.flatMap((month) => {
                const figures = sentFiguresOf(stub)
                const [before, after] = [
                    redraftOf(month, figures),
                    redraftOf(withFacts(month, { terms }), figures),
                ]
                return fingerprintOf(before) === fingerprintOf(after)
                    ? []
                    : { month: stub.month, difference: after.net - before.net }
            })
        })
    },

    previewShiftRemoval: async ({ shiftId }, { db, now }) => {
        const shift = await shiftById(db, shiftId)
        const member = await memberById(db, shift.membershipId)
        if (
            !isPublished(shift) ||
            !isClockedInFor(shift, await timelineDuring(db, member, shift), now)
        )
            return { worked: false, difference: 0 }
        const { first, last } = await weekAround(db, shift.storeId, shift.date)
        const { payMonths } = await loadPayMonths(db, member, [
            ...new Set([monthOf(first), monthOf(last)]),
        ])
        const grossOf = (month: PayMonth): number =>
            redraftOf(month, { choices: NO_CHOICES, payDate: last }).gross
        return {
            worked: true,
            difference: sumOf(
                payMonths,
                (month) =>
                    grossOf(
                        withFacts(month, {
                            shifts: month.facts.shifts.filter(
                                ({ start }) => start !== shift.start,
                            ),
                        }),
                    ) - grossOf(month),
            ),
        }
    },
}
