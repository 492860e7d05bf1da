import { ABSENT_AFTER } from '@staff/core/attendance/shiftStatus'
import { DAY, type Instant } from '@staff/core/time/seoul'
import { sql } from 'kysely'
import { MAX } from 'uuid'
import type { Db } from '../../db/database'
import { transact } from '../../http/context'
import type { TimerJob } from '../../http/services'
import { alertOnShiftsStarting } from '../attendance/alerts'

const COORDINATES_KEPT_FOR = 90 * DAY
/** How far back a database that has never run the timer is searched. */
const FIRST_LOOK_BACK = 7 * DAY
// Each batch is one write, and presses wait behind it.
const SHIFTS_PER_BATCH = 20
const ERASURES_PER_ROUND = 1000

const findShiftsAfter = (
    db: Db,
    args: { start: Instant; id: string; until: Instant },
) =>
    db
        .selectFrom('shifts')
        .select(['id', 'membershipId', 'start'])
        .where('start', '>=', args.start)
        .where('start', '<=', args.until)
        .where((row) =>
            row.or([row('start', '>', args.start), row('id', '>', args.id)]),
        )
        .whereRef('publishedAt', '<=', 'start')
        .orderBy('start')
        .orderBy('id')
        .limit(SHIFTS_PER_BATCH)
        .execute()

/** Judges each shift as its half hour runs out. Processes may repeat each other: an alert's key lets one through. */
const findAbsences: TimerJob = async (services) => {
    const { database, clock } = services
    const name = 'absences'
    const now = clock()
    const until = now - ABSENT_AFTER
    const progress = await database.read
        .selectFrom('timerProgress')
        .select('doneUntil')
        .where('name', '=', name)
        .executeTakeFirst()
    let last: { start: Instant; id: string } | undefined = {
        start: progress?.doneUntil ?? now - FIRST_LOOK_BACK,
        id: MAX,
    }
    while (last) {
        const due = await findShiftsAfter(database.read, { ...last, until })
        last = due[SHIFTS_PER_BATCH - 1]
        const doneUntil = last ? last.start - 1 : until
        await transact(services, async (db, changed) => {
            for (const { membershipId, start } of due) {
                await alertOnShiftsStarting(
                    { db, now, changed },
                    membershipId,
                    {
                        start,
                        end: start,
                    },
                )
            }
            await db
                .insertInto('timerProgress')
                .values({ name, doneUntil })
                .onConflict((row) =>
                    row.column('name').doUpdateSet({ doneUntil }),
                )
                .execute()
        })
    }
}

const eraseOldCoordinates: TimerJob = ({ database, clock }) =>
    database.write((db) =>
        db
            .updateTable('clockRecords')
            .set({ lat: null, lng: null })
            .where(
                'id',
                'in',
                db
                    .selectFrom('clockRecords')
                    .select('id')
                    .where(sql<boolean>`lat is not null`)
                    .where('serverTime', '<=', clock() - COORDINATES_KEPT_FOR)
                    .orderBy('serverTime')
                    .limit(ERASURES_PER_ROUND),
            )
            .execute(),
    )

export const clockJobs = [findAbsences, eraseOldCoordinates]
