// A stub as the owner sees it.
import { REVIEW_PAGE } from '@staff/core/contract/attendance'
import type { StubReview } from '@staff/core/contract/payroll'
import { Statement } from '@staff/core/contract/payStatement'
import { notesOn } from '@staff/core/pay/notes'
import { dayOf } from '@staff/core/time/seoul'
import type { Db } from '../../db/database'
import type { PayStubRow } from '../../db/tables/payroll'
import type { Moment } from '../../http/handler'
import { recordsInContext } from '../attendance/review'
import { publishedShiftsOfMember } from '../schedule/shifts'
import { pageOf } from './book'
import {
    listDraft,
    listSent,
    liveDraftOf,
    statementOf,
    type LiveDraft,
} from './standing'
import { choicesOf } from './stubRows'

export const frozenStatement = (json: string): Statement =>
    Statement.parse(JSON.parse(json))

export async function reviewDraft(
    db: Db,
    live: LiveDraft,
): Promise<StubReview> {
    const { page, choices, waitsFor } = live
    const { recordIds, overdue, missed } = live.looseEnds
    const { month, store, member } = page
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
            today: dayOf(page.now),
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
            ? (page.before?.stub.id ?? null)
            : null,
        correctionId: null,
        correctsId: page.sent.at(-1)?.id ?? null,
    }
}

export async function reviewStub(
    moment: Moment,
    row: PayStubRow,
): Promise<StubReview> {
    const page = await pageOf(moment, row)
    if (row.statement === null) return reviewDraft(moment.db, liveDraftOf(page))
    const index = page.sent.findIndex(({ id }) => id === row.id)
    return {
        ...listSent(page, row),
        statement: frozenStatement(row.statement),
        choices: choicesOf(row),
        notes: [],
        records: [],
        openIns: [],
        missedShifts: [],
        staleEarlierStubId: null,
        correctionId: (page.sent[index + 1] ?? page.draft)?.id ?? null,
        correctsId: page.sent[index - 1]?.id ?? null,
    }
}
