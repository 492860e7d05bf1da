// What a draft's questions depend on, beyond the facts of its pay.
import { wholeWeeksOf } from '@staff/core/pay/lookback'
import type { Calendar } from '@staff/core/pay/payMonth'
import { timesheetOf, type Timesheet } from '@staff/core/pay/timesheet'
import type { WaitingItem } from '@staff/core/pay/unresolvedAttendance'
import { wasEmployedIn } from '@staff/core/staff/employment'
import { spanOfDays, type DayRange } from '@staff/core/time/interval'
import { DAY, MINUTE } from '@staff/core/time/seoul'
import { groupBy } from '@staff/core/utils/lists'
import { sql } from 'kysely'
import type { Db } from '../../db/database'
import type { StoreRow } from '../../db/tables/staff'
import { byMember, type MemberRow } from '../../queries/members'
import { waitingCorrections } from '../attendance/correctionRequests'
import { loadPayInputs, loadStoreConditions } from './payInputs'

/** How far a record can lie from the work day of its session. */
const RECORD_MARGIN = 3 * DAY

type Waiting = (WaitingItem & { readonly membershipId: string })[]

export async function loadWaiting(
    db: Db,
    storeId: string,
    { first, last }: DayRange,
): Promise<Record<'records' | 'correctionRequests', Map<string, Waiting>>> {
    const { start, end } = spanOfDays(first, last)
    const records = await db
        .selectFrom('clockRecords as record')
        .leftJoin('workSessions as session', 'session.id', 'record.sessionId')
        .select(['record.id', 'record.membershipId', 'time', 'start', 'end'])
        .where('record.storeId', '=', storeId)
        .where('awaitsReview', '=', sql.lit(1))
        .where('time', '>=', start - RECORD_MARGIN)
        .where((row) =>
            row.or([
                row('time', '<', end + RECORD_MARGIN),
                row('start', '<', end),
            ]),
        )
        .orderBy('time')
        .execute()
    const requests = await waitingCorrections(db, [storeId])
        .where('time', '>=', start - RECORD_MARGIN)
        .where('time', '<', end + RECORD_MARGIN)
        .execute()
    return {
        records: byMember(records),
        // A clock-out that is asked about belongs to work that began before it.
        correctionRequests: byMember(
            requests.map((request) => ({
                ...request,
                start:
                    request.end === null ? request.time - MINUTE : request.time,
            })),
        ),
    }
}

export interface OtherStore {
    readonly name: string
    readonly timesheet: Timesheet
}

/** By user: their work at the same owner's other stores. */
export async function loadOtherStores(
    db: Db,
    store: StoreRow,
    members: readonly MemberRow[],
    calendar: Calendar,
): Promise<Map<string, OtherStore[]>> {
    const userIds = members
        .filter(({ separateBusiness }) => !separateBusiness)
        .map(({ userId }) => userId)
    const spells =
        userIds.length === 0
            ? []
            : await db
                  .selectFrom('memberships')
                  .innerJoin('stores', 'stores.id', 'storeId')
                  .selectAll('memberships')
                  .where('userId', 'in', userIds)
                  .where('ownerId', '=', store.ownerId)
                  .where('storeId', '!=', store.id)
                  .execute()
    const weeks = wholeWeeksOf(calendar, store.weekStartDay)
    const found = []
    for (const [storeId, some] of groupBy(
        spells.filter((spell) => wasEmployedIn(spell, weeks)),
        (spell) => spell.storeId,
    )) {
        const conditions = await loadStoreConditions(db, storeId)
        const others = some.map((spell) => ({
            ...spell,
            phone: null,
            accountDeleted: false,
        }))
        for (const { member, facts } of await loadPayInputs(
            db,
            conditions,
            others,
            [calendar],
        ))
            found.push({
                userId: member.userId,
                name: conditions.store.name,
                timesheet: timesheetOf(facts),
            })
    }
    return groupBy(found, ({ userId }) => userId)
}
