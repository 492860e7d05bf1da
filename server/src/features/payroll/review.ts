// A stub as the owner sees it.
import { REVIEW_PAGE } from '@staff/core/contract/attendance'
import type { StubReview } from '@staff/core/contract/payroll'
import { Statement } from '@staff/core/contract/payStatement'
import { notesOn } from '@staff/core/pay/notes'
import { dayOf } from '@staff/core/time/seoul'
import type { Db } from '../../db/database'
import type { PayStubRow } from '../../db/tables/payroll'
import type { TxContext } from '../../http/context'
import { recordsInContext } from '../attendance/review'
import { publishedShiftsOfMember } from '../../queries/shifts'
import { memberMonthOf } from './payrollMonth'
import {
    listDraft,
    listSent,
    liveDraftOf,
    statementOf,
    type LiveDraft,
} from './stubStatus'
import { choicesOf } from './stubRows'

export const frozenStatement = (json: string): Statement =>
    Statement.parse(JSON.parse(json))

export async function reviewDraft(
    db: Db,
    live: LiveDraft,
): Promise<StubReview> {
    const { memberMonth, choices, waitsFor } = live
    const { recordIds, overdue, missed } = live.unresolved
    const { month, store, member } = memberMonth
    const open = [
        ...overdue,
        ...missed.flatMap(({ pending }) =>
            pending?.end === null ? [pending] : [],
        ),
    ]
    const shifts = await publishedShiftsOfMember(
        db,
        member.id,
        month.calendar.first,
        month.calendar.last,
    )
    return {
        ...listDraft(live),
        statement: statementOf(live),
        choices,
        notes: notesOn(month, {
            today: dayOf(memberMonth.now),
            weekStartDay: store.weekStartDay,
            firstDayInApp: dayOf(store.createdAt),
        }),
        records: await recordsInContext(db, recordIds.slice(0, REVIEW_PAGE)),
        openIns: await recordsInContext(
            db,
            open.map((session) => session.inRecordId),
        ),
        missedShifts: shifts
            .filter((shift) =>
                missed.some(
                    ({ start, pending }) => start === shift.start && !pending,
                ),
            )
            .map((shift) => ({
                ...shift,
                absent: choices.absences.includes(shift.start),
            })),
        staleEarlierStubId: waitsFor.includes('earlierStubOutOfDate')
            ? (memberMonth.before?.stub.id ?? null)
            : null,
        correctionId: null,
        correctsId: memberMonth.sent.at(-1)?.id ?? null,
    }
}

export async function reviewStub(
    context: TxContext,
    row: PayStubRow,
): Promise<StubReview> {
    const memberMonth = await memberMonthOf(context, row)
    if (row.statement === null)
        return reviewDraft(context.db, liveDraftOf(memberMonth))
    const index = memberMonth.sent.findIndex(({ id }) => id === row.id)
    return {
        ...listSent(memberMonth, row),
        statement: frozenStatement(row.statement),
        choices: choicesOf(row),
        notes: [],
        records: [],
        openIns: [],
        missedShifts: [],
        staleEarlierStubId: null,
        correctionId:
            (memberMonth.sent[index + 1] ?? memberMonth.draft)?.id ?? null,
        correctsId: memberMonth.sent[index - 1]?.id ?? null,
    }
}
