// A stub as the owner sees it.
import { REVIEW_PAGE } from '@staff/core/contract/attendance'
import type { StubReview } from '@staff/core/contract/payStub'
import { itemisedNetOf } from '@staff/core/pay/draft'
import { notesOn } from '@staff/core/pay/notes'
import { spanOfDays } from '@staff/core/time/interval'
import { dayOf } from '@staff/core/time/seoul'
import type { Db } from '../../db/database'
import type { PayStubRow } from '../../db/tables/payroll'
import type { ReadContext } from '../../http/context'
import { publishedShiftsIn } from '../../queries/shifts'
import {
    presentCorrections,
    waitingCorrections,
} from '../attendance/correctionRequests'
import { recordsInContext } from '../attendance/review'
import { memberMonthOf } from './payrollMonth'
import { choicesOf, frozenStatement } from './stubRows'
import {
    draftStatement,
    listDraft,
    listSent,
    liveDraftOf,
    type LiveDraft,
} from './stubStatus'

const NO_QUESTIONS = {
    notes: [],
    records: [],
    openIns: [],
    missedShifts: [],
    correctionRequests: [],
    emptyAgreedDays: [],
    earlyLeaves: [],
    outgrownWeeks: [],
    otherStores: { names: [], weeks: [] },
    missingRates: [],
    itemisedNet: null,
    lacksAgreedWeek: false,
    hasSeverance: false,
    staleEarlierStubId: null,
} satisfies Partial<StubReview>

export async function reviewDraft(
    db: Db,
    live: LiveDraft,
): Promise<StubReview> {
    const { memberMonth, choices, draft, questions } = live
    const { recordIds, correctionRequestIds, overdue, missed } = questions
    const { month, member, circumstances } = memberMonth
    const open = [
        ...overdue,
        ...missed.flatMap(({ pending }) =>
            pending?.end === null ? [pending] : [],
        ),
    ]
    const shifts = await publishedShiftsIn(
        db,
        [member.id],
        spanOfDays(month.calendar.first, month.calendar.last),
    )
    const requests =
        correctionRequestIds.length === 0
            ? []
            : await waitingCorrections(db, [member.storeId])
                  .where('id', 'in', correctionRequestIds)
                  .execute()
    return {
        ...questions,
        ...listDraft(live),
        statement: draftStatement(live),
        choices,
        notes: notesOn(
            month,
            dayOf(circumstances.now),
            circumstances.firstDayInApp,
        ),
        records: await recordsInContext(db, recordIds.slice(0, REVIEW_PAGE)),
        openIns: await recordsInContext(
            db,
            open.map((session) => session.inRecordId),
        ),
        correctionRequests: await presentCorrections(db, requests),
        missedShifts: shifts
            .filter(({ start }) =>
                missed.some(
                    ({ shift, pending }) => shift.start === start && !pending,
                ),
            )
            .map((shift) => ({
                ...shift,
                absent: month.answerFor(shift) === 'absent',
            })),
        otherStores: {
            names: memberMonth.otherStoreNames,
            weeks: questions.otherStoreWeeks,
        },
        itemisedNet: itemisedNetOf(month, draft, choices),
        lacksAgreedWeek:
            member.leftAt === null &&
            month.facts.terms.at(-1)?.agreedWeek === null,
        staleEarlierStubId: memberMonth.staleEarlierStubId,
        correctionId: null,
        correctsId: memberMonth.sent.at(-1)?.id ?? null,
    }
}

export async function reviewStub(
    context: ReadContext,
    row: PayStubRow,
): Promise<StubReview> {
    const memberMonth = await memberMonthOf(context, row)
    if (row.statement === null)
        return reviewDraft(context.db, liveDraftOf(memberMonth))
    const { sent, draft } = memberMonth
    const index = sent.findIndex(({ id }) => id === row.id)
    return {
        ...NO_QUESTIONS,
        ...listSent(memberMonth, row),
        statement: frozenStatement(row.statement),
        choices: choicesOf(row),
        correctionId: (sent[index + 1] ?? draft)?.id ?? null,
        correctsId: sent[index - 1]?.id ?? null,
    }
}
