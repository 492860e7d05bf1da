// The owner's choices for a draft.
import { MAX_OWN_LINES, type Choices } from '@staff/core/contract/payDraft'
import type { payrollRoutes } from '@staff/core/contract/payroll'
import type { StubReview } from '@staff/core/contract/payStub'
import { ItemisedKind } from '@staff/core/contract/payStatement'
import { addAll, withAnswers } from '@staff/core/pay/answers'
import { deductionTypeOf } from '@staff/core/pay/deductions/forMonth'
import { latestPayDate } from '@staff/core/pay/payday'
import type { Calendar } from '@staff/core/pay/payMonth'
import { changedFrom } from '@staff/core/time/dated'
import type { Day } from '@staff/core/time/seoul'
import { newId } from '../../db/values'
import type { Handlers, ReadContext } from '../../http/context'
import { notFound, Refusal, refuseAtLimit } from '../../http/refusal'
import { changeMember } from '../../queries/members'
import { savePayTerms } from '../../queries/terms'
import { isOwed, memberMonthOf, writePayrollInSteps } from './payrollMonth'
import { reviewDraft } from './review'
import { storeDrafts, stubById } from './stubRows'
import { draftVersion, liveDraftOf, type LiveDraft } from './stubStatus'

export async function liveDraftById(
    context: ReadContext,
    stubId: string,
): Promise<LiveDraft> {
    const row = await stubById(context.db, stubId)
    if (row.sentAt !== null) throw new Refusal(409, 'stubAlreadySent')
    return liveDraftOf(await memberMonthOf(context, row))
}

/** Stores a draft as it is after a change to its facts, which the owner then sees. */
export async function redraft(
    context: ReadContext,
    stubId: string,
): Promise<StubReview> {
    const live = await liveDraftById(context, stubId)
    await storeDrafts(context.db, [live.summary])
    return reviewDraft(context.db, live)
}

async function adjust(
    context: ReadContext,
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

function checkPayDate(
    payDate: Day,
    { first, month }: Calendar,
    today: Day,
): void {
    const last = latestPayDate(month, today)
    if (payDate < first || payDate > last)
        throw new Refusal(
            409,
            payDate < first ? 'payDateTooEarly' : 'payDateTooLate',
            { first, last },
            { field: 'payDate' },
        )
}

type Adjustment =
    | 'adjustDraft'
    | 'addRaisingFindings'
    | 'addStubLine'
    | 'removeStubLine'
    | 'setStubDeductions'
    | 'itemiseDeductions'

export const adjustingHandlers: Handlers<
    Pick<typeof payrollRoutes, Adjustment>
> = {
    adjustDraft: async (
        { stubId, answers = [], otherStores, ...changes },
        context,
    ) => {
        if (otherStores === 'separate')
            await changeMember(
                context.db,
                (await stubById(context.db, stubId)).membershipId,
                { separateBusiness: 1 },
            )
        return adjust(context, stubId, ({ choices, draft, memberMonth }) => {
            const isCurrent = answers.every((given) =>
                draft.findings.some(
                    ({ kind, amount }) =>
                        kind === given.kind && amount === given.amount,
                ),
            )
            if (!isCurrent) throw new Refusal(409, 'findingChanged')
            if (changes.payDate)
                checkPayDate(
                    changes.payDate,
                    memberMonth.month.calendar,
                    context.today,
                )
            return {
                ...changes,
                ...(otherStores && { otherStoresConfirmed: true }),
                answers: withAnswers(choices.answers, answers),
            }
        })
    },

    addRaisingFindings: async ({ versions, ...selection }, context) => {
        const seen = new Set(versions)
        const added = await writePayrollInSteps(
            context,
            selection,
            async (memberMonths, { db }) => {
                const drafts = memberMonths
                    .filter((each) => each.draft && isOwed(each))
                    .map((each) => liveDraftOf(each))
                    .filter(({ summary }) => seen.has(draftVersion(summary)))
                const answers = drafts.map(({ draft }) =>
                    addAll(draft.findings),
                )
                await storeDrafts(
                    db,
                    drafts.map(
                        ({ memberMonth, choices }, index) =>
                            liveDraftOf(memberMonth, {
                                ...choices,
                                answers: withAnswers(
                                    choices.answers,
                                    answers[index] ?? [],
                                ),
                            }).summary,
                    ),
                )
                return answers.flat()
            },
        )
        return { added: added.length }
    },

    addStubLine: ({ stubId, ...line }, context) =>
        adjust(context, stubId, ({ choices: { ownLines } }) => {
            refuseAtLimit(ownLines.length, MAX_OWN_LINES)
            return { ownLines: [...ownLines, { key: newId(), ...line }] }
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

    itemiseDeductions: async ({ stubId }, context) => {
        const { member, month } = (await liveDraftById(context, stubId))
            .memberMonth
        if (deductionTypeOf(month) !== 'insurance')
            throw new Refusal(409, 'notFlatInsurance')
        const terms = changedFrom(
            month.facts.terms,
            month.calendar.first,
            (entry) =>
                entry.deductionType === 'insurance'
                    ? { ...entry, deductionType: 'itemised' as const }
                    : entry,
        )
        await savePayTerms(context.db, member.id, terms)
        return redraft(context, stubId)
    },
}
