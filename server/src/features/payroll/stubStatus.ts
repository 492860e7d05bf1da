// Where a stub stands now: a draft's figures and what it waits for, or how a sent stub is out of date.
import type { Blocker, Choices } from '@staff/core/contract/payDraft'
import type { ListedStub } from '@staff/core/contract/payStub'
import type { Statement } from '@staff/core/contract/payStatement'
import {
    blockersOf,
    isOver,
    questionsOf,
    type Questions,
} from '@staff/core/pay/blockers'
import { amountIn } from '@staff/core/pay/calculate'
import {
    draftOf,
    fingerprintOf,
    NO_CHOICES,
    type Draft,
} from '@staff/core/pay/draft'
import { proposePaidSoFar } from '@staff/core/pay/paidSoFar'
import { correctionPayDate, payDateFor } from '@staff/core/pay/payday'
import { statementOf } from '@staff/core/pay/statement'
import { dayOf } from '@staff/core/time/seoul'
import { newId } from '../../db/values'
import { digest } from '../../http/signIns'
import type { MemberMonth } from './payrollMonth'
import { choicesOf, presentStub, type StubSummary } from './stubRows'

const VERSION_LENGTH = 16

export const versionOf = (id: string, result: string): string =>
    digest(id + result).slice(0, VERSION_LENGTH)

/** What is left to pay on a correction is among the figures that the owner saw. */
export const draftVersion = ({ id, result, paidSoFar }: StubSummary): string =>
    versionOf(id, result + String(paidSoFar ?? ''))

export interface LiveDraft {
    readonly memberMonth: MemberMonth
    /** The row as it would be stored now. */
    readonly summary: StubSummary
    readonly choices: Choices
    readonly draft: Draft
    readonly questions: Questions
    readonly waitsFor: Blocker[]
}

function summaryOf(
    { draft: stored, sent, store, member, month, circumstances }: MemberMonth,
    choices: Choices,
    draft: Draft,
): StubSummary {
    const { lines, workedMin, gross, deductions, net, payDate } = draft
    const corrected = sent.at(-1)
    return {
        id: stored?.id ?? newId(),
        storeId: store.id,
        membershipId: member.id,
        month: month.calendar.month,
        sentAt: null,
        supersededAt: null,
        settled: 0,
        earlierNet: corrected?.net ?? null,
        paidSoFar: corrected
            ? (choices.paidSoFar ??
              proposePaidSoFar(corrected, dayOf(circumstances.now)))
            : null,
        payDate,
        workedMin,
        basePay: amountIn(lines, 'basePay'),
        weeklyHolidayPay: amountIn(lines, 'weeklyHolidayPay'),
        overtimePay: amountIn(lines, 'overtimePay'),
        nightPay: amountIn(lines, 'nightPay'),
        holidayPay: amountIn(lines, 'holidayPay'),
        gross,
        deductions,
        net,
        choices: JSON.stringify(choices),
        result: fingerprintOf(draft),
    }
}

export function liveDraftOf(
    memberMonth: MemberMonth,
    choices = memberMonth.draft ? choicesOf(memberMonth.draft) : NO_CHOICES,
): LiveDraft {
    const { month, store, sent, circumstances } = memberMonth
    const corrected = sent.at(-1)
    const usualPayDate = corrected
        ? correctionPayDate(
              corrected.payDate,
              store.payday,
              dayOf(circumstances.now),
          )
        : payDateFor(month.calendar.month, store.payday)
    const draft = draftOf(month, {
        choices,
        payDate: choices.payDate ?? usualPayDate,
        keepsAdded: corrected !== undefined,
    })
    const questions = questionsOf(month, circumstances)
    return {
        memberMonth,
        summary: summaryOf(memberMonth, choices, draft),
        choices,
        draft,
        questions,
        waitsFor: blockersOf(month, draft, choices, questions, circumstances),
    }
}

export function draftStatement({
    memberMonth: { store, member, month, sent },
    summary,
    draft,
}: LiveDraft): Statement {
    const corrected = sent.at(-1)
    return statementOf(month, draft, {
        store,
        worker: { name: member.name, staffNumber: member.staffNumber ?? 0 },
        earlier: corrected?.sentAt
            ? { net: corrected.net, sentAt: corrected.sentAt }
            : null,
        paidSoFar: summary.paidSoFar ?? undefined,
    })
}

export const listDraft = ({
    memberMonth: { member, month, circumstances },
    summary,
    draft,
    waitsFor,
}: LiveDraft): ListedStub & Pick<Draft, 'findings'> => ({
    ...presentStub(summary),
    name: member.listedName,
    accountDeleted: member.accountDeleted,
    version: draftVersion(summary),
    waitsFor,
    ready: waitsFor.length === 0 && isOver(month, dayOf(circumstances.now)),
    findings: draft.findings,
    lowWage: draft.lowWage,
    outOfDateBy: null,
    settled: 0,
})

export function listSent(
    { member, drift: driftInForce }: MemberMonth,
    stub: StubSummary,
): ListedStub & Pick<Draft, 'findings'> {
    const drift = stub.supersededAt === null ? driftInForce : null
    return {
        ...presentStub(stub),
        name: member.listedName,
        accountDeleted: member.accountDeleted,
        version: versionOf(stub.id, drift?.fingerprint ?? stub.result),
        waitsFor: [],
        ready: false,
        findings: [],
        lowWage: null,
        outOfDateBy: drift?.difference ?? null,
        settled: stub.settled,
    }
}

/** A member's newest stub: the sent one, unless there is a draft to work on. */
export function newestOf(memberMonth: MemberMonth): {
    readonly listed: ListedStub
    readonly live?: LiveDraft
} {
    const sent = memberMonth.sent.at(-1)
    if (sent && !memberMonth.draft)
        return { listed: listSent(memberMonth, sent) }
    const live = liveDraftOf(memberMonth)
    return { listed: listDraft(live), live }
}
