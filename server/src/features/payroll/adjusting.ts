// The owner's changes to a draft.
import { MAX_OWN_LINES, type Choices } from '@staff/core/contract/payDraft'
import type { payrollRoutes, StubReview } from '@staff/core/contract/payroll'
import { ItemisedKind } from '@staff/core/contract/payStatement'
import { newId } from '../../db/values'
import type { Handlers, TxContext } from '../../http/context'
import { notFound, Refusal, refuseAtLimit } from '../../http/refusal'
import { memberMonthOf } from './payrollMonth'
import { reviewDraft } from './review'
import { liveDraftOf, type LiveDraft } from './stubStatus'
import { storeDrafts, stubById } from './stubRows'

export async function liveDraftById(
    context: TxContext,
    stubId: string,
): Promise<LiveDraft> {
    const row = await stubById(context.db, stubId)
    if (row.sentAt !== null) throw new Refusal(409, 'stubAlreadySent')
    return liveDraftOf(await memberMonthOf(context, row))
}

async function adjust(
    context: TxContext,
    stubId: string,
    change: (before: LiveDraft) => Partial<Choices>,
): Promise<StubReview> {
    const before = await liveDraftById(context, stubId)
    const after = liveDraftOf(before.memberMonth, {
        ...before.choices,
        ...change(before),
    })
    // A draft that lost hours can be overdrawn already, and must stay open to mending.
    if (after.draft.overdrawn > before.draft.overdrawn)
        throw new Refusal(409, 'netBelowZero', {
            amount: after.draft.overdrawn,
        })
    await storeDrafts(context.db, [after.summary])
    return reviewDraft(context.db, after)
}

type Adjustment =
    | 'adjustDraft'
    | 'addStubLine'
    | 'removeStubLine'
    | 'setStubDeductions'
    | 'confirmAbsences'

export const adjustingHandlers: Handlers<
    Pick<typeof payrollRoutes, Adjustment>
> = {
    adjustDraft: ({ stubId, answers = [], ...changes }, context) =>
        adjust(context, stubId, ({ choices, draft, memberMonth }) => {
            const isCurrent = answers.every((given) =>
                draft.findings.some(
                    ({ kind, amount }) =>
                        kind === given.kind && amount === given.amount,
                ),
            )
            if (!isCurrent) throw new Refusal(409, 'findingChanged')
            const { first } = memberMonth.month.calendar
            if (changes.payDate && changes.payDate < first)
                throw new Refusal(
                    409,
                    'payDateTooEarly',
                    { first },
                    { field: 'payDate' },
                )
            const byKind = new Map(
                [...choices.answers, ...answers].map((given) => [
                    given.kind,
                    given,
                ]),
            )
            return { ...changes, answers: [...byKind.values()] }
        }),

    addStubLine: ({ stubId, name, amount }, context) =>
        adjust(context, stubId, ({ choices: { ownLines } }) => {
            refuseAtLimit(ownLines.length, MAX_OWN_LINES)
            return { ownLines: [...ownLines, { key: newId(), name, amount }] }
        }),

    removeStubLine: ({ stubId, key }, context) =>
        adjust(context, stubId, ({ choices: { ownLines } }) => {
            if (!ownLines.some((line) => line.key === key)) throw notFound()
            return { ownLines: ownLines.filter((line) => line.key !== key) }
        }),

    setStubDeductions: ({ stubId, otherName, ...amounts }, context) =>
        adjust(context, stubId, () => {
            const items = ItemisedKind.options.flatMap((kind) => {
                const amount = amounts[kind]
                const name =
                    kind === 'other' ? (otherName ?? undefined) : undefined
                return amount === null ? [] : [{ kind, name, amount }]
            })
            return { deductions: items.length > 0 ? items : null }
        }),

    confirmAbsences: async ({ stubId, shiftIds }, context) => {
        const shifts = await context.db
            .selectFrom('shifts')
            .select(['membershipId', 'start'])
            .where('id', 'in', shiftIds)
            .execute()
        return adjust(context, stubId, ({ choices, unresolved, summary }) => {
            const missed = unresolved.missed.map(({ start }) => start)
            if (
                !shifts.every(
                    ({ membershipId, start }) =>
                        membershipId === summary.membershipId &&
                        missed.includes(start),
                )
            )
                throw new Refusal(409, 'shiftNotMissed')
            const confirmed = [
                ...choices.absences,
                ...shifts.map(({ start }) => start),
            ]
            return {
                absences: missed.filter((start) => confirmed.includes(start)),
            }
        })
    },
}
