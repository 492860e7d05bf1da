// What holds a draft up.
import {
    Blocker,
    type AskedSlot,
    type Choices,
    type ComparedWeek,
} from '../contract/payDraft'
import type { StubReview } from '../contract/payStub'
import { dayOf, type Day, type Instant } from '../time/seoul'
import { deductionTypeOf } from './deductions/forMonth'
import type { Draft } from './draft'
import { hasHolidayData } from './holidays'
import type { PayMonth } from './payMonth'
import {
    earlyLeaves,
    emptyAgreedDays,
    outgrownWeeks,
    weeksWithOtherStores,
} from './questions'
import { missingRates } from './rates'
import { hasYearOfService } from './severance'
import type { Timesheet } from './timesheet'
import {
    unresolvedAttendanceOf,
    type UnresolvedAttendance,
    type Waiting,
} from './unresolvedAttendance'

/** What a draft's questions depend on, beyond the facts of its pay. */
export interface Circumstances extends Waiting {
    readonly now: Instant
    /** The day on which the store began to use the app. */
    readonly firstDayInApp: Day
    readonly earlierStubOutOfDate: boolean
    /** The same person at the owner's other stores, unless the businesses are separate. */
    readonly elsewhere: readonly Timesheet[]
    readonly severanceDecided: boolean
}

export interface Questions
    extends
        UnresolvedAttendance,
        Pick<
            StubReview,
            | 'emptyAgreedDays'
            | 'earlyLeaves'
            | 'outgrownWeeks'
            | 'missingRates'
            | 'hasSeverance'
        > {
    readonly otherStoreWeeks: ComparedWeek[]
}

export function questionsOf(
    month: PayMonth,
    circumstances: Circumstances,
): Questions {
    const { now, firstDayInApp, elsewhere } = circumstances
    const { facts, rates, calendar } = month
    return {
        emptyAgreedDays: emptyAgreedDays(month, dayOf(now), firstDayInApp),
        earlyLeaves: earlyLeaves(month, now),
        outgrownWeeks: outgrownWeeks(month, dayOf(now), firstDayInApp),
        otherStoreWeeks: weeksWithOtherStores(month, elsewhere),
        missingRates: missingRates(
            rates,
            calendar.month,
            deductionTypeOf(month) === 'itemised',
        ),
        hasSeverance: hasYearOfService(facts) && month.has(facts.leftAt),
        ...unresolvedAttendanceOf(month, circumstances, now),
    }
}

export function blockersOf(
    month: PayMonth,
    draft: Draft,
    choices: Choices,
    questions: Questions,
    circumstances: Circumstances,
): Blocker[] {
    const isOpen = ({ answer }: AskedSlot): boolean => answer === null
    const holds: Record<Blocker, boolean> = {
        monthNotBegun: dayOf(circumstances.now) < month.calendar.first,
        earlierStubOutOfDate: circumstances.earlierStubOutOfDate,
        unreviewedRecord: questions.recordIds.length > 0,
        correctionRequest: questions.correctionRequestIds.length > 0,
        overdueSession: questions.overdue.length > 0,
        missedShift: questions.missed.some(
            ({ shift }) => month.answerFor(shift) !== 'absent',
        ),
        emptyAgreedDay: questions.emptyAgreedDays.some(isOpen),
        leftEarly: questions.earlyLeaves.some(
            ({ answer }) => answer !== 'ownChoice' && answer !== 'sentHome',
        ),
        agreedWeekOutgrown:
            !choices.agreedWeekConfirmed && questions.outgrownWeeks.length > 0,
        otherStores:
            !choices.otherStoresConfirmed &&
            questions.otherStoreWeeks.length > 0,
        unansweredFinding: draft.findings.some(
            ({ answer }) => answer === 'open',
        ),
        severance: questions.hasSeverance && !circumstances.severanceDecided,
        holidaysUnknown:
            !choices.holidaysConfirmed && !hasHolidayData(month.calendar.month),
        // The minimum wage only ever warns, so it holds nothing up by itself.
        ratesUnknown:
            !choices.ratesConfirmed &&
            questions.missingRates.some((name) => name !== 'minimumWage'),
        negativeNet: draft.overdrawn > 0,
        // Only a send knows which figures the owner saw.
        figuresChanged: false,
    }
    return Blocker.options.filter((blocker) => holds[blocker])
}

/** Until then more work can come. Such a draft can be sent by itself, but is not counted as ready. */
export const isOver = (
    { calendar, facts: { leftAt } }: PayMonth,
    today: Day,
): boolean => calendar.last < today || (leftAt !== null && leftAt <= today)
