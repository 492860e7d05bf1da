// Where a stub stands now: a draft's figures and what it waits for, or a sent stub's drift.
import { Blocker, type Choices } from '@staff/core/contract/payDraft'
import type { ListedStub } from '@staff/core/contract/payroll'
import type { Statement } from '@staff/core/contract/payStatement'
import { amountIn } from '@staff/core/pay/calculate'
import {
    draftOf,
    NO_CHOICES,
    redraftOf,
    fingerprintOf,
    type Draft,
} from '@staff/core/pay/draft'
import { hasHolidayData } from '@staff/core/pay/holidays'
import { payDateFor } from '@staff/core/pay/payday'
import type { PayMonth } from '@staff/core/pay/payMonth'
import { newId } from '../../db/values'
import { digest } from '../../http/signIns'
import type { MemberMonth } from './payrollMonth'
import {
    unresolvedAttendanceOf,
    type UnresolvedAttendance,
} from './unresolvedAttendance'
import { choicesOf, presentStub, type StubSummary } from './stubRows'

const VERSION_LENGTH = 16

export const versionOf = (id: string, result: string): string =>
    digest(id + result).slice(0, VERSION_LENGTH)

export interface Drift {
    readonly result: string
    readonly difference: number
}

/** Null while the month still comes to what was sent, or to what was settled elsewhere. */
export function driftOf(stub: StubSummary, month: PayMonth): Drift | null {
    if (stub.supersededAt !== null) return null
    const draft = redraftOf(month, choicesOf(stub))
    const result = fingerprintOf(draft)
    return result === stub.result || result === stub.settledResult
        ? null
        : { result, difference: draft.net - stub.net }
}

export interface LiveDraft {
    readonly memberMonth: MemberMonth
    /** The row as it would be stored now. */
    readonly summary: StubSummary
    readonly choices: Choices
    readonly draft: Draft
    readonly unresolved: UnresolvedAttendance
    readonly waitsFor: Blocker[]
}

function summaryOf(
    { draft: stored, sent, store, member, month }: MemberMonth,
    choices: Choices,
    draft: Draft,
): StubSummary {
    const { lines, workedMin, gross, deductions, net } = draft
    return {
        id: stored?.id ?? newId(),
        storeId: store.id,
        membershipId: member.id,
        month: month.calendar.month,
        sentAt: null,
        supersededAt: null,
        settledResult: null,
        earlierNet: sent.at(-1)?.net ?? null,
        payDate:
            choices.payDate ?? payDateFor(month.calendar.month, store.payday),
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
    const { month, before } = memberMonth
    const draft = draftOf(month, choices)
    const unresolved = unresolvedAttendanceOf(memberMonth)
    const holds: Partial<Record<Blocker, boolean>> = {
        earlierStubOutOfDate:
            before !== undefined && driftOf(before.stub, before.month) !== null,
        unreviewedRecord: unresolved.recordIds.length > 0,
        overdueSession: unresolved.overdue.length > 0,
        missedShift: unresolved.missed.some(
            ({ start }) => !choices.absences.includes(start),
        ),
        unansweredFinding: draft.findings.some(
            ({ answer }) => answer === 'open',
        ),
        holidaysUnknown:
            !choices.holidaysConfirmed && !hasHolidayData(month.calendar.month),
        negativeNet: draft.overdrawn > 0,
    }
    const waitsFor = Blocker.options.filter((blocker) => holds[blocker])
    return {
        memberMonth,
        summary: summaryOf(memberMonth, choices, draft),
        choices,
        draft,
        unresolved,
        waitsFor,
    }
}

export function statementOf({
    memberMonth,
    summary,
    draft,
}: LiveDraft): Statement {
    const { store, member, month } = memberMonth
    const corrected = memberMonth.sent.at(-1)
    const { dates } = month.calendar
    return {
        ...draft,
        format: 1,
        month: summary.month,
        payDate: summary.payDate,
        store: { name: store.name, bizRegNo: store.bizRegNo },
        worker: { name: member.name, staffNumber: member.staffNumber ?? 0 },
        salaried: !dates.every(month.isHourlyOn),
        fivePlusStaff: dates.some(month.isFivePlusOn),
        sessions: month.days.flatMap((day) => day.sessions),
        earlier: corrected?.sentAt
            ? { net: corrected.net, sentAt: corrected.sentAt }
            : null,
    }
}

export const listDraft = ({
    memberMonth,
    summary,
    draft,
    waitsFor,
}: LiveDraft): ListedStub & Pick<Draft, 'findings'> => ({
    ...presentStub(summary),
    name: memberMonth.member.name,
    version: versionOf(summary.id, summary.result),
    waitsFor,
    findings: draft.findings,
    lowWage: draft.lowWage,
    outOfDateBy: null,
})

export function listSent(
    memberMonth: MemberMonth,
    stub: StubSummary,
): ListedStub & Pick<Draft, 'findings'> {
    const drift = driftOf(stub, memberMonth.month)
    return {
        ...presentStub(stub),
        name: memberMonth.member.name,
        version: versionOf(stub.id, drift?.result ?? stub.result),
        waitsFor: [],
        findings: [],
        lowWage: null,
        outOfDateBy: drift?.difference ?? null,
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
