// Fills format 2's columns and tables from what format 1 holds.
import type { Db } from '../../db/database'
import { runScript } from '../runScript'
import { schema } from './schema'

const listedNames = `
update memberships set "listedName" = case when "staffNumber" is not null and exists (
    select 1 from memberships other
    where other."storeId" = memberships."storeId" and other.name = memberships.name and other."staffNumber" != memberships."staffNumber"
) then name || ' #' || "staffNumber" else name end
`

// A shift that was handed over and later handed back was agreed only once. So was one that was handed over twice.
const releasesAndCover = `
insert into "releasedShifts" (id, "storeId", "membershipId", "shiftId", "shiftTypeId", "requestId", cause, name, date, start, "end", "breakMin")
select id, "storeId", "membershipId", "shiftId",
    coalesce((select min(id) from "shiftTypes" t where t."storeId" = r."storeId" and t.name = r."shiftName"), "shiftId"),
    id, case when type = 'day_off' then 'dayOff' else 'substitute' end, "shiftName", date, start, "end", "breakMin"
from requests r
where id in (select max(id) from requests where state = 'approved' group by "shiftId", "membershipId")
    and not exists (select 1 from shifts s where s.id = r."shiftId" and s."membershipId" = r."membershipId");

update shifts set cover = 1 where id in (select "shiftId" from "releasedShifts" where cause = 'substitute')
`

// The reason for a change of times was given to an earlier holder, who keeps it in their notice.
const privateReasons = `
update shifts set "changeReason" = null
where "changeReason" is not null and id in (
    select s.id from notices n
    join shifts s on s."storeId" = n."storeId" and s.date = n.subject and s."changeReason" is not null
    join memberships m on m.id = s."membershipId"
    where n.kind = 'shiftRetimed'
    group by s.id
    having max(case when n."userId" = m."userId" then 1 else 0 end) = 0
)
`

const alertKeys = `
update notices set key = coalesce(
    (select notices.key || ':' || s."membershipId" || ':' || s.start from shifts s where s.id = substr(notices.key, 7)), key
) where key like 'shift:%'
`

const statedTimes = `
update "clockRecords" set "statedBy" = 'worker' where "flagReason" = 'forgot_clock_out';
update "clockRecords" set "statedBy" = 'owner' where id in (select "recordId" from "recordChanges" where action in ('added', 'edited'));
update "workSessions" set
    "startStatedBy" = (select "statedBy" from "clockRecords" r where r.id = "inRecordId"),
    "endStatedBy" = (select "statedBy" from "clockRecords" r where r.id = "outRecordId")
where id in (select "sessionId" from "clockRecords" where "statedBy" is not null)
`

/** A correction printed the earlier net as what had been paid. */
const paidSoFar = 'update "payStubs" set "paidSoFar" = "earlierNet"'

/** Absences leave each stub's choices, since a week's can decide the next month's pay. */
async function moveAbsences(db: Db): Promise<void> {
    const stubs = await db
        .selectFrom('payStubs')
        .select(['membershipId', 'choices'])
        .where('supersededAt', 'is', null)
        .where('choices', 'not like', '%"absences":[]%')
        .execute()
    for (const { membershipId, choices } of stubs)
        for (const start of (JSON.parse(choices) as { absences: number[] })
            .absences)
            await db
                .insertInto('slotAnswers')
                .values({ membershipId, start, answer: 'absent' })
                .onConflict((conflict) => conflict.doNothing())
                .execute()
}

export async function toSecondFormat(db: Db): Promise<void> {
    for (const script of [
        schema,
        listedNames,
        releasesAndCover,
        privateReasons,
        alertKeys,
        statedTimes,
        paidSoFar,
    ])
        await runScript(db, script)
    await moveAbsences(db)
}
